import { expect, test } from 'vitest';
import { afterRestart, measure, onlineTablet, passAsFile } from '../../test/support/handover';
import { listOrder } from '../../test/support/lists';
import { NOMINAL } from '../../test/support/tablet';
import { editOrder } from '../data/write-order';
import { nominalOf } from '../domain/doors/door';
import { addDoor } from '../domain/doors/edit-nominal';

/** The office goes over from openings to leaves, which are 25 narrower and 20 lower, while the site changes sizes. */
async function onTwoBases(merging) {
  const [office, site] = [await onlineTablet(null), await onlineTablet(null)];
  const { orderId, take } = await listOrder(office);
  await take(['Tür;Breite;Höhe', ...[1, 2, 3, 4, 5].map((n) => `T${n};885;2010`)].join('\n'));
  await measure(office, orderId, 'T4', { 'edited.widthMm': 1010 });
  await passAsFile(office, site, orderId);
  await take('Tür;Türblattmaß\nT1;860/1985\nT5;985/1985', { sizeBasis: { kind: 'rebatedLeaf' } });
  await measure(site, orderId, 'T1', { 'edited.widthMm': 1010, 'edited.heightMm': 2135 });
  // These two only look like the office's figures, and T5 only looks unlike.
  await measure(site, orderId, 'T2', { 'edited.widthMm': 860 });
  for (const tablet of [office, site]) await measure(tablet, orderId, 'T3', { 'edited.widthMm': 900 });
  await measure(site, orderId, 'T5', { 'edited.widthMm': 1010 });
  await editOrder(site.store, orderId, () => addDoor('found', 'X1', { ...NOMINAL, widthMm: 1 }));
  const [from, to] = merging === 'office' ? [site, office] : [office, site];
  return { orderId, from, to };
}

const offered = ({ conflicts }) =>
  conflicts
    .map(({ entityId, field, options }) => [entityId, field, ...options.map(({ value }) => value).sort()])
    .sort();

test.each(['office', 'site'])('conflicts offer sizes on the new basis when the %s merges', async (merging) => {
  const { orderId, from, to } = await onTwoBases(merging);
  for (const [round, [sender, receiver]] of [
    [from, to],
    [from, to],
    [to, from],
  ].entries()) {
    await measure(sender, orderId, 'T4', { reportText: round < 2 ? `Round ${round}` : undefined });
    await passAsFile(sender, receiver, orderId);
    const state = await afterRestart(receiver, orderId);
    expect(offered(state)).toEqual([
      ['list:t1', 'edited.heightMm', 2115, undefined],
      ['list:t1', 'edited.widthMm', 985, undefined],
      ['list:t2', 'edited.widthMm', 835, undefined],
      ['list:t3', 'edited.widthMm', 875, 900],
    ]);
    expect(['list:t4', 'list:t5', 'found'].map((id) => nominalOf(state.doors.get(id)).widthMm)).toEqual([985, 985, 1]);
  }
});

test('a merge that cannot save a converted size saves nothing, and the next try converts it', async () => {
  const { orderId, from, to } = await onTwoBases('office');
  const before = await afterRestart(to, orderId);
  to.before = (_, __, args) => String(args).includes('"heightMm":2080') && Promise.reject(new Error('Full'));
  await expect(passAsFile(from, to, orderId)).rejects.toThrow();
  expect(await afterRestart(to, orderId)).toEqual(before);

  to.before = () => undefined;
  await passAsFile(from, to, orderId);
  expect(nominalOf((await afterRestart(to, orderId)).doors.get('found')).heightMm).toBe(2080);
});
