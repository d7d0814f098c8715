import { useQuery } from '@tanstack/react-query';
import type { OrderState } from '../../domain/order/state';
import { stillOpen } from '../../domain/plans/suggestions';
import { unwatched } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { findSuggestions } from '../../plans/suggestions';

/** The plans are searched once for each visit to the screen. What the user settles there drops out. */
export function useSuggestions(state: OrderState) {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['suggestions', state.order.id],
    queryFn: ({ signal }) => findSuggestions(services, state, { ...unwatched, signal }),
    gcTime: 0,
    throwOnError: true,
  });
  return data && stillOpen(state, data);
}
