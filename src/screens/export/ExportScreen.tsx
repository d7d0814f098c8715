import type { OrderScreenProps } from '../shell/routes';

export function ExportScreen(_props: OrderScreenProps<'Export'>) {
  return null;
}
