import PQueue from 'p-queue';
import { readPreference, SETTINGS } from '../data/preferences';
import type { Store } from '../data/store';
import { editOrder } from '../data/write-order';
import type { Door } from '../domain/doors/door';
import { levelAt } from '../domain/measuring/assessment';
import type { Level } from '../domain/measuring/deviation';
import { changeMethod, enterReading, type Refusal, type Site, type Target } from '../domain/measuring/enter';
import { POINTS, type Measurement, type Method, type Point } from '../domain/measuring/measurement';
import { methodOf, nextEmptyPoint } from '../domain/measuring/method';
import type { Edit } from '../domain/merge/edit';
import { requireDoor } from '../domain/order/doors';
import type { OrderState } from '../domain/order/state';

type Decide = (door: Door, state: OrderState, site: Site) => Edit[] | Refusal;

/** The edits that put back what these edits of doors overwrite. */
function reversal(state: OrderState, edits: Edit[]): Edit[] {
  return edits.map((edit) => {
    const door: Record<string, unknown> = requireDoor(state, edit.entityId);
    return { ...edit, values: Object.fromEntries(Object.keys(edit.values ?? {}).map((field) => [field, door[field]])) };
  });
}

/**
 * One stay at one door: which field is armed, and what can be undone. It can write to no other
 * door's fields by a reading. Its steps run one after another, so quick shots fill fields in turn.
 */
export function startVisit(store: Store, opened: OrderState, doorId: string) {
  const steps = new PQueue({ concurrency: 1 });
  const listeners = new Set<() => void>();
  const undoable: { edits: Edit[]; armed: Target | null }[] = [];

  const nextEmpty = (state: OrderState, after?: Target) => {
    const door = requireDoor(state, doorId);
    return nextEmptyPoint(door, methodOf(state, door), after === 'downward' ? undefined : after);
  };
  let snapshot: { armed: Target | null; canUndo: boolean } = { armed: nextEmpty(opened), canUndo: false };

  function arm(armed: Target | null): void {
    snapshot = { armed, canUndo: undoable.length > 0 };
    for (const listener of listeners) listener();
  }

  /** The flag is raised for the shot to come, so a field that still needs one stays armed. */
  function armedAfterDatum(state: OrderState): Target | null {
    const { armed } = snapshot;
    const door = requireDoor(state, doorId);
    const isError = (point: Point) => levelAt(door, state.order, point) === 'error';
    const wrongHeight = POINTS.height.find(isError);
    if (wrongHeight) return wrongHeight;
    if (!armed || armed === 'downward') return nextEmpty(state);
    return !door[armed] || isError(armed) ? armed : nextEmpty(state, armed);
  }

  async function save(decide: Decide): Promise<OrderState | Refusal> {
    const site = await readPreference(store, SETTINGS);
    let outcome = [] as Edit[] | Refusal;
    const after = await editOrder(store, opened.order.id, (state) => {
      const edits = decide(requireDoor(state, doorId), state, site);
      outcome = typeof edits === 'string' ? edits : reversal(state, edits);
      return typeof edits === 'string' ? [] : edits;
    });
    if (typeof outcome === 'string') return outcome;
    undoable.push({ edits: outcome, armed: snapshot.armed });
    return after;
  }

  const saveThenArm = (decide: Decide, armedAfter: (state: OrderState) => Target | null) =>
    steps.add(async (): Promise<Refusal | 'saved'> => {
      const after = await save(decide);
      if (typeof after === 'string') return after;
      arm(armedAfter(after));
      return 'saved';
    });

  return {
    snapshot: () => snapshot,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    arm: (target: Target | null) => void steps.add(() => arm(target)),

    /** Fills the armed field and arms the next. After an error the same field stays armed. */
    enter: (taken: Measurement) =>
      steps.add(async (): Promise<Level | Refusal | 'notArmed'> => {
        const target = snapshot.armed;
        if (!target) return 'notArmed';
        const after = await save((door, state, site) => enterReading(state, door, target, taken, site));
        if (typeof after === 'string') return after;
        const level = target === 'downward' ? 'ok' : levelAt(requireDoor(after, doorId), after.order, target);
        arm(level === 'error' ? target : nextEmpty(after, target));
        return level;
      }),

    edit: (decide: Decide) => saveThenArm(decide, () => snapshot.armed),

    /** An edit after which measuring goes on at the first empty field. */
    editAndGoOn: (decide: Decide) => saveThenArm(decide, nextEmpty),

    changeMethod: (change: Partial<Method>) =>
      saveThenArm(
        (door, state, site) => changeMethod(state, door, change, site),
        change.datum === undefined ? nextEmpty : armedAfterDatum,
      ),

    undo: () =>
      steps.add(async () => {
        const last = undoable.at(-1);
        if (!last) return;
        await editOrder(store, opened.order.id, () => last.edits);
        undoable.pop();
        arm(last.armed);
      }),
  };
}

export type Visit = ReturnType<typeof startVisit>;
