import { dequal } from 'dequal';
import { z } from 'zod';
import { readPreference, updatePreference, type Preference } from '../data/preferences';
import type { Store } from '../data/store';
import { editOrder } from '../data/write-order';
import { changeAttachment } from '../domain/attachments/edit';
import { errorCodeOf } from '../domain/errors';
import { put, type Edit } from '../domain/merge/edit';
import type { OrderState } from '../domain/order/state';

// An order keeps every change for ever, so a text enters it only when its field is left.
// Until then each keystroke overwrites one draft, which outlives the app.

const draftSchema = z.object({
  orderId: z.string(),
  /** A door's report text, or a photo's caption. */
  kind: z.enum(['door', 'attachment']),
  entityId: z.string(),
  text: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

const DRAFT: Preference<Draft | null> = { key: 'draft', schema: draftSchema.nullable().default(null) };

export async function keepDraft(store: Store, draft: Draft): Promise<void> {
  await updatePreference(store, DRAFT, () => draft);
}

function editsFor(state: OrderState, { kind, entityId, text }: Draft): Edit[] {
  if (kind === 'attachment') return changeAttachment(state, entityId, () => ({ text: text || undefined }));
  return state.doors.has(entityId) ? [put('door', entityId, { reportText: text || undefined })] : [];
}

export async function fileDraft(store: Store, draft: Draft): Promise<void> {
  await editOrder(store, draft.orderId, (state) => editsFor(state, draft)).catch((error: unknown) => {
    if (errorCodeOf(error) !== 'orderMissing') throw error;
  });
  await updatePreference(store, DRAFT, (kept) => (dequal(kept, draft) ? null : kept));
}

export async function filePendingDraft(store: Store): Promise<void> {
  const draft = await readPreference(store, DRAFT);
  if (draft) await fileDraft(store, draft);
}
