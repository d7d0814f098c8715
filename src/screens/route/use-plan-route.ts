import { useTranslation } from 'react-i18next';
import { editOrder } from '../../data/write-order';
import type { OrderState } from '../../domain/order/state';
import { planRoute } from '../../domain/route/plan-route';
import { walkWith } from '../../domain/route/walks';
import { stopIfCancelled } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { useSettings } from '../../hooks/settings';
import { useRunTask } from '../../ui/tasks';
import { useAction } from '../../ui/use-action';

/** Plans the route of a door's floor, starting at that door. */
export function usePlanRoute(state: OrderState): (startId: string) => void {
  const { t } = useTranslation();
  const { store, background } = useServices();
  const { skipFinished } = useSettings();
  const runTask = useRunTask();
  return useAction((startId: string) =>
    runTask(t('route.planning'), async (task) => {
      const walk = walkWith(state, startId);
      if (!walk) return;
      let planned = 0;
      const edits = await planRoute(state, walk, { startId, skipFinished }, async (places) => {
        const order = await background.walkingOrder(places);
        stopIfCancelled(task);
        task.report({ fraction: (planned += places.length) / walk.doors.length });
        return order;
      });
      await editOrder(store, state.order.id, () => edits);
    }),
  );
}
