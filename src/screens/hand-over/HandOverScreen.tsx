import type { OrderScreenProps } from '../shell/routes';

export function HandOverScreen(_props: OrderScreenProps<'HandOver'>) {
  return null;
}
