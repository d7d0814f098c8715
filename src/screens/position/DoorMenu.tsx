import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editAndDiscard } from '../../data/order-files';
import { isAddedOnSite } from '../../domain/doors/door';
import { removeDoor } from '../../domain/doors/edit-nominal';
import { put } from '../../domain/merge/edit';
import { currentPlacements, floorLabelOf } from '../../domain/plans/placements';
import { useServices } from '../../hooks/services';
import { useConfirm } from '../../ui/confirm';
import { Menu } from '../../ui/Menu';
import { useAction } from '../../ui/use-action';
import { AddDoorDialog } from '../doors/AddDoorDialog';
import { usePlanRoute } from '../route/use-plan-route';
import { useStack } from '../shell/routes';
import type { AtDoor } from './at-door';
import { BuildUpDialog } from './BuildUpDialog';
import { HistoryDialog } from './HistoryDialog';

export function DoorMenu(at: AtDoor) {
  const { t } = useTranslation();
  const { state, door, visit } = at;
  const services = useServices();
  const navigation = useStack();
  const confirm = useConfirm();
  const planRoute = usePlanRoute(state);
  const [dialog, setDialog] = useState<'history' | 'buildUp' | 'add' | null>(null);
  const close = () => setDialog(null);

  const mark = useAction((obstacle: 'notAccessible' | 'notBuilt') =>
    visit.edit(() => [put('door', door.id, { obstacle })]),
  );
  const askToDelete = useAction(async () => {
    const title = t('position.deleteTitle', { number: door.number });
    if (!(await confirm({ title, message: t('position.deleteMessage'), action: t('common.delete'), danger: true })))
      return;
    navigation.popTo('Order', { orderId: state.order.id }, { merge: true });
    await editAndDiscard(services, state.order.id, (current) => removeDoor(current, door.id));
  });

  return (
    <>
      <Menu
        gloved
        label={t('position.more', { number: door.number })}
        items={[
          { label: t('position.mark.notAccessible'), icon: 'cancel', onPress: () => mark('notAccessible') },
          { label: t('position.mark.notBuilt'), icon: 'wall', onPress: () => mark('notBuilt') },
          { label: t('position.buildUp.forFloor'), icon: 'layers-outline', onPress: () => setDialog('buildUp') },
          currentPlacements(state).has(door.id) && {
            label: t('route.fromHere'),
            icon: 'map-marker-path',
            onPress: () => planRoute(door.id),
          },
          { label: t('position.history'), icon: 'history', onPress: () => setDialog('history') },
          { label: t('doors.add'), icon: 'plus', onPress: () => setDialog('add') },
          (door.dropped ?? isAddedOnSite(door)) && {
            label: t('position.deleteDoor'),
            icon: 'trash-can-outline',
            danger: true,
            onPress: askToDelete,
          },
        ]}
      />
      {dialog === 'history' && <HistoryDialog {...at} onClose={close} />}
      {dialog === 'buildUp' && <BuildUpDialog {...at} which="all" onClose={close} />}
      {dialog === 'add' && (
        <AddDoorDialog
          state={state}
          values={{ floor: floorLabelOf(state, door) }}
          onAdded={(doorId) => navigation.setParams({ doorId })}
          onClose={close}
        />
      )}
    </>
  );
}
