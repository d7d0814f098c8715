import type { OrderScreenProps } from '../shell/routes';

export function ImportListScreen(_props: OrderScreenProps<'ImportList'>) {
  return null;
}
