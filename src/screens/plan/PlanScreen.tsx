import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spot } from '../../domain/plans/pin';
import { currentPlacements, currentPlans, placementsOn } from '../../domain/plans/placements';
import { floorId } from '../../domain/plans/plan';
import { sheetFor, unplacedDoors } from '../../domain/viewer/sheets';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useWide } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import type { OrderScreenProps } from '../shell/routes';
import { DropZone } from './DropZone';
import { PinBar } from './PinBar';
import { PlanViewer, type SpotFinder } from './PlanViewer';
import { SheetPicker } from './SheetPicker';
import { UnplacedDoors } from './UnplacedDoors';
import { usePinEditing } from './use-pin-editing';

function Plan({ state, route: { params }, navigation }: OrderScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const { orderId, doorId } = params;
  const Action = useWide() ? Button : IconButton;
  const [routeShown, setRouteShown] = useState(true);
  const editing = usePinEditing(state, doorId);
  const spotAt = useRef<SpotFinder>(null);
  const sheet = sheetFor(state, params);

  if (!sheet)
    return (
      <Screen title={t('viewer.plan')}>
        <EmptyState title={t('viewer.emptyTitle')} message={t('viewer.emptyMessage')}>
          <Button
            kind="primary"
            label={t('viewer.toPlans')}
            onPress={() => navigation.popTo('Order', { orderId, view: 'plans' })}
          />
        </EmptyState>
      </Screen>
    );

  const { plan, page } = sheet;
  const isCurrent = currentPlans(state).includes(plan);
  const route = isCurrent ? state.floors.get(floorId(plan.floorLabel))?.route : undefined;
  const unplaced = isCurrent ? unplacedDoors(state, plan) : [];
  const held = isCurrent ? editing.held : undefined;

  function settle(id: string, spot: Spot | null): void {
    // The sheet may have been chosen for its pins, and must not change with them.
    navigation.setParams({ planId: plan.id, page });
    editing.settle(id, spot && { planId: plan.id, ...spot });
  }

  function placeAt(id: string, ...at: Parameters<SpotFinder>): void {
    const spot = spotAt.current?.(...at);
    if (spot) settle(id, spot);
  }

  return (
    <Screen
      title={plan.floorLabel}
      subtitle={`${t(isCurrent ? 'viewer.version' : 'viewer.otherVersion', { version: plan.versionLabel })} · ${plan.title}`}
      actions={
        <Action
          icon="file-pdf-box"
          label={t('viewer.openOriginal')}
          onPress={() => navigation.navigate('Pdf', { folder: orderId, name: plan.file, title: plan.title })}
        />
      }
    >
      <SheetPicker
        {...sheet}
        plans={currentPlans(state)}
        placements={placementsOn(state, plan.id)}
        onChange={(choice) => navigation.setParams(choice)}
      />
      <DropZone state={state} onDrop={placeAt}>
        {(dragging) => (
          <>
            <PlanViewer
              {...sheet}
              ref={spotAt}
              state={state}
              followedId={doorId}
              selectedId={held?.id ?? (editing.active ? undefined : doorId)}
              route={routeShown ? route : undefined}
              onPressDoor={(id) =>
                editing.active
                  ? editing.hold(id)
                  : navigation.navigate('Position', { orderId, doorId: id }, { pop: true })
              }
              onPressSpot={held && ((spot) => settle(held.id, spot))}
              dragging={editing.active ? dragging : undefined}
            />
            {unplaced.length > 0 && (
              <UnplacedDoors doors={unplaced} heldId={held?.id} onHold={editing.hold} dragging={dragging} />
            )}
          </>
        )}
      </DropZone>
      {isCurrent && (
        <PinBar
          editing={editing}
          onPlaceInMiddle={placeAt}
          onRemove={held && currentPlacements(state).has(held.id) ? () => settle(held.id, null) : undefined}
        >
          {Boolean(route?.length) && (
            <Toggle label={t('viewer.showRoute')} value={routeShown} onChange={setRouteShown} />
          )}
        </PinBar>
      )}
    </Screen>
  );
}

/** Opened again for another door, it starts afresh. */
export function PlanScreen(props: OrderScreenProps<'Plan'>) {
  return <Plan key={props.route.params.doorId} {...props} />;
}
