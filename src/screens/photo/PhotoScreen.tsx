import type { OrderScreenProps } from '../shell/routes';

export function PhotoScreen(_props: OrderScreenProps<'Photo'>) {
  return null;
}
