import { keep, put, type Edit } from '../merge/edit';
import { requireDoor } from '../order/doors';
import type { OrderState } from '../order/state';
import type { Attachment } from './attachment';

export function attach(state: OrderState, { id, ...fields }: Omit<Attachment, 'inReport'>): Edit[] {
  const added = put('attachment', id, { ...fields, inReport: true });
  return fields.doorId === null ? [added] : [added, keep('door', requireDoor(state, fields.doorId).id)];
}

type Changed = Partial<Pick<Attachment, 'inReport' | 'text' | 'marks'>>;

/** A change that comes after the deletion, as a caption's does when its screen closes, brings nothing back. */
export function changeAttachment(state: OrderState, id: string, change: (now: Attachment) => Changed): Edit[] {
  const attachment = state.attachments.get(id);
  return attachment ? [put('attachment', id, change(attachment))] : [];
}
