import type { OrderScreenProps } from '../shell/routes';

export function PlanScreen(_props: OrderScreenProps<'Plan'>) {
  return null;
}
