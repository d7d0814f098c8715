import { readOrder } from '../../src/data/order-state';
import { questionsOf } from '../../src/domain/plans/questions';
import { checkSizes } from '../../src/domain/plans/size-check';
import { unwatched } from '../../src/domain/task';
import { importPlan } from '../../src/plans/import-plan';
import { findSuggestions } from '../../src/plans/suggestions';
import { importListAsProposed } from '../import-as-proposed';
import { fileAt } from '../node/files';
import { scratchOrder } from './scratch';

export const FLOOR = 'floor';

/** An order with the list, and each PDF as a version of one floor. */
export async function orderWith(list: string, versions: Record<string, string>) {
  const { tablet, orderId } = await scratchOrder();
  await importListAsProposed(tablet, orderId, await fileAt(list));
  for (const [versionLabel, pdf] of Object.entries(versions))
    await importPlan(tablet, orderId, await fileAt(pdf), { floorLabel: FLOOR, versionLabel }, unwatched);
  return { tablet, state: await readOrder(tablet.store, orderId) };
}

export async function plan(list: string, pdf: string) {
  const { tablet, state } = await orderWith(list, { A: pdf });
  const { unlisted } = await findSuggestions(tablet, state, unwatched);
  return {
    pins: checkSizes(state).map(({ door, placement: { hit }, stated, result }) => ({
      number: door.number,
      page: hit.page,
      x: hit.x,
      y: hit.y,
      confirm: questionsOf(state).has(door.id),
      planWidthMm: stated?.widthMm ?? null,
      planHeightMm: stated?.heightMm ?? null,
      differs: result === 'differs',
    })),
    unlisted: unlisted.map(({ number }) => number),
  };
}
