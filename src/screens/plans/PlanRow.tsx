import type { OrderState } from '../../domain/order/state';
import { pinCountOn } from '../../domain/plans/placements';
import type { Plan } from '../../domain/plans/plan';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { deletePlan } from '../../plans/versions';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Menu } from '../../ui/Menu';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/use-action';
import { PlanThumbnail } from '../plan/PlanThumbnail';
import { useStack } from '../shell/routes';

interface Props {
  state: OrderState;
  plan: Plan;
  /** Given where the row stands under a later version that keeps this PDF in use. */
  onLeaveOut?: () => void;
}

export function PlanRow({ state, plan, onLeaveOut }: Props) {
  const { t, date } = useWording();
  const services = useServices();
  const navigation = useStack();
  const confirm = useConfirm();
  const orderId = state.order.id;
  const name = plan.title;
  const placed = pinCountOn(state, plan.id);
  const progress = plan.hasText === undefined ? t('plans.beingRead') : t('plans.placed', { placed });
  const origin = onLeaveOut ? t('plans.keptFrom', { version: plan.versionLabel }) : date(plan.importedAt);
  const cause = plan.hasText === false ? 'scan' : plan.hasText && state.doors.size > 0 && 'noneFound';

  const open = () => navigation.navigate('Plan', { orderId, planId: plan.id });
  const openOriginal = () => navigation.navigate('Pdf', { folder: orderId, name: plan.file, title: name });
  const askToDelete = useAction(async () => {
    const question = { title: t('plans.deleteTitle', { name }), message: t('plans.deleteMessage', { count: placed }) };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await deletePlan(services, orderId, plan.id);
  });

  return (
    <>
      <ListRow
        title={name}
        detail={`${t('plans.sheets', { count: plan.pages.length })} · ${progress}\n${origin}`}
        leading={<PlanThumbnail orderId={orderId} plan={plan} width={84} />}
        onPress={open}
        actions={
          <Menu
            label={t('plans.more', { name })}
            items={[
              { label: t('plans.openOriginal'), icon: 'file-pdf-box', onPress: openOriginal },
              onLeaveOut
                ? { label: t('plans.leaveOut'), icon: 'minus-circle', onPress: onLeaveOut }
                : { label: t('plans.delete'), icon: 'trash-can-outline', danger: true, onPress: askToDelete },
            ]}
          />
        }
      />
      {placed === 0 && cause && (
        <Column pad="m">
          <Notice title={t(`plans.${cause}Title`)} message={t(`plans.${cause}Hint`)}>
            <Button icon="map-marker-plus-outline" label={t('plans.placeManually')} onPress={open} />
          </Notice>
        </Column>
      )}
    </>
  );
}
