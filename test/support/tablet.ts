import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createNodeTablet } from '../../dev/node/tablet';
import { createOrder, editOrder } from '../../src/data/write-order';
import { listedDoorId } from '../../src/domain/doors/number';
import { put } from '../../src/domain/merge/edit';

export const NOMINAL = {
  type: '',
  widthMm: 900,
  heightMm: 2100,
  wallMm: null,
  buildUpMm: null,
  floor: '',
  room: '',
  handing: null,
};

/** Real SQLite, real files and the real engine, gone after the test. */
export async function newTablet(options = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'tablet-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return createNodeTablet(folder, options);
}

/** An order whose doors are given as `{ 'T-01': { widthMm: 885 } }`. Gives its state. */
export async function newOrder({ store }, doors = {}) {
  const { order } = await createOrder(store, {
    name: 'Town hall',
    siteLabel: 'East wing',
    thresholds: { warnMm: 10, errorMm: 20 },
  });
  return editOrder(store, order.id, () =>
    Object.entries(doors).map(([number, nominal]) =>
      put('door', listedDoorId(number), { number, original: { nominal: { ...NOMINAL, ...nominal } } }),
    ),
  );
}

export const measured = (valueMm, more = {}) => ({ valueMm, source: 'manual', takenAt: 1_800_000_000_000, ...more });
