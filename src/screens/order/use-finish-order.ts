import { useTranslation } from 'react-i18next';
import { openMatters } from '../../domain/doors/filters';
import { markDone } from '../../domain/order/progress';
import type { OrderState } from '../../domain/order/state';
import { useEdit } from '../../hooks/order';
import { useConfirm } from '../../ui/confirm';
import { useAction } from '../../ui/use-action';

/** Shows what is still open, then marks the order as done if the user says so. */
export function useFinishOrder(state: OrderState): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const edit = useEdit(state.order.id);
  return useAction(async () => {
    const open = openMatters(state).map(
      ({ matter, count }) => `• ${t(`doors.filter.${matter}`)}: ${t('door.count', { count })}`,
    );
    const summary = open.length > 0 ? [t('orders.stillOpen'), ...open].join('\n') : t('orders.nothingOpen');
    const message = `${summary}\n\n${t('orders.reopens')}`;
    if (await confirm({ title: t('orders.finishTitle'), message, action: t('orders.finish') })) edit(markDone);
  });
}
