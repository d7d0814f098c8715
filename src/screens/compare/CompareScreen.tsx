import type { OrderScreenProps } from '../shell/routes';

export function CompareScreen(_props: OrderScreenProps<'Compare'>) {
  return null;
}
