import type { Attachment } from '../attachments/attachment';
import type { DoorList } from '../door-list/list';
import type { Door } from '../doors/door';
import { entityKey, type Conflict, type Kind } from '../merge/change';
import type { Projection } from '../merge/project';
import type { Pin } from '../plans/pin';
import type { Floor, Plan } from '../plans/plan';
import type { Order } from './order';

/** All that is current in one order. It is immutable: a write gives a new state that shares the rest. */
export interface OrderState {
  /** How many changes the order holds. */
  readonly revision: number;
  readonly order: Order;
  readonly lists: ReadonlyMap<string, DoorList>;
  readonly doors: ReadonlyMap<string, Door>;
  readonly plans: ReadonlyMap<string, Plan>;
  readonly floors: ReadonlyMap<string, Floor>;
  readonly pins: ReadonlyMap<string, Pin>;
  readonly attachments: ReadonlyMap<string, Attachment>;
  readonly conflicts: readonly Conflict[];
}

type Collection = `${Exclude<Kind, 'order'>}s`;

const none = new Map<string, never>();
const EMPTY = { lists: none, doors: none, plans: none, floors: none, pins: none, attachments: none, conflicts: [] };

function conflictsAfter(conflicts: readonly Conflict[], projections: Projection[]): readonly Conflict[] {
  if (conflicts.length === 0 && projections.every((projection) => projection.conflicts.length === 0)) return conflicts;
  const latest = new Map(projections.map((projection) => [entityKey(projection), projection.conflicts]));
  return [...conflicts.filter((conflict) => !latest.has(entityKey(conflict))), ...[...latest.values()].flat()];
}

/** The state with these entities put in or taken out, or null if they do not make an order. */
export function withProjections(
  state: OrderState | null,
  projections: Projection[],
  revision: number,
): OrderState | null {
  const before = state ?? EMPTY;
  const copies: Partial<Record<Collection, Map<string, object>>> = {};
  let order: object | undefined = state?.order;
  for (const { kind, entityId, entity } of projections) {
    if (kind === 'order') {
      order = entity ?? undefined;
      continue;
    }
    const collection = (copies[`${kind}s`] ??= new Map<string, object>(before[`${kind}s`]));
    if (entity) collection.set(entityId, entity);
    else collection.delete(entityId);
  }
  const conflicts = conflictsAfter(before.conflicts, projections);
  // Each entity passed its kind's schema when it was written.
  return order ? ({ ...before, ...copies, order, conflicts, revision } as OrderState) : null;
}

/** The plans and photos that the order needs. */
export function filesOf({ plans, attachments }: OrderState): Set<string> {
  return new Set([
    ...Array.from(plans.values(), (plan) => plan.file),
    ...[...attachments.values()].flatMap(({ photo }) => photo?.file ?? []),
  ]);
}
