import { readPreference } from '../data/preferences';
import type { RowOutcome } from '../domain/door-list/rows';
import { MAX_LIST_BYTES } from '../domain/door-list/table';
import { AppError } from '../domain/errors';
import { unwatched, type Task } from '../domain/task';
import type { LocalFile } from '../ports';
import type { Services } from '../services';
import { LIST_MEMORY } from './memory';
import { giveWay, unpack } from './parcels';
import type { ListChoices, ListReading } from './read-list';

type Outcomes<Kind> = Extract<RowOutcome, { kind: Kind }>[];

export interface ListPreview extends Omit<ListReading, 'outcomes'> {
  choices: ListChoices;
  doors: Outcomes<'door'>;
  rejected: Outcomes<'rejected'>;
  duplicates: Outcomes<'duplicate'>;
}

/** Reads a file with the user's choices, and proposes the rest. Nothing is stored. */
export async function previewList(
  { store, background }: Pick<Services, 'store' | 'background'>,
  file: LocalFile,
  choices: ListChoices = {},
  task: Pick<Task, 'signal'> = unwatched,
): Promise<ListPreview> {
  if (file.size > MAX_LIST_BYTES) throw new AppError('listTooLarge');
  const memory = await readPreference(store, LIST_MEMORY);
  const { parcels, ...reading } = await background.readList(file.uri, choices, memory);
  const preview: ListPreview = { ...reading, choices, doors: [], rejected: [], duplicates: [] };
  for (const parcel of parcels) {
    for (const outcome of unpack(parcel)) {
      if (outcome.kind === 'door') preview.doors.push(outcome);
      else if (outcome.kind === 'rejected') preview.rejected.push(outcome);
      else preview.duplicates.push(outcome);
    }
    await giveWay(task);
  }
  return preview;
}
