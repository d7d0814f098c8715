import type { OrderScreenProps } from '../shell/routes';

export function ReviewScreen(_props: OrderScreenProps<'Review'>) {
  return null;
}
