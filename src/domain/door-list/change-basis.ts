import { dequal } from 'dequal';
import { nominalOf, type Door } from '../doors/door';
import { rewrite, type Edit } from '../merge/edit';
import { doorByNumber } from '../order/doors';
import type { OrderState } from '../order/state';
import { listedFromOpening, openingFromListed, type SizeBasis } from '../sizes/basis';
import { MAX_MM, MIN_MM, type Size } from '../sizes/millimetres';
import { newestFirst, type Layout } from './list';
import type { ListedDoor } from './rows';

interface Sizes {
  layout?: Layout;
  doors: Pick<ListedDoor, 'number' | 'nominal'>[];
}

type Convert = (size: Size) => Size;

/** A placeholder such as 1 × 1 stays a length, or no merge that holds it could ever be saved. */
const inRange = (valueMm: number) => Math.min(Math.max(valueMm, MIN_MM), MAX_MM);

export function conversion(from: SizeBasis, to: SizeBasis): Convert {
  return (size) => {
    const { widthMm, heightMm } = listedFromOpening(openingFromListed(size, from), to);
    return { widthMm: inRange(widthMm), heightMm: inRange(heightMm) };
  };
}

/** A new basis may only correct what the figures always meant. The doors in both lists tell, or else the headers. */
function givesOtherSizes(state: OrderState, { layout, doors }: Sizes, convert: Convert): boolean {
  const votes = doors.reduce((sum, { number, nominal: { widthMm } }) => {
    const before = doorByNumber(state, number)?.original.nominal;
    return before ? sum + Number(widthMm === convert(before).widthMm) - Number(widthMm === before.widthMm) : sum;
  }, 0);
  return votes === 0 ? layout?.sizeKind !== newestFirst(state.lists)[0]?.layout.sizeKind : votes > 0;
}

function converted(door: Door, convert: Convert): Door {
  const { nominal } = door.original;
  const { widthMm, heightMm } = convert(nominalOf(door));
  return {
    ...door,
    original: { ...door.original, nominal: { ...nominal, ...convert(nominal) } },
    ...(door['edited.widthMm'] && { 'edited.widthMm': widthMm }),
    ...(door['edited.heightMm'] && { 'edited.heightMm': heightMm }),
  };
}

/** The order with its doors' sizes on the new list's basis, so that those which stay mean the same openings. */
export function onBasisOf(state: OrderState, list: Sizes, basis: SizeBasis): OrderState {
  const convert = conversion(state.order.sizeBasis, basis);
  if (dequal(basis, state.order.sizeBasis) || !givesOtherSizes(state, list, convert)) return state;
  return { ...state, doors: new Map(Array.from(state.doors, ([id, door]) => [id, converted(door, convert)])) };
}

/** Converts those of a door's sizes that `isOld` picks by their change, be they shown or rivals in a conflict. */
export function convertChanges(doorId: string, convert: Convert, isOld: (changeId: string) => boolean): Edit[] {
  return [
    rewrite('door', doorId, 'original', (original, id) =>
      isOld(id) ? { ...original, nominal: { ...original.nominal, ...convert(original.nominal) } } : original,
    ),
    ...(['widthMm', 'heightMm'] as const).map((field) =>
      rewrite('door', doorId, `edited.${field}`, (valueMm, id) =>
        valueMm && isOld(id) ? convert({ widthMm: valueMm, heightMm: valueMm })[field] : valueMm,
      ),
    ),
  ];
}
