import { readdirSync, readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';
import { fileAt } from '../../dev/node/files';
import { sqlOver } from '../../dev/node/sql';
import { passAsFile } from '../../test/support/handover';
import { newTablet } from '../../test/support/tablet';
import { readOrder } from '../data/order-state';
import { activeDoors } from '../domain/order/doors';
import { unwatched } from '../domain/task';
import { openOrderFile } from './order-file';

// Users' tablets and backups hold these bytes. If this fails, write a migration: do not freeze them again.
const FROZEN = 'test/fixtures/handover';
const releases = readdirSync(FROZEN).filter((name) => /^\d/.test(name));

/** Matching runs again on arrival, and a later release may do it better. */
const usersWork = ({ revision: _, pins, conflicts, ...state }) => ({
  ...state,
  conflicts: new Set(conflicts),
  placed: new Map([...pins].flatMap(([id, { placed }]) => (placed === undefined ? [] : [[id, placed]]))),
});

test.each(releases)('the order file and the database of release %s open whole', async (release) => {
  const fresh = await newTablet();
  const receipt = await openOrderFile(fresh, await fileAt(`${FROZEN}/${release}/order.doorsurvey`), unwatched);
  expect(receipt).toMatchObject({ news: { doors: 5, plans: 3, routes: 1, photos: 1, reports: 1 }, filesLacking: 0 });
  const received = await readOrder(fresh.store, receipt.orderId);
  expect(activeDoors(received)[0]).toMatchObject({
    number: 'T-0.01',
    'width.1': { valueMm: 905 },
    'height.1': { valueMm: 2085 },
  });

  const database = new (await initSqlJs()).Database(readFileSync(`${FROZEN}/${release}/survey.db`));
  const updated = await newTablet({ sql: sqlOver(database) });
  expect(usersWork(await readOrder(updated.store, receipt.orderId))).toEqual(usersWork(received));
  expect((await passAsFile(updated, fresh, receipt.orderId)).outcome).toBe('nothingNew');
});
