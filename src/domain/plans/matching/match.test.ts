import { degrees } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { planOrder } from '../../../../test/support/plan-order';
import { atDoors, doorAt, planPdf, roomStamps, tagNumbers } from '../../../../test/support/plan-pdf';
import { findSuggestions } from '../../../plans/suggestions';
import { unwatched } from '../../task';

const counting = (first, count) => Array.from({ length: count }, (_, index) => String(first + index));
const ROOMS = counting(101, 10);
const sureAtDoors = (numbers) =>
  Object.fromEntries(numbers.map((number, index) => [number, { page: 1, ...doorAt(index), asks: false, size: null }]));

async function pinsFor(numbers, ...sheets) {
  const order = await planOrder(numbers);
  await order.import(sheets);
  return order.pins();
}

const unasked = (pins) => Object.keys(pins).filter((number) => !pins[number].asks);

describe('finding a number', () => {
  test('only the exact number counts, in any case and at any angle', async () => {
    const texts = atDoors(['t-10', 'T-1.1', 'T1', 'Tür 7 a', '(T-20)', 'T–21'], { angle: 37 });
    const pins = await pinsFor(['T-1', 'T-10', 'T-01', 'TÜR 7 A', 'T-20', 'T-21'], texts);
    expect(unasked(pins).sort()).toEqual(['T-10', 'T-20', 'T-21', 'TÜR 7 A']);
    expect(Object.keys(pins)).toHaveLength(4);
  });

  test.each([
    [0, { x: 50, y: 100 }],
    [90, { x: 600, y: 50 }],
    [180, { x: 950, y: 600 }],
    [270, { x: 100, y: 950 }],
  ])('on a cropped page turned by %i°', async (turn, place) => {
    const order = await planOrder(['D100', 'D200']);
    const crop = (page) => {
      page.setCropBox(100, 50, 1000, 700);
      page.setRotation(degrees(turn));
    };
    await order.import(await planPdf([[...atDoors(['D100']), { text: 'D200', x: 40, y: 400 }]], crop));
    expect(await order.pins()).toEqual({ D100: expect.objectContaining(place) });
  });

  test('a number in two lines, and the touching tags of two leaves', async () => {
    const twoLines = [...atDoors(['D', '101'], { dy: -5 }), ...atDoors(['01', 'A'], { dy: 5 })];
    const pins = await pinsFor(
      ['D01', '101A', '118.A1', '118.A2'],
      [...twoLines, { text: '118.A2118.A1', x: 600, y: 600 }],
    );
    expect(pins).toMatchObject({ ...sureAtDoors(['D01', '101A']), '118.A2': { x: 586 }, '118.A1': { x: 614 } });
  });

  test('a copy printed over a tag is one hit, and between two tags the first is pinned and asked about', async () => {
    const texts = [...atDoors(['D100', 'D200', 'D200']), ...atDoors(['D100'], { dx: 0.4, dy: 0.3 })];
    expect(await pinsFor(['D100', 'D200'], texts)).toMatchObject({
      D100: { asks: false },
      D200: { ...doorAt(1), asks: 'repeated' },
    });
  });
});

describe('where doors are numbered like their rooms', () => {
  test.each([
    ['pill', 'box'],
    ['circle', undefined],
    ['hexagon', 'box'],
    ['box', 'pill'],
    [undefined, 'box'],
  ])('tags (outline: %s) win over rooms (outline: %s), and a room alone is no door', async (outline, roomOutline) => {
    const tagged = ROOMS.slice(0, 7);
    const texts = [...roomStamps(ROOMS, { outline: roomOutline }), ...atDoors(tagged, { outline })];
    expect(await pinsFor(ROOMS, texts)).toEqual(sureAtDoors(tagged));
  });

  test('tags that look like the rooms’ numbers are pinned and asked about', async () => {
    const pins = await pinsFor(ROOMS, [...roomStamps(ROOMS, {}), ...atDoors(ROOMS)]);
    expect(Object.values(pins)).toMatchObject(ROOMS.map((_, index) => ({ ...doorAt(index), asks: 'repeated' })));
  });

  test('a list with one of the doors still finds its tag', async () => {
    expect(await pinsFor(['101'], [...roomStamps(ROOMS), ...atDoors(ROOMS, { outline: 'pill' })])).toEqual(
      sureAtDoors(['101']),
    );
  });

  test('a plan with rooms only asks about every pin, until a plan with tags comes', async () => {
    const order = await planOrder(ROOMS);
    await order.import([roomStamps(ROOMS)]);
    expect(Object.values(await order.pins()).map(({ asks }) => asks)).toEqual(ROOMS.map(() => 'doubtful'));
    await order.import([atDoors(ROOMS, { outline: 'pill' })]);
    expect(await order.pins()).toEqual(sureAtDoors(ROOMS));
  });

  test('long room numbers are doubted too', async () => {
    const numbers = ROOMS.map((room) => `B2-${room}`);
    expect(unasked(await pinsFor(numbers, roomStamps(numbers)))).toEqual([]);
  });
});

describe('what only reads like a door number', () => {
  test('areas, levels, dimensions in feet and notes are no hits', async () => {
    const noise = atDoors(['101 SF', 'BRH 102', `4' - 103`, 'SEE ROOM 104 FOR FINISH', '105 x 60']);
    expect(await pinsFor(ROOMS, noise)).toEqual({});
  });

  test('a dimension chain is never taken for tags without asking', async () => {
    const chain = ['101', '240', '102', '240', '115', '103', '115', '240', '104', '115'];
    expect(
      unasked(
        await pinsFor(
          ROOMS,
          chain.map((text, index) => ({ text, x: 100 + 60 * index, y: 400 })),
        ),
      ),
    ).toEqual([]);
  });

  test('windows that count like doors lose, and the user is asked', async () => {
    const texts = [
      ...atDoors(counting(1, 8), { dy: 60, outline: 'hexagon' }),
      ...atDoors(counting(1, 7), { outline: 'circle' }),
    ];
    const pins = await pinsFor(counting(1, 8), texts);
    expect(pins[3]).toMatchObject(doorAt(2));
    expect(unasked(pins)).toEqual([]);
  });

  test('grid lines and section marks do not compete with tags', async () => {
    const numbers = counting(1, 6);
    const grid = atDoors(numbers, { dy: -100, size: 18, outline: 'circle' });
    const sections = [...atDoors(['1', '2'], { dy: 300 }), ...atDoors(['A-301', 'A-302'], { dy: 312 })];
    expect(await pinsFor(numbers, [...grid, ...sections, ...atDoors(numbers, { outline: 'pill' })])).toEqual(
      sureAtDoors(numbers),
    );
  });

  test.each([12, 36])('a row of a schedule is no hit at all, with rows %i pt apart', async (pitch) => {
    const rows = tagNumbers(8).flatMap((number, row) =>
      [number, 'Timber', '885', '2010'].map((text, column) => ({ text, x: 800 + 70 * column, y: 400 + pitch * row })),
    );
    const pins = await pinsFor(tagNumbers(8), [...rows, ...atDoors(tagNumbers(3))]);
    expect(Object.values(pins)).toMatchObject(tagNumbers(3).map(() => ({ y: 150, asks: false })));
  });

  test('tags that merely stand in a column are no schedule', async () => {
    const column = tagNumbers(8).map((text, row) => ({ text, x: 300, y: 200 + 20 * row }));
    expect(unasked(await pinsFor(tagNumbers(8), column))).toEqual(tagNumbers(8));
  });
});

describe('the size at a door', () => {
  const sizesFor = async (count, texts) =>
    Object.values(await pinsFor(tagNumbers(count), texts)).map(({ size }) => size);

  test('is read in each notation, and nothing else is', async () => {
    const notations = {
      '88,5/201': '885x2010',
      'T30 0,885 / 2,01': '885x2010',
      '1981 x 762': '762x1981',
      '2510 x 2135 mm': '2510x2135',
      [`2(3'-0") x 7' - 0"`]: '1829x2134',
      '17/29': null,
      'EI2 30-C': null,
      '1,01/2,01 BRH 37': null,
      '1010/1260': null,
    };
    const texts = [...atDoors(tagNumbers(9)), ...atDoors(Object.keys(notations), { dy: 14 })];
    expect(await sizesFor(9, texts)).toEqual(Object.values(notations));
  });

  test('may follow the number, or stand width above height at right angles to it', async () => {
    const stacked = [...atDoors(['', '1,01'], { dx: 50, angle: 90 }), ...atDoors(['', '2,26'], { dx: 61, angle: 90 })];
    expect(await sizesFor(2, [...atDoors(['T-01 885 x 2010', 'T-02']), ...stacked])).toEqual(['885x2010', '1010x2260']);
  });

  test('serves one door', async () => {
    const texts = [
      ...atDoors(['T-01']),
      ...atDoors(['T-02'], { dx: 40 }),
      ...atDoors(['760/2010'], { dx: 34, dy: 14 }),
    ];
    expect(await sizesFor(2, texts)).toEqual([null, '760x2010']);
  });
});

test('near misses are offered and never pinned, and only tags like the doors’ count as unlisted', async () => {
  const order = await planOrder([...tagNumbers(6), 'T-10']);
  await order.import([atDoors(['T-01', 'T-02', 'T-03', 'T4', 'T-O5', 'T-06a', 'T-100', 'F-07'])]);
  const { nearMisses, unlisted } = await findSuggestions(order.tablet, await order.state(), unwatched);
  expect(Object.keys(await order.pins())).toEqual(tagNumbers(3));
  expect(nearMisses.map(([number, tags]) => [number, ...tags.map((tag) => tag.number)])).toEqual([
    ['T-04', 'T4'],
    ['T-05', 'T-O5'],
    ['T-06', 'T-06a'],
  ]);
  expect(unlisted.map(({ number }) => number)).toEqual(['T-06a', 'T-100']);
});
