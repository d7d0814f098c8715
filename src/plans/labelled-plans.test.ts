import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { compare } from '../../dev/inspect/compare';
import { plan } from '../../dev/inspect/plan';

// Invented buildings whose text is encoded as CAD programs do it. Each truth.json says what is hard in it.
const fixture = (name, file) => `test/fixtures/plans/made-${name}/${file}`;
const truthOf = async (name, file) => JSON.parse(await readFile(fixture(name, file), 'utf8'));

test.each(['german-sizes', 'oblique-stamps', 'overprint-shx', 'room-numbers'])(
  'every tag and size of %s is found',
  async (name) => {
    const truth = await truthOf(name, 'truth.json');
    const { pins, unlisted } = await plan(fixture(name, 'doors.csv'), fixture(name, 'plan.pdf'));
    for (const { number, page, x, y, otherHits, planWidth = null, planHeight = null } of truth.doors)
      expect(pins.find((pin) => pin.number === number)).toEqual({
        number,
        page,
        x: expect.closeTo(x, 2.5),
        y: expect.closeTo(y, 2.5),
        confirm: otherHits > 0 && expect.any(Boolean),
        planWidthMm: planWidth,
        planHeightMm: planHeight,
        differs: truth.differs?.includes(number) ?? false,
      });
    expect(pins.filter(({ number, confirm }) => truth.absent.includes(number) && !confirm)).toEqual([]);
    expect(pins.filter(({ confirm }) => confirm).length).toBeLessThanOrEqual(3);
    expect(unlisted).toEqual(truth.unlisted?.map(({ number }) => number) ?? []);
  },
);

test('a drawing that shifted onto a larger sheet shows only its real changes', async () => {
  const [list, before, after] = ['doors.csv', 'plan.pdf', 'plan-b.pdf'].map((file) =>
    fixture('shifted-revision', file),
  );
  expect(await compare(list, before, after)).toEqual((await truthOf('shifted-revision', 'truth-b.json')).changes);
});
