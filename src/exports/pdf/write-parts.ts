import { AppError } from '../../domain/errors';
import type { Order } from '../../domain/order/order';
import type { PartNumber } from '../../domain/report/parts';
import { stopIfCancelled, type Task } from '../../domain/task';
import type { Wording } from '../../i18n/wording';
import { giveWay } from '../../lists/parcels';
import type { Bytes, LocalFile } from '../../ports';
import type { Services } from '../../services';
import { exportFileName, writeToOutbox } from '../outbox';
import type { Edition } from './document';
import { partTitle } from './part-title';

export type PdfServices = Pick<Services, 'store' | 'files' | 'background' | 'planRenderer'>;

const PIECE_BYTES = 2 * 1024 * 1024;

/** Writing a large file in one go would hold up the screen. */
async function* inPieces(bytes: Bytes, task: Task): AsyncIterable<Bytes> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.slice(start, start + PIECE_BYTES);
    await giveWay(task);
  }
}

/** A job cannot be stopped, but nobody has to wait for it. */
function unlessCancelled<Result>({ signal }: Task, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new AppError('cancelled'));
    signal.addEventListener('abort', cancel);
    work.finally(() => signal.removeEventListener('abort', cancel)).then(resolve, reject);
  });
}

interface PdfExport<Part> {
  order: Order;
  title: string;
  /** The chosen floors' labels, which go into the file's name. */
  floors: string[];
  parts: Part[];
  draw: (part: Part, edition: Edition & PartNumber, task: Task) => Promise<Bytes>;
}

/** Draws one part after another, so that only one is ever in memory, and puts them into the outbox. */
export async function writeParts<Part>(
  { store, files }: PdfServices,
  { order, title, floors, parts, draw }: PdfExport<Part>,
  wording: Wording,
  task: Task,
): Promise<LocalFile[]> {
  const { t, language, unit } = wording;
  const at = store.now();
  const written: LocalFile[] = [];
  for (const [index, part] of parts.entries()) {
    stopIfCancelled(task);
    const number = { part: index + 1, parts: parts.length };
    const report: Task['report'] = ({ fraction, detail = t('exports.drawing') }) =>
      task.report({ fraction: (index + fraction) / parts.length, detail: partTitle(detail, number, wording) });
    const bytes = await unlessCancelled(task, draw(part, { language, unit, at, ...number }, { ...task, report }));
    const name = exportFileName([order.name, partTitle(title, number, wording), floors.join(', ')], at, 'pdf');
    written.push(await writeToOutbox(files, name, inPieces(bytes, task)));
  }
  return written;
}
