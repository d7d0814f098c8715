import type { OrderScreenProps } from '../shell/routes';

export function ConflictsScreen(_props: OrderScreenProps<'Conflicts'>) {
  return null;
}
