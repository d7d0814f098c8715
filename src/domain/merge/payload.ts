import { z } from 'zod';
import { AppError } from '../errors';
import { groupBy } from '../group-by';
import { DELETION, ENTITY_SCHEMAS, entityKey, KEEP, type Change, type Kind } from './change';

/** Raise it when a field takes a value that older apps would refuse or misread. A new field needs nothing. */
export const PAYLOAD_FORMAT = 1;

/** Each part is JSON in a string of its own, so that the largest order is written and read in short steps. */
const payloadSchema = z.object({
  format: z.literal(PAYLOAD_FORMAT),
  orderId: z.uuid(),
  parts: z.array(z.string()),
});
export type Payload = z.infer<typeof payloadSchema>;

const newerSchema = z.object({ format: z.int().gt(PAYLOAD_FORMAT) });

const LAST_DATE_MS = 8.64e15;
const id = z.string().regex(/^[^\0]+$/);
const at = z.int().min(-LAST_DATE_MS).max(LAST_DATE_MS);
const changeRowSchema = z.tuple([id, at, z.string(), z.array(z.string())], z.unknown());
const partSchema = z.array(z.tuple([z.string(), id, z.array(changeRowSchema)]));

const FIELD_SCHEMAS = new Map(
  Object.entries(ENTITY_SCHEMAS).map(([kind, { shape }]) => [
    kind,
    new Map<string, z.ZodType>(Object.entries({ ...shape, [DELETION]: z.undefined(), [KEEP]: z.undefined() })),
  ]),
);

/** Whatever goes wrong in reading what came from outside means that it is damaged. */
export function unlessDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (cause) {
    throw new AppError('orderDamaged', { cause });
  }
}

export function readPayload(payload: unknown): Payload {
  if (newerSchema.safeParse(payload).success) throw new AppError('orderNewer');
  return unlessDamaged(() => payloadSchema.parse(payload));
}

export function writePart(changes: Change[]): string {
  const rowOf = ({ id, at, field, replaces, value }: Change) => [
    id,
    at,
    field,
    replaces,
    ...(value === undefined ? [] : [value]),
  ];
  const histories = [...groupBy(changes, entityKey).values()];
  return JSON.stringify(histories.map((history) => [history[0].kind, history[0].entityId, history.map(rowOf)]));
}

/** The changes of one part, still to pass `checkChange`. */
export function readPart(part: string): Change[] {
  return unlessDamaged(() => partSchema.parse(JSON.parse(part))).flatMap(([kind, entityId, rows]) =>
    rows.map(([id, at, field, replaces, value]) => ({ id, kind: kind as Kind, entityId, field, value, replaces, at })),
  );
}

/** Replaced and rival values are checked too: the history shows them, and the user can choose them. */
export function checkChange({ kind, entityId, field, value }: Change, orderId: string): void {
  const schema = FIELD_SCHEMAS.get(kind)?.get(field);
  if (!schema) throw new AppError('orderNewer');
  if (kind === 'order' && entityId !== orderId) throw new AppError('orderDamaged');
  unlessDamaged(() => schema.parse(value));
}
