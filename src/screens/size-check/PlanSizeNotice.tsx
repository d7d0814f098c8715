import { nominalOf, type Door } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';
import { checkSize, isDifference } from '../../domain/plans/size-check';
import { useWording } from '../../hooks/settings';
import { Notice } from '../../ui/Notice';
import { SizeButtons } from './SizeButtons';

/** At a door whose size on the plan is not the list's. */
export function PlanSizeNotice({ state, door }: { state: OrderState; door: Door }) {
  const { t, size } = useWording();
  const check = checkSize(state, door);
  if (!isDifference(check) || check.kept) return null;
  return (
    <Notice
      tone="warning"
      title={t('review.size.differsTitle', { size: size(check.stated) })}
      message={t('review.size.differsMessage', { size: size(nominalOf(door)) })}
    >
      <SizeButtons gloved order={state.order} difference={check} />
    </Notice>
  );
}
