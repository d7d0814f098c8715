import { dequal } from 'dequal';
import { NOMINAL_FIELDS, isAddedOnSite, nominalOf, type Door, type Nominal, type NominalField } from '../doors/door';
import { normaliseNumber } from '../doors/number';
import { activeDoors, hasSiteWork } from '../order/doors';
import type { OrderState } from '../order/state';
import type { SizeBasis } from '../sizes/basis';
import { newestFirst, type SizeKind } from './list';
import type { ListedDoor } from './rows';

export const IMPORT_MODES = ['merge', 'replace'] as const;
export type ImportMode = (typeof IMPORT_MODES)[number];

/** A row of the new list that names a door of the order. */
export interface Update {
  listed: ListedDoor;
  door: Door;
  /** What the list says of the door from now on. */
  nominal: Nominal;
  /** The values that follow the list. */
  changed: NominalField[];
  /** The values that the site changed one way and the list another. */
  disputed: NominalField[];
}

export interface ImportPlan {
  added: ListedDoor[];
  updates: Update[];
  removed: Door[];
}

export function isUnknown(value: Nominal[NominalField] | undefined): boolean {
  return value === undefined || value === null || value === '';
}

function updateOf(door: Door, listed: ListedDoor, mode: ImportMode): Update {
  const before = door.original.nominal;
  if (dequal(listed.nominal, before)) return { listed, door, nominal: before, changed: [], disputed: [] };

  const now = nominalOf(door);
  const typedOnSite = isAddedOnSite(door);
  const nominal = NOMINAL_FIELDS.filter(
    (field) => (mode === 'merge' || typedOnSite) && isUnknown(listed.nominal[field]) && !isUnknown(before[field]),
  ).reduce((values, field) => ({ ...values, [field]: before[field] }), listed.nominal);

  const news = NOMINAL_FIELDS.filter((field) => nominal[field] !== before[field] && nominal[field] !== now[field]);
  const isSiteValue = (field: NominalField) => now[field] !== before[field] || (typedOnSite && !isUnknown(now[field]));
  return {
    listed,
    door,
    nominal,
    changed: news.filter((field) => !isSiteValue(field)),
    disputed: news.filter(isSiteValue),
  };
}

/** What importing would do. A door that was added on site was in no list, so replacing the list leaves it. */
export function planImport(state: OrderState, doors: ListedDoor[], mode: ImportMode): ImportPlan {
  const known = new Map<string, Door>();
  const claimOf = (door?: Door) => (door ? (door.dropped ? 1 : isAddedOnSite(door) ? 2 : 3) : 0);
  for (const door of state.doors.values()) {
    const key = normaliseNumber(door.number);
    if (claimOf(door) > claimOf(known.get(key))) known.set(key, door);
  }

  const added: ListedDoor[] = [];
  const updates: Update[] = [];
  for (const listed of doors) {
    const door = known.size > 0 && known.get(normaliseNumber(listed.number));
    if (door) updates.push(updateOf(door, listed, mode));
    else added.push(listed);
  }
  const staying = new Set(updates.map(({ door }) => door));
  const goes = (door: Door) => !staying.has(door) && !isAddedOnSite(door);
  return { added, updates, removed: mode === 'replace' ? activeDoors(state).filter(goes) : [] };
}

/** A plan as the user reviews it. A door that returns to the list counts as added. */
export function summarise(state: OrderState, plan: ImportPlan) {
  const staying = plan.updates.filter(({ door }) => !door.dropped);
  const added = [...plan.added, ...plan.updates.filter(({ door }) => door.dropped).map(({ listed }) => listed)];
  const same = staying.filter(({ changed, disputed }) => changed.length + disputed.length === 0).length;
  return {
    kept: plan.removed.filter((door) => hasSiteWork(state, door)),
    disputed: plan.updates.flatMap((update) => update.disputed.map((field) => ({ ...update, field }))),
    removed: plan.removed.filter((door) => !hasSiteWork(state, door)),
    changed: staying.filter(({ changed }) => changed.length > 0),
    added,
    tally: { added: added.length, changed: staying.length - same, removed: plan.removed.length, same },
  };
}

/** The size basis that the preview starts with, or null where the user has to choose. */
export function proposeSizeBasis({ lists, order }: OrderState, sizeKind: SizeKind): SizeBasis | null {
  const earlier = newestFirst(lists)[0]?.layout.sizeKind;
  if (earlier === sizeKind || sizeKind === 'unspecified') return order.sizeBasis;
  if (sizeKind === 'modular') return { kind: 'modular' };
  if (sizeKind !== 'opening') return null;
  return order.sizeBasis.kind === 'wallOpening' ? order.sizeBasis : { kind: 'asListed' };
}
