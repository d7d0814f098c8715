import { useQuery } from '@tanstack/react-query';
import type { Plan } from '../../domain/plans/plan';
import { useServices } from '../../hooks/services';
import { overviewOf } from '../../plans/overview';

export function useOverview(orderId: string, plan: Plan, page: number, enabled = true) {
  const services = useServices();
  return useQuery({
    queryKey: ['overview', orderId, plan.file, page],
    queryFn: ({ signal }) => overviewOf(services, orderId, plan, page, signal),
    // The file goes when its plan is deleted, and its address must not outlive it.
    gcTime: 0,
    enabled,
  });
}
