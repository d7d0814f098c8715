import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinished } from '../../domain/measuring/assessment';
import { put } from '../../domain/merge/edit';
import type { OrderState } from '../../domain/order/state';
import { currentPlacements } from '../../domain/plans/placements';
import { walksOf } from '../../domain/route/walks';
import { useEdit } from '../../hooks/order';
import { useChangeSettings, useSettings } from '../../hooks/settings';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row, Rule } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Toggle } from '../../ui/Toggle';
import { BesidePlan } from '../doors/BesidePlan';
import { useStack } from '../shell/routes';
import { Reorder } from './Reorder';
import { StopRow } from './StopRow';
import { usePlanRoute } from './use-plan-route';

export function RouteView({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const orderId = state.order.id;
  const { skipFinished } = useSettings();
  const changeSettings = useChangeSettings();
  const edit = useEdit(orderId);
  const planRoute = usePlanRoute(state);
  const [floorId, setFloorId] = useState<string>();
  const [mode, setMode] = useState<'walk' | 'chooseStart' | 'reorder'>('walk');
  const placements = currentPlacements(state);
  const walks = walksOf(state).filter(({ doors }) => doors.some(({ id }) => placements.has(id)));
  const walk = walks.find((each) => each.floorId === floorId) ?? walks[0];

  if (!walk)
    return (
      <EmptyState title={t('route.emptyTitle')} message={t('route.emptyMessage')}>
        <Button kind="primary" label={t('route.toPlans')} onPress={() => navigation.setParams({ view: 'plans' })} />
      </EmptyState>
    );

  const first = walk.doors.find((door) => !(skipFinished && isFinished(door, state.order)));
  const firstPin = walk.doors.map(({ id }) => placements.get(id)).find(Boolean);
  const showPlan = () => navigation.navigate('Plan', { orderId, planId: firstPin?.plan.id, page: firstPin?.hit.page });
  const pressDoor = (doorId: string) => {
    setMode('walk');
    if (mode === 'chooseStart') planRoute(doorId);
    else navigation.navigate('Position', { orderId, doorId });
  };

  return (
    <BesidePlan
      state={state}
      floorId={walk.floorId}
      route={state.floors.get(walk.floorId)?.route}
      onPressDoor={pressDoor}
    >
      <Column pad="s">
        <Row>
          <Column grow>
            <Select
              hideLabel
              label={t('door.field.floor')}
              options={walks.map((each) => ({ value: each.floorId, label: each.label }))}
              value={walk.floorId}
              onChange={setFloorId}
            />
          </Column>
          <IconButton
            kind="outline"
            icon="swap-vertical"
            label={t('route.reorder')}
            onPress={() => startTransition(() => setMode('reorder'))}
          />
          <IconButton kind="outline" icon="map-outline" label={t('route.showOnPlan')} onPress={showPlan} />
        </Row>
        <Toggle
          label={t('route.skipFinished')}
          value={skipFinished}
          onChange={(skip) => changeSettings({ skipFinished: skip })}
        />
        {mode === 'walk' && state.floors.get(walk.floorId)?.routeCarried && (
          <Notice tone="warning" title={t('route.carried')}>
            <Button
              icon="check"
              label={t('position.checked')}
              onPress={() => edit(() => [put('floor', walk.floorId, { routeCarried: undefined })])}
            />
          </Notice>
        )}
        {mode === 'chooseStart' && <Notice icon="map-marker" title={t('route.chooseStart')} />}
      </Column>
      <Rule />
      <Column grow role="group" aria-label={t('route.stops')}>
        {mode === 'reorder' ? (
          <Reorder key={walk.floorId} state={state} walk={walk} />
        ) : (
          <LongList
            key={walk.floorId}
            data={mode === 'chooseStart' ? walk.doors.filter(({ id }) => placements.has(id)) : walk.doors}
            keyExtractor={(door) => door.id}
            renderItem={({ item, index }) => (
              <StopRow
                state={state}
                door={item}
                stop={walk.planned ? index + 1 : null}
                onPress={() => pressDoor(item.id)}
              />
            )}
          />
        )}
      </Column>
      <Footer>
        {mode === 'walk' ? (
          <>
            <Button
              grow
              kind={walk.planned ? 'outline' : 'primary'}
              icon="map-marker-path"
              label={t(walk.planned ? 'route.planAgain' : 'route.plan')}
              onPress={() => setMode('chooseStart')}
            />
            {first && (
              <Button
                grow
                kind={walk.planned ? 'primary' : 'outline'}
                label={t('position.next', { number: first.number })}
                onPress={() => pressDoor(first.id)}
              />
            )}
          </>
        ) : (
          <Button
            grow
            label={t(mode === 'reorder' ? 'route.reordered' : 'common.cancel')}
            onPress={() => setMode('walk')}
          />
        )}
      </Footer>
    </BesidePlan>
  );
}
