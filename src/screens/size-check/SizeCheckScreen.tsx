import type { OrderScreenProps } from '../shell/routes';

export function SizeCheckScreen(_props: OrderScreenProps<'SizeCheck'>) {
  return null;
}
