import type { Door } from '../../domain/doors/door';
import type { Conflict } from '../../domain/merge/change';
import type { OrderState } from '../../domain/order/state';
import { pinOwners } from '../../domain/plans/pin';
import { floorId } from '../../domain/plans/plan';
import type { Language } from '../../domain/settings';
import { wordingFor, type Wording } from '../../i18n/wording';
import { doorWords, otherWords, type Words } from './field-words';

function doorOf(state: OrderState, { kind, entityId }: Conflict): Door | undefined {
  if (kind === 'pin') return state.doors.get(pinOwners(entityId).doorId);
  if (kind === 'attachment') return state.doors.get(state.attachments.get(entityId)?.doorId ?? '');
  return kind === 'door' ? state.doors.get(entityId) : undefined;
}

function subjectOf({ t }: Wording, { plans }: OrderState, { kind, entityId }: Conflict): string {
  if (kind === 'attachment') return t('conflicts.general');
  const plan = [...plans.values()].find(
    ({ id, floorLabel }) => entityId === (kind === 'floor' ? floorId(floorLabel) : id),
  );
  return plan?.floorLabel ?? t('conflicts.order');
}

/** What a conflict is about, and each of its values, in words. */
export function describeConflict(language: Language, state: OrderState, conflict: Conflict) {
  // Rounded to feet and inches, two different values could read the same.
  const wording = wordingFor(language, 'mm');
  const { kind, field, options } = conflict;
  const door = doorOf(state, conflict);
  const fields = kind === 'door' && door ? doorWords(wording, state, door) : otherWords(wording, state)[kind];
  // Each value passed its field's schema when it was written.
  const words = (fields as Partial<Record<string, Words<unknown>>> | undefined)?.[field];
  const [label, say, cleared = ''] = words ?? [field, (value: unknown) => JSON.stringify(value)];
  return {
    door,
    subject: door?.number ?? subjectOf(wording, state, conflict),
    label,
    options: options.map(({ value, at }, index) => {
      const text = value === undefined ? cleared : say(value, options.at(index - 1)?.value);
      return { value, at, text: ['', '–'].includes(text) ? wording.t('conflicts.nothing') : text };
    }),
  };
}
