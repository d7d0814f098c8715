import { readOrder } from '../../src/data/order-state';
import { editOrder } from '../../src/data/write-order';
import { pointFromSpot } from '../../src/domain/plans/geometry';
import { questionsOf } from '../../src/domain/plans/questions';
import { checkSizes } from '../../src/domain/plans/size-check';
import { unwatched } from '../../src/domain/task';
import { importPlan } from '../../src/plans/import-plan';
import { planPdf } from './plan-pdf';
import { newOrder, newTablet } from './tablet';

/** An order with these door numbers, and what the tests of plans do with it. */
export async function planOrder(numbers, options) {
  const tablet = await newTablet(options);
  const { id } = (await newOrder(tablet, Object.fromEntries(numbers.map((number) => [number, {}])))).order;
  const state = () => readOrder(tablet.store, id);
  return {
    tablet,
    id,
    state,
    edit: (decide) => editOrder(tablet.store, id, decide),
    /** Takes a PDF's bytes, or its sheets as `planPdf` does. */
    async import(pdf, labels = {}, task = unwatched) {
      const file = await tablet.files.write(
        'picked',
        `${tablet.newId()}.pdf`,
        Array.isArray(pdf) ? await planPdf(pdf) : pdf,
      );
      return importPlan(tablet, id, file, { floorLabel: 'Ground', versionLabel: 'A', ...labels }, task);
    },
    /** By door number, in whole points from the top left. */
    async pins() {
      const now = await state();
      const entries = checkSizes(now).map(({ door, placement: { plan, hit }, stated }) => {
        const { x, y } = pointFromSpot(plan.pages[hit.page - 1], hit);
        const asks = questionsOf(now).get(door.id)?.reason ?? false;
        const size = stated ? `${stated.widthMm}x${stated.heightMm}` : null;
        return [door.number, { page: hit.page, x: Math.round(x), y: Math.round(y), asks, size }];
      });
      return Object.fromEntries(entries);
    },
  };
}
