import { dequal } from 'dequal';
import { put, type Edit } from '../merge/edit';
import { doorByNumber } from '../order/doors';
import type { OrderState } from '../order/state';
import type { Findings } from './matching/match';
import { pinId } from './pin';
import { pinsOn } from './placements';

/** Brings a plan's automatic pins up to date. Where the result is the same there is no edit. */
export function pinMatches(state: OrderState, planId: string, { matches }: Findings): Edit[] {
  if (!state.plans.has(planId)) return [];
  const found = new Map(
    matches.flatMap(([key, match]) => {
      const door = doorByNumber(state, key);
      return door ? [[pinId(planId, door.id), match] as const] : [];
    }),
  );
  const lost = pinsOn(state, planId).filter((pin) => pin.match && !found.has(pin.id));
  return [
    ...[...found].flatMap(([id, match]) => (dequal(state.pins.get(id)?.match, match) ? [] : put('pin', id, { match }))),
    ...lost.map((pin) => put('pin', pin.id, { match: undefined })),
  ];
}
