import { dequal } from 'dequal';
import { NOMINAL_FIELDS, nominalOf, type Door, type DoorFields, type NominalField } from '../doors/door';
import { listedDoorId } from '../doors/number';
import { AppError } from '../errors';
import { groupBy } from '../group-by';
import { heightsWithBuildUp } from '../measuring/reference';
import type { Conflict } from '../merge/change';
import { put, type Edit } from '../merge/edit';
import type { OrderState } from '../order/state';
import type { SizeBasis } from '../sizes/basis';
import { conversion, convertChanges, onBasisOf } from './change-basis';
import { missingFrom, rearranged, sourcesOf } from './columns';
import { newestFirst, type Layout, type ListColumn } from './list';
import { planImport, type ImportMode, type Update } from './plan-import';
import type { ListedDoor } from './rows';
import { rowOf } from './table';

interface NewList {
  layout: Layout;
  doors: ListedDoor[];
}

export interface ImportDecisions {
  mode: ImportMode;
  sizeBasis: SizeBasis;
  /** The disputes, by `disputeKey`, in which the list's value wins. In all others the site's stays. */
  overwritten: ReadonlySet<string>;
}

export function disputeKey(door: Door, field: NominalField): string {
  return `${field} ${door.id}`;
}

/** A door's imported cells under the given columns. */
export function cellsUnder(columns: ListColumn[], { lists }: Pick<OrderState, 'lists'>, door: Door): string[] {
  const { listId = '', cells = [] } = door.original.row ?? {};
  return rearranged(cells, lists.get(listId)?.layout.columns ?? columns, columns);
}

/** A merge keeps the earlier columns. On another size basis their sizes are no longer the order's. */
function mergedColumns(earlier: ListColumn[], later: ListColumn[], sameBasis: boolean): ListColumn[] {
  const sources = sourcesOf(later, earlier);
  const kept = earlier.map((column, index) => {
    const isSize = column.field === 'widthMm' || column.field === 'heightMm' || column.field === 'size';
    return later[sources[index] ?? -1] ?? (isSize && !sameBasis ? { header: column.header } : column);
  });
  return [...kept, ...missingFrom(earlier, later)];
}

/** The site's changes as they stand over the new list, and the heights that a new build-up gives. */
function siteWorkAfter({ door, nominal, changed, disputed }: Update, { overwritten }: ImportDecisions) {
  const now = nominalOf(door);
  const followsList = (field: NominalField) =>
    changed.includes(field) || (disputed.includes(field) && overwritten.has(disputeKey(door, field)));
  const fields: Partial<DoorFields> = {};
  for (const field of NOMINAL_FIELDS) {
    const edited = followsList(field) || now[field] === nominal[field] ? undefined : now[field];
    // Writing a value that stays would settle a conflict between two tablets unseen.
    if (edited !== door[`edited.${field}`]) Object.assign(fields, { [`edited.${field}`]: edited });
  }
  if (!followsList('buildUpMm') || nominal.buildUpMm === null) return fields;
  const heights = heightsWithBuildUp(door, nominal.buildUpMm);
  if (!heights) throw new AppError('buildUpTooThick');
  return { ...fields, ...heights };
}

function listEdits(state: OrderState, list: NewList, decisions: ImportDecisions, newListId: string): Edit[] {
  const { mode, sizeBasis } = decisions;
  const { added, updates, removed } = planImport(state, list.doors, mode);
  const sameBasis = dequal(sizeBasis, state.order.sizeBasis);

  const [newest] = newestFirst(state.lists);
  const sequence = newest?.layout.sequence ?? 0;
  const merging = newest && mode === 'merge';
  const columns = merging ? mergedColumns(newest.layout.columns, list.layout.columns, sameBasis) : list.layout.columns;
  const layout = { ...list.layout, columns };
  const listId = newest && dequal(newest.layout, { ...layout, sequence }) ? newest.id : newListId;

  function rowFor(listed: ListedDoor, door?: Door) {
    if (!merging) return { listId, cells: listed.cells };
    const earlier = door ? cellsUnder(columns, state, door) : [];
    const later = rearranged(listed.cells, list.layout.columns, columns);
    const cells = later.map((cell, column) => cell || earlier[column]);
    return { listId, cells: rowOf(listed.row, cells).cells };
  }

  const firstFreeIndex = merging
    ? [...state.doors.values()].reduce((free, { listIndex = -1 }) => Math.max(free, listIndex + 1), 0)
    : 0;
  const indexFor = (listed: ListedDoor, door?: Door) =>
    (merging ? door?.listIndex : undefined) ?? firstFreeIndex + listed.row;

  return [
    ...(sameBasis ? [] : [put('order', state.order.id, { sizeBasis })]),
    ...(listId === newListId ? [put('list', listId, { layout: { ...layout, sequence: sequence + 1 } })] : []),
    ...added.map((listed) =>
      put('door', listedDoorId(listed.number), {
        number: listed.number,
        original: { nominal: listed.nominal, row: rowFor(listed) },
        listIndex: indexFor(listed),
      }),
    ),
    ...updates.flatMap((update) => {
      const { door, listed, nominal } = update;
      const original = { nominal, row: rowFor(listed, door) };
      const listIndex = indexFor(listed, door);
      const fields = {
        ...(!dequal(original, door.original) && { original }),
        ...(listIndex !== door.listIndex && { listIndex }),
        ...(door.dropped && { dropped: undefined }),
        ...(nominal !== door.original.nominal && siteWorkAfter(update, decisions)),
      };
      return Object.keys(fields).length > 0 ? put('door', door.id, fields) : [];
    }),
    // They are marked and not deleted, since another tablet may be measuring them right now.
    ...removed.map((door) => put('door', door.id, { dropped: true })),
  ];
}

/**
 * Where a listed value changes, what the site says of it is written anew, even if that is nothing.
 * An edit that another tablet makes meanwhile then meets it as a conflict, and does not hide the new value.
 */
function restate(before: Door, after: Door, conflicts: readonly Conflict[] = []): Edit[] {
  const fields = NOMINAL_FIELDS.filter((field) => after.original.nominal[field] !== before.original.nominal[field])
    .map((field) => `edited.${field}` as const)
    .filter((field) => !conflicts.some((conflict) => conflict.field === field));
  return fields.map((field) => ({ ...put('door', after.id, { [field]: after[field] }), settles: true }));
}

export function importEdits(state: OrderState, list: NewList, decisions: ImportDecisions, newListId: string): Edit[] {
  const rebased = onBasisOf(state, list, decisions.sizeBasis);
  const edits = listEdits(rebased, list, decisions, newListId);
  const isUpdate = ({ kind, entityId }: Edit) => kind === 'door' && state.doors.has(entityId);
  const updates = new Map(edits.filter(isUpdate).map(({ entityId, values }) => [entityId, values]));
  const conflicts = groupBy(state.conflicts, ({ entityId }) => entityId);
  return [
    ...edits.filter((edit) => !isUpdate(edit)),
    ...[...state.doors.values()].flatMap((door) => {
      if (rebased === state && !updates.has(door.id)) return [];
      const { id, ...fields } = { ...door, ...rebased.doors.get(door.id), ...updates.get(door.id) };
      return [...restate(door, { id, ...fields }, conflicts.get(id)), put('door', id, fields)];
    }),
  ];
}

/** After a merge: converts the sizes that the side `behind` wrote while the side `ahead` went over to another basis. */
export function followBasis(
  state: OrderState,
  behind: OrderState,
  ahead: OrderState,
  isNewToAhead: (changeId: string) => boolean,
): Edit[] {
  const doors = Array.from(ahead.doors.values(), ({ number, original }) => ({ number, nominal: original.nominal }));
  const rebased = onBasisOf(behind, { layout: newestFirst(ahead.lists)[0]?.layout, doors }, state.order.sizeBasis);
  if (rebased === behind) return [];
  const convert = conversion(behind.order.sizeBasis, state.order.sizeBasis);
  const conflicts = groupBy(state.conflicts, ({ entityId }) => entityId);
  return [...state.doors.values()].flatMap((before) => {
    const added = !ahead.doors.has(before.id) && rebased.doors.get(before.id);
    return [
      ...convertChanges(before.id, convert, isNewToAhead),
      ...(added
        ? [...restate(before, added, conflicts.get(added.id)), put('door', added.id, { original: added.original })]
        : []),
    ];
  });
}
