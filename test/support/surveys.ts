import { addFile } from '../../src/data/order-files';
import { listedDoorId } from '../../src/domain/doors/number';
import { put } from '../../src/domain/merge/edit';
import { pinId } from '../../src/domain/plans/pin';
import { floorId } from '../../src/domain/plans/plan';
import { measured, NOMINAL } from './tablet';

/** A door of the list, 900 × 2100, with these further fields. */
export const listedDoor = (number, { nominal, ...fields } = {}) =>
  put('door', listedDoorId(number), {
    number,
    original: { nominal: { ...NOMINAL, ...nominal }, row: { listId: '', cells: [] } },
    ...fields,
  });

export const sized = (widthMm, heightMm = 2100) => ({ 'width.1': measured(widthMm), 'height.1': measured(heightMm) });

/** Stores a PDF, and gives the edits that make it a floor's plan with pins such as `{ 'T-1': { x, y } }`. */
export async function pinnedPlan(tablet, orderId, floorLabel, bytes, pins) {
  const { name, uri } = await addFile(tablet, orderId, bytes, 'pdf');
  const pages = await tablet.planText.pageSizes(uri);
  return [
    put('plan', floorLabel, {
      floorLabel,
      versionLabel: 'Rev C',
      title: 'A-101.pdf',
      file: name,
      pages,
      importedAt: 0,
    }),
    put('floor', floorId(floorLabel), { currentVersion: 'Rev C' }),
    ...Object.entries(pins).map(([number, { ask = false, ...spot }]) =>
      put('pin', pinId(floorLabel, listedDoorId(number)), {
        match: { hits: [{ page: 1, ...spot }], confidence: 1, ask },
      }),
    ),
  ];
}
