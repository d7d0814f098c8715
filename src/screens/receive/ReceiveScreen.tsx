import type { ScreenProps } from '../shell/routes';

export function ReceiveScreen(_props: ScreenProps<'Receive'>) {
  return null;
}
