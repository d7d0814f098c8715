import type { z } from 'zod';
import { attachmentSchema } from '../attachments/attachment';
import { listSchema } from '../door-list/list';
import { doorSchema } from '../doors/door';
import { orderSchema } from '../order/order';
import { pinSchema } from '../plans/pin';
import { floorSchema, planSchema } from '../plans/plan';

/** Everything that an order is made of. */
export const ENTITY_SCHEMAS = {
  order: orderSchema,
  list: listSchema,
  door: doorSchema,
  plan: planSchema,
  floor: floorSchema,
  pin: pinSchema,
  attachment: attachmentSchema,
};
export type Kind = keyof typeof ENTITY_SCHEMAS;
export type FieldsOf<K extends Kind> = z.infer<(typeof ENTITY_SCHEMAS)[K]>;

export interface EntityRef {
  kind: Kind;
  entityId: string;
}

export function entityKey({ kind, entityId }: EntityRef): string {
  return `${kind} ${entityId}`;
}

/** The field of a change that deletes its entity. Its `replaces` names the changes that it saw. */
export const DELETION = '(deleted)';

/** The field of a change that sets nothing but keeps its entity from a deletion that did not see it. */
export const KEEP = '(kept)';

/** One immutable record. A field's current value is in the change that no other replaces. */
export interface Change extends EntityRef {
  id: string;
  field: string;
  /** Absent where the field was cleared. */
  value?: unknown;
  replaces: string[];
  /** By the writer's clock, which may be wrong: it is shown, and never decides what is kept. */
  at: number;
}

/** A field with different current values. The first is the one shown until the user chooses. */
export interface Conflict extends EntityRef {
  field: string;
  options: Pick<Change, 'value' | 'at'>[];
}
