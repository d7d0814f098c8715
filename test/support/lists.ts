import { readOrder } from '../../src/data/order-state';
import { proposeSizeBasis } from '../../src/domain/door-list/plan-import';
import { unwatched } from '../../src/domain/task';
import { importList } from '../../src/lists/import-list';
import { previewList } from '../../src/lists/preview-list';
import { newOrder } from './tablet';

/** A new order on the tablet, with the import's two steps. A list is a text or a file. */
export async function listOrder(tablet) {
  const orderId = (await newOrder(tablet)).order.id;
  const state = () => readOrder(tablet.store, orderId);
  const fileOf = (list) =>
    typeof list === 'string' ? tablet.files.write('picked', 'list.csv', Buffer.from(list)) : list;
  const preview = async (list, choices) => previewList(tablet, await fileOf(list), choices);

  async function take(list, { choices, overwritten, task = unwatched, ...decided } = {}) {
    const previewed = await preview(list, choices);
    if (previewed.problem) throw new Error(previewed.problem.kind);
    const sizeBasis = proposeSizeBasis(await state(), previewed.layout.sizeKind);
    const decisions = { mode: 'merge', sizeBasis, overwritten: new Set(overwritten), ...decided };
    await importList(tablet, orderId, previewed, decisions, task);
    return state();
  }
  return { orderId, state, preview, take };
}
