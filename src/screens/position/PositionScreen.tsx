import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nominalOf } from '../../domain/doors/door';
import { requireDoor } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { floorLabelOf } from '../../domain/plans/placements';
import { routeThrough } from '../../domain/route/walks';
import { useServices } from '../../hooks/services';
import { startVisit, type Visit } from '../../measuring/visit';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useStayAwake } from '../../ui/use-stay-awake';
import { BesidePlan } from '../doors/BesidePlan';
import type { OrderScreenProps } from '../shell/routes';
import { DoorMenu } from './DoorMenu';
import { DoorSheet } from './DoorSheet';
import { Steps } from './Steps';

function useVisit(state: OrderState, doorId: string): Visit {
  const { store } = useServices();
  const start = () => ({ doorId, visit: startVisit(store, state, doorId) });
  const [current, setCurrent] = useState(start);
  if (current.doorId !== doorId) setCurrent(start());
  return current.visit;
}

export function PositionScreen({ state, route, navigation }: OrderScreenProps<'Position'>) {
  const { t } = useTranslation();
  const { orderId, doorId } = route.params;
  const door = requireDoor(state, doorId);
  const visit = useVisit(state, doorId);
  const goTo = (nextId: string) => navigation.setParams({ doorId: nextId });
  const at = { state, door, visit };
  useStayAwake();

  return (
    <Screen
      title={door.number}
      subtitle={[nominalOf(door).room, floorLabelOf(state, door)].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton
            gloved
            icon="map-marker-outline"
            label={t('position.showOnPlan')}
            onPress={() => navigation.navigate('Plan', { orderId, doorId })}
          />
          <DoorMenu {...at} />
        </>
      }
    >
      <BesidePlan state={state} doorId={doorId} route={routeThrough(state, doorId)} onPressDoor={goTo}>
        <DoorSheet key={doorId} {...at} footer={<Steps state={state} doorId={doorId} onGo={goTo} />} />
      </BesidePlan>
    </Screen>
  );
}
