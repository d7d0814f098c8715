import { useEffect, useEffectEvent } from 'react';
import type { OrderState } from '../../domain/order/state';
import { useServices } from '../../hooks/services';
import { finishImports, unfinishedPlans } from '../../plans/import-plan';
import { useAction } from '../../ui/use-action';

/** Goes on with a plan's import that the app was closed in. */
export function useFinishImports(state: OrderState): void {
  const services = useServices();
  const isUnfinished = unfinishedPlans(state).length > 0;
  const finish = useEffectEvent(useAction(() => finishImports(services, state.order.id)));
  useEffect(() => {
    if (isUnfinished) finish();
  }, [isUnfinished]);
}
