import { nominalOf, type Door } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';
import { questionsOf } from '../../domain/plans/questions';
import { checkSize, isDifference } from '../../domain/plans/size-check';
import { useWording } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStack } from '../shell/routes';
import { SizeButtons } from './SizeButtons';

/** What the plan has to say at a door: a size that differs, a pin that is not confirmed. */
export function DoorPlanNotices({ state, door }: { state: OrderState; door: Door }) {
  const { t, size } = useWording();
  const navigation = useStack();
  const check = checkSize(state, door);
  return (
    <>
      {questionsOf(state).has(door.id) && (
        <Notice tone="warning" title={t('review.pinUnconfirmed')} message={t('review.pinUnconfirmedMessage')}>
          <Button
            gloved
            label={t('review.checkPin')}
            onPress={() => navigation.navigate('Plan', { orderId: state.order.id, doorId: door.id })}
          />
        </Notice>
      )}
      {isDifference(check) && !check.kept && (
        <Notice
          tone="warning"
          title={t('review.size.differsTitle', { size: size(check.stated) })}
          message={t('review.size.differsMessage', { size: size(nominalOf(door)) })}
        >
          <SizeButtons gloved order={state.order} difference={check} />
        </Notice>
      )}
    </>
  );
}
