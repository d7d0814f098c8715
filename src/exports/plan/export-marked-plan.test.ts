import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { pageTexts, renderedPage, squeezed } from '../../../test/support/pdfs';
import { listedDoor, pinnedPlan, sized } from '../../../test/support/surveys';
import { measured, newOrder, newTablet } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { listedDoorId } from '../../domain/doors/number';
import { put } from '../../domain/merge/edit';
import { unwatched } from '../../domain/task';
import { wordingFor } from '../../i18n/wording';
import { ROUTE_COLOUR, STATUS_MARKS } from '../../ui/status-colours';
import { exportMarkedPlan } from './export-marked-plan';

const [DOOR, UNSEEN] = ['#FF00FF', '#00FFFF'];
const DRAW_DOOR = '1 0 1 rg 300 200 10 10 re f';

/** One page whose only door is a magenta square. Anything cyan is not meant to be seen. */
async function makePlan({ contents = [DRAW_DOOR], change, ...entries } = {}) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage([842, 595]);
  const Contents = contents.map((operators) => context.register(context.flateStream(operators)));
  for (const [key, value] of context.obj({ ...entries, Contents }).entries()) node.set(key, value);
  pdf.setAuthor('The architect');
  change?.(pdf, node);
  return pdf.save();
}

function hideLayer({ context, catalog }, node) {
  const Hidden = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Demolition') }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [Hidden], D: { OFF: [Hidden] } }));
  node.set(PDFName.of('Resources'), context.obj({ Properties: { Hidden } }));
}

function stampDoor({ context }, node) {
  const Rect = [300, 200, 310, 210];
  const N = context.register(
    context.stream('1 0 1 rg 5 5 2 3 re f', { BBox: [5, 5, 7, 8], Matrix: [0, 1, -1, 0, 40, 0] }),
  );
  node.addAnnot(context.register(context.obj({ Subtype: 'Stamp', Rect, AP: { N } })));
}

function inheritGeometry({ context, catalog }, node) {
  node.delete(PDFName.of('MediaBox'));
  for (const [key, value] of context.obj({ MediaBox: [0, 0, 700, 500], Rotate: 270 }).entries())
    catalog.Pages().set(key, value);
}

async function exported(doors, plans, { more = [], language = 'en', ...options } = {}) {
  const tablet = await newTablet();
  const { order } = await newOrder(tablet);
  const pinned = await Promise.all(plans.map((plan) => pinnedPlan(tablet, order.id, ...plan)));
  await editOrder(tablet.store, order.id, () => [...doors, ...pinned.flat()]);
  const state = await editOrder(tablet.store, order.id, () => more);
  const all = { floors: null, includeRoute: false, ...options };
  const [file] = await exportMarkedPlan(tablet, state, all, wordingFor(language, 'mm'), unwatched);
  return { tablet, file };
}

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;
const centreOf = (places) => ({ x: mean(places.map(({ x }) => x)), y: mean(places.map(({ y }) => y)) });
const isAt = (spot) => (place) => Math.hypot(place.x - spot.x, place.y - spot.y) < 1;
const CROPPED = {
  CropBox: [150, 120, 700, 520],
  contents: [`0 1 1 rg 0 0 842 595 re 148 118 554 404 re f* ${DRAW_DOOR}`],
};

test.each(
  Object.entries({
    'turned by 90°': { Rotate: 90 },
    'turned by 180°': { Rotate: 180 },
    'turned by −90°': { Rotate: -90 },
    cropped: CROPPED,
    'cropped and turned': { ...CROPPED, Rotate: 90 },
    'cropped past its edge': { CropBox: [-200, 100, 2000, 2000] },
    'offset and turned': { MediaBox: [420, 300, -420, -300], Rotate: 270 },
    'sized and turned by its parent': { change: inheritGeometry },
    'that states no size': { MediaBox: [0, 0, 0, 0] },
    'owner-locked': { change: (pdf) => pdf.encrypt({ ownerPassword: 'secret', userPassword: '' }) },
    'with a q left open': { contents: [`${DRAW_DOOR} 0.6 0 0 0.6 90 90 cm q 0 0 1 1 re W n q`] },
    'with a Q too many, in several streams': { contents: ['1 0 1 rg 300 200 10', '10 re f Q Q 2 0 0 2 0 0 cm'] },
    'with a hidden layer': {
      contents: [`${DRAW_DOOR} /OC /Hidden BDC 0 1 1 rg 9 9 99 99 re f EMC`],
      change: hideLayer,
    },
    'drawn by a stamp alone': { contents: [], change: stampDoor },
  }),
)('on a plan %s, the drawing stays as it was, the mark is on the door and the legend below', async (_, kind) => {
  const bytes = await makePlan(kind);
  const office = await newTablet();
  const before = await renderedPage(office, await office.files.write('in', 'plan.pdf', bytes), 1);
  const door = centreOf(before.find(DOOR));
  const pins = { 'T-1': { x: door.x / before.widthPt, y: door.y / before.heightPt } };

  const { tablet, file } = await exported([listedDoor('T-1', sized(860))], [['EG', bytes, pins]]);

  const after = await renderedPage(tablet, file, 1, 2);
  const red = after.find(STATUS_MARKS.error.fill);
  expect(after.widthPt).toBeCloseTo(before.widthPt);
  expect(centreOf(after.find(DOOR))).toSatisfy(isAt(door));
  expect(after.find(UNSEEN)).toHaveLength(0);
  expect(red.some(isAt(door))).toBe(true);
  expect(red.some(({ y }) => y > before.heightPt)).toBe(true);
  const label = (await tablet.planText.readPage(file.uri, 1)).phrases.find(({ text }) => text === 'T-1');
  expect(label.angleDeg).toBeCloseTo(0);
  expect(door.y - label.y).toSatisfy((above) => above > 5 && above < 25);
});

const row = (index) => ({ x: (index + 1) / 8, y: 0.5 });

test('labels say what is the matter with a door, and the file names nobody', async () => {
  const doors = [
    listedDoor('Ł-1', { 'width.1': measured(900) }),
    listedDoor('Ω-2', { ...sized(885), accepted: { reason: 'Trim', deviationsMm: [-15, 0, null] } }),
    listedDoor('门-3', { obstacle: 'notAccessible' }),
    listedDoor('T-4', { 'edited.widthMm': 1010 }),
    listedDoor('T-5'),
    listedDoor('T-6', { dropped: true }),
  ];
  const pins = Object.fromEntries(
    doors.map(({ values }, index) => [values.number, { ...row(index), ask: index === 3 }]),
  );
  const twin = { ...listedDoor('T-5'), entityId: 'added elsewhere' };

  const { tablet, file } = await exported([...doors, twin], [['EG', await makePlan(), pins]], { language: 'de' });

  const [text] = await pageTexts(tablet, file);
  for (const label of [
    'Ł-1 Aufmaß unvollständig',
    'Ω-2 15 mm zu schmal Abweichung akzeptiert',
    '\uFFFD-3 Nicht zugänglich',
    'T-4 ? Breite 900 mm → 1010 mm',
    'T-5 Konflikt',
    '1 Tür ist in keinem Plan',
    'Rev C',
  ])
    expect(text).toContain(squeezed(label));
  expect(text).not.toContain('T-6');
  const pdf = await PDFDocument.load(await tablet.files.read(file), { updateMetadata: false });
  expect(pdf.context.lookup(pdf.context.trailerInfo.Info).keys().map(String)).toEqual(['/Title']);
});

test('the route is drawn only if wanted, and a chosen floor brings only its own sheets', async () => {
  const doors = ['T-1', 'T-2', 'T-3'].map((number) => listedDoor(number));
  const plans = [
    ['EG', await makePlan(), { 'T-1': row(0), 'T-2': row(6) }],
    ['OG', await makePlan(), { 'T-3': row(0) }],
  ];
  const more = [put('floor', 'eg', { route: ['T-2', 'T-1'].map(listedDoorId) })];
  const hasLine = async ({ tablet, file }) =>
    (await renderedPage(tablet, file, 1, 2)).find(ROUTE_COLOUR).some(isAt({ x: 421, y: 297.5 }));

  const plain = await exported(doors, plans, { more });
  const routed = await exported(doors, plans, { more, includeRoute: true, floors: ['eg'] });

  expect([await hasLine(plain), await hasLine(routed)]).toEqual([false, true]);
  expect(await pageTexts(plain.tablet, plain.file)).toHaveLength(2);
  expect(await pageTexts(routed.tablet, routed.file)).toEqual([expect.stringContaining(squeezed('T-1 2 T-2 1'))]);
});

test('labels shrink until all of them fit on a crowded sheet', async () => {
  const numbers = Array.from({ length: 120 }, (_, index) => `T-${1000 + index}`);
  const pins = Object.fromEntries(numbers.map((number) => [number, { x: 0.5, y: 0.5 }]));
  const plans = [['EG', await makePlan({ MediaBox: [0, 0, 842, 40] }), pins]];

  const { tablet, file } = await exported(
    numbers.map((number) => listedDoor(number)),
    plans,
  );

  const [text] = await pageTexts(tablet, file);
  expect(numbers.filter((number) => !text.includes(number))).toEqual([]);
});
