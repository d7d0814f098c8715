import { degrees, PDFDocument, rgb } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { embeddedColours, embeddedImages, pageTexts, renderedPage, squeezed } from '../../../test/support/pdfs';
import { listedDoor, pinnedPlan, sized } from '../../../test/support/surveys';
import { measured, newOrder, newTablet } from '../../../test/support/tablet';
import { addFile } from '../../data/order-files';
import { editOrder } from '../../data/write-order';
import { listedDoorId } from '../../domain/doors/number';
import { put } from '../../domain/merge/edit';
import { unwatched } from '../../domain/task';
import { wordingFor } from '../../i18n/wording';
import { INKS } from '../pdf/styles';
import { exportSiteReport } from './export-site-report';

const [GREEN, YELLOW, CYAN, MAGENTA] = ['#00FF00', '#FFFF00', '#00FFFF', '#FF00FF'];

async function newSurvey() {
  const tablet = await newTablet();
  const orderId = (await newOrder(tablet)).order.id;
  let createdAt = 0;
  const attach = (number, fields) =>
    put('attachment', tablet.newId(), {
      doorId: number && listedDoorId(number),
      createdAt: createdAt++,
      inReport: true,
      ...fields,
    });
  async function photo(number, motif, fields) {
    const picture =
      typeof motif === 'string'
        ? sharp({ create: { width: 800, height: 600, channels: 3, background: motif } })
        : motif;
    const { name } = await addFile(tablet, orderId, await picture.jpeg().toBuffer(), 'jpg');
    return attach(number, { photo: { file: name, widthPx: 800, heightPx: 600 }, ...fields });
  }
  async function exported(edits, { language = 'en', task = unwatched, includeGeneral = true } = {}) {
    const state = await editOrder(tablet.store, orderId, () => edits);
    const result = await exportSiteReport(
      tablet,
      state,
      { floors: null, includeGeneral },
      wordingFor(language, 'mm'),
      task,
    );
    const [file] = result.files;
    return { ...result, file, bytes: await tablet.files.read(file), pages: await pageTexts(tablet, file) };
  }
  return { tablet, orderId, note: (number, text, fields) => attach(number, { text, ...fields }), photo, exported };
}

function expectInOrder(text, phrases) {
  const found = phrases.map(squeezed).map((phrase) => phrase.replace(/[^\p{L}\p{N}]/gu, '[$&]'));
  expect(text).toMatch(new RegExp(found.join('.*'), 'u'));
}

function boundsOf(places) {
  const [xs, ys] = [places.map(({ x }) => x), places.map(({ y }) => y)].map((values) =>
    Float32Array.from(values).sort(),
  );
  return {
    x: (xs[0] + xs.at(-1)) / 2,
    y: (ys[0] + ys.at(-1)) / 2,
    width: xs.at(-1) - xs[0],
    height: ys.at(-1) - ys[0],
  };
}

test('the report runs from summary to signatures, with each door’s values, its ringed place and its marked photo', async () => {
  const { tablet, orderId, note, photo, exported } = await newSurvey();
  const plan = await PDFDocument.create();
  const sheet = plan.addPage([2000, 1000]);
  sheet.setRotation(degrees(90));
  sheet.drawCircle({ x: 500, y: 100, size: 10, color: rgb(1, 0, 1) });
  const reference = { datum: 'rawFloor', readingMm: 2180, offsetMm: -80 };
  const marks = [
    {
      tool: 'pen',
      points: [
        [0.1, 0.25],
        [0.4, 0.25],
      ],
    },
  ];

  const { file, pages } = await exported([
    listedDoor('T-1', {
      ...sized(995),
      'edited.widthMm': 1010,
      reported: true,
      accepted: { reason: 'Wider trim', deviationsMm: [-15, 0, null] },
      'height.1': measured(2100, { reference }),
    }),
    listedDoor('T-2', { ...sized(860), reported: true, reportText: 'Lintel sags' }),
    listedDoor('T-3', { obstacle: 'notAccessible' }),
    { ...listedDoor('T-2'), entityId: 'added elsewhere' },
    ...(await pinnedPlan(tablet, orderId, 'EG', await plan.save(), { 'T-2': { x: 0.1, y: 0.25, ask: true } })),
    await photo('T-2', GREEN, { text: 'Hinge side', marks }),
    note(null, 'Enter by gate 2'),
  ]);

  expectInOrder(pages.join(''), [
    ...[
      'Site report',
      'Town hall',
      'Summary',
      '2 of 4',
      'Open issues',
      'T-2',
      '860 × 2100 mm',
      '40 mm too narrow',
      'T-3',
      'Not accessible',
    ],
    ...['Reported doors', 'T-2 Error, Conflict', 'not confirmed', 'Width 900 mm 860 mm', 'Lintel sags', 'Hinge side'],
    ...['T-1 Warning, accepted', '900 mm → 1010 mm', '2180 − 80 = 2100', 'Reason: Wider trim'],
    ...['Enter by gate 2', 'Changes and accepted deviations', 'Plan versions', 'EG Rev C A-101.pdf', 'Signatures'],
  ]);
  pages.forEach((text, index) => expect(text).toContain(squeezed(`PAGE ${index + 1} of ${pages.length}`)));

  const pageWith = (words) =>
    renderedPage(tablet, file, pages.findIndex((text) => text.includes(squeezed(words))) + 1, 2);
  const withCrop = await pageWith('not confirmed');
  const door = boundsOf(withCrop.find(MAGENTA));
  const ring = boundsOf(withCrop.find(INKS.blue).filter(({ x }) => x > 390));
  expect(Math.hypot(ring.x - door.x, ring.y - door.y)).toBeLessThan(1.5);
  const withPhoto = await pageWith('Hinge side');
  const [picture, mark] = [boundsOf(withPhoto.find(GREEN)), boundsOf(withPhoto.find('#E5251F'))];
  expect(picture.width / picture.height).toBeCloseTo(4 / 3, 1);
  expect([(mark.x - picture.x) / picture.width, (mark.y - picture.y) / picture.height]).toEqual([
    expect.closeTo(-0.25),
    expect.closeTo(-0.25),
  ]);
});

test('what is left out of the report is nowhere in its file', async () => {
  const { note, photo, exported } = await newSurvey();
  const { bytes, pages } = await exported(
    [
      listedDoor('T-1', { ...sized(860), reported: false, reportText: 'Secret draft' }),
      ...[await photo('T-1', GREEN), await photo('T-1', YELLOW, { inReport: false }), await photo(null, CYAN)],
      ...[note('T-1', 'Secret note', { inReport: false }), note(null, 'Secret gate code')],
    ],
    { includeGeneral: false },
  );
  expect(await embeddedColours(bytes, [GREEN, YELLOW, CYAN])).toEqual([GREEN]);
  expect(pages.join('')).not.toContain('Secret');
});

test('any text leaves ink, as itself or as a replacement mark', async () => {
  const { tablet, note, exported } = await newSurvey();
  const printed = {
    Ł: 'Ł',
    '⁵': '⁵',
    '−': '−',
    Ω: 'Ω',
    Ж: 'Ж',
    'e\u0301': 'é',
    门: '\uFFFD',
    '👍🏽': '\uFFFD',
    '\0': '\uFFFD',
  };
  const lines = Object.keys(printed).map((character) => character.repeat(9));

  const { file } = await exported([note(null, lines.join('\n\n'))], { language: 'de' });

  const { phrases } = await tablet.planText.readPage(file.uri, 1);
  const set = phrases.filter(({ text }) => /^(.)\1{8}$/u.test(text));
  const ink = (await renderedPage(tablet, file, 1, 3)).find(INKS.ink);
  expect(set.map(({ text }) => text[0])).toEqual(Object.values(printed));
  expect(set.filter((line) => !ink.some(({ x, y }) => Math.abs(x - line.x) < 9 && Math.abs(y - line.y) < 6))).toEqual(
    [],
  );
});

test('long text flows over pages, loses no word and stays inside the margins', async () => {
  const { tablet, note, photo, exported } = await newSurvey();
  const counting = (letter, count, gap) => Array.from({ length: count }, (_, index) => `${letter}${index};`).join(gap);
  const texts = {
    w: counting('w', 1500, ' '),
    u: counting('u', 300, ''),
    c: counting('c', 90, '\n'),
    r: counting('r', 400, ' '),
  };

  const { file, pages } = await exported([
    listedDoor('T-1', { nominal: { room: texts.r } }),
    ...[note('T-1', texts.w), note('T-1', texts.u), await photo('T-1', GREEN, { text: texts.c })],
  ]);

  for (const letter of 'wcr')
    expect(
      pages
        .join('')
        .match(new RegExp(`${letter}\\d+;`, 'g'))
        .join(''),
    ).toBe(squeezed(texts[letter]));
  expect(pages.join('')).toContain('u298;u299;');
  expect(pages.filter((text) => text.startsWith('T-1,continued')).length).toBeGreaterThan(3);
  for (const index of pages.keys()) {
    const { phrases } = await tablet.planText.readPage(file.uri, index + 1);
    expect(
      phrases.filter(({ text, x, y, lengthPt }) => x + lengthPt / 2 > 565 || (text.includes(';') && y > 772)),
    ).toEqual([]);
  }
});

test('a photo of pure grain stays within its share of the file, and a lost one leaves a marked gap', async () => {
  const { tablet, orderId, photo, exported } = await newSurvey();
  const grain = await photo(null, sharp(randomBytes(800 * 600 * 3), { raw: { width: 800, height: 600, channels: 3 } }));
  const lost = await photo(null, GREEN);
  await tablet.files.remove(orderId, lost.values.photo.file);

  const { bytes, pages, missingPictures } = await exported([grain, lost]);

  expect((await embeddedImages(bytes)).map(({ length }) => length < 72_000)).toEqual([true]);
  expect([missingPictures, pages.join('').includes('Picturemissing')]).toEqual([1, true]);
});

test('cancelling stops the work and leaves no report behind', async () => {
  const { tablet, orderId, photo, exported } = await newSurvey();
  const photos = await Promise.all(Array.from({ length: 12 }, (_, index) => photo(null, `rgb(${index * 20},0,0)`)));
  const controller = new AbortController();
  const task = { signal: controller.signal, report: () => controller.abort() };

  await expect(exported(photos, { task })).rejects.toMatchObject({ code: 'cancelled' });

  expect(await tablet.files.list('outbox')).toEqual([]);
  expect((await tablet.files.list(orderId)).length).toBeLessThan(24);
  expect(await embeddedImages((await exported([])).bytes)).toHaveLength(12);
});
