import { editOrder } from '../../data/write-order';
import type { Order } from '../../domain/order/order';
import { keepListSize, listedFromPlan, takePlanSize, type Difference } from '../../domain/plans/size-check';
import { useEdit } from '../../hooks/order';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

/** The two ways to settle a size that differs between list and plan. */
export function SizeButtons({ order, difference, gloved }: { order: Order; difference: Difference; gloved?: boolean }) {
  const { t, size } = useWording();
  const { store } = useServices();
  const edit = useEdit(order.id);
  const toast = useToast();
  const take = useAction(async () => {
    await editOrder(store, order.id, (state) => takePlanSize(state, difference));
    toast(
      t('review.size.taken', {
        number: difference.door.number,
        size: size(listedFromPlan(difference.stated, order.sizeBasis)),
      }),
    );
  });
  return (
    <>
      {difference.kept ? (
        <Badge label={t('review.size.kept')} />
      ) : (
        <Button
          grow
          gloved={gloved}
          label={t('review.size.keep')}
          onPress={() => edit(() => keepListSize(difference))}
        />
      )}
      <Button grow gloved={gloved} label={t('review.size.take')} onPress={take} />
    </>
  );
}
