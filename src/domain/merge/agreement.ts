import { dequal } from 'dequal';
import { ALL_POINTS, type Measurement } from '../measuring/measurement';
import type { Change, FieldsOf, Kind } from './change';

type Essences = { [K in Kind]?: { [F in keyof FieldsOf<K>]?: (value: FieldsOf<K>[F]) => unknown } };

/** The app wrote it, not the user, so either side's value will do. */
const bookkeeping = (): null => null;

/** The part of a value that two tablets can disagree on. Without an entry it is the whole value. */
const ESSENCES: Essences = {
  order: { doneAtRevision: bookkeeping },
  list: { layout: bookkeeping },
  door: {
    ...Object.fromEntries(ALL_POINTS.map((point) => [point, (taken?: Measurement) => taken?.valueMm])),
    original: ({ nominal, row }) => [nominal, row?.cells],
    listIndex: bookkeeping,
    method: bookkeeping,
  },
  plan: { hasText: bookkeeping, becomesCurrent: bookkeeping, keptPlans: bookkeeping },
  floor: { previousVersion: bookkeeping, routeCarried: bookkeeping },
  pin: { match: bookkeeping, placed: (spot) => spot && [spot.page, spot.x, spot.y] },
};

/** Whether two changes of one field say the same, as two technicians who both measured 905 do. */
export function agree(a: Change, b: Change): boolean {
  const essences = ESSENCES[a.kind] as Partial<Record<string, (value: unknown) => unknown>> | undefined;
  const essenceOf = essences?.[a.field];
  return essenceOf ? dequal(essenceOf(a.value), essenceOf(b.value)) : dequal(a.value, b.value);
}
