import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOrder } from '../../src/data/write-order';
import { settingsSchema } from '../../src/domain/settings';
import { createNodeTablet } from '../node/tablet';

/** An empty order on a tablet that lasts as long as this process. */
export async function scratchOrder() {
  const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const tablet = await createNodeTablet(folder);
  const { thresholds } = settingsSchema.parse({});
  const { order } = await createOrder(tablet.store, { name: 'Inspect', siteLabel: '', thresholds });
  return { tablet, orderId: order.id };
}
