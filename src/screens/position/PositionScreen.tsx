import type { OrderScreenProps } from '../shell/routes';

export function PositionScreen(_props: OrderScreenProps<'Position'>) {
  return null;
}
