import { useCallback, useState } from 'react';
import type { OrderState } from '../../domain/order/state';
import { currentPlans, placementsOn } from '../../domain/plans/placements';
import { sheetFor, type SheetWish } from '../../domain/viewer/sheets';
import { Column } from '../../ui/layout';
import { PlanViewer } from './PlanViewer';
import { SheetPicker } from './SheetPicker';

interface Props {
  state: OrderState;
  doorId?: string;
  floorId?: string;
  route?: readonly string[];
  onPressDoor: (doorId: string) => void;
}

/** The current plans beside a list or a door. It follows `doorId`, keeps to `floorId`, and draws `route` (door ids) as a numbered line. */
export function PlanPane({ state, doorId, floorId, route, onPressDoor }: Props) {
  const [wish, setWish] = useState<SheetWish>({ doorId, floorId });
  // A sheet that the user chose holds until the pane is given another door or floor.
  if (wish.doorId !== doorId || wish.floorId !== floorId) setWish({ doorId, floorId });
  const choose = useCallback((choice: SheetWish) => setWish((before) => ({ ...before, ...choice })), []);
  const sheet = sheetFor(state, wish);
  if (!sheet) return null;
  return (
    <Column grow>
      <SheetPicker
        {...sheet}
        plans={currentPlans(state)}
        floorId={floorId}
        placements={placementsOn(state, sheet.plan.id)}
        onChange={choose}
      />
      <PlanViewer
        {...sheet}
        state={state}
        followedId={doorId}
        selectedId={doorId}
        route={route}
        onPressDoor={onPressDoor}
      />
    </Column>
  );
}
