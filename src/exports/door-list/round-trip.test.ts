import fc from 'fast-check';
import { writeCsv } from 'hucre/csv';
import { expect, test } from 'vitest';
import { listOrder } from '../../../test/support/lists';
import { measured, newTablet } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { nominalOf } from '../../domain/doors/door';
import { addDoor, editNominal } from '../../domain/doors/edit-nominal';
import { normaliseNumber } from '../../domain/doors/number';
import { put } from '../../domain/merge/edit';
import { activeDoors, doorByNumber } from '../../domain/order/doors';
import { formatFeetAndInches as feet } from '../../domain/sizes/format';
import { unwatched } from '../../domain/task';
import { wordingFor } from '../../i18n/wording';
import { guarded } from '../../lists/formula-guard';
import { exportDoorList } from './export-door-list';

const comma = (value) => String(value).replace('.', ',');

/** How makers write a size: the header's cells, and a door's. */
const NOTATIONS = [
  [['Width', 'Height'], (w, h) => [w, h]],
  [['Höhe', 'Breite'], (w, h) => [comma(h / 1000), comma(w / 10)]],
  [['Rohbaubreite [m]', 'Rohbauhöhe [m]'], (w, h) => [(w / 1000).toFixed(3), (h / 1000).toFixed(3)]],
  [['B (mm)', 'H (mm)'], (w, h) => [w.toLocaleString('de'), h.toLocaleString('de')]],
  [['Rough Width', 'Rough Height'], (w, h) => [feet(w), feet(h)]],
  [['Width (in)', 'Height (in)'], (w, h) => [Math.round(w / 25.4), Math.round(h / 25.4)]],
  [['Baurichtmaß'], (w, h) => [`${comma(w / 10)}/${comma(h / 1000)}`]],
  [['Size H x W'], (w, h) => [`${h} x ${w} mm`]],
  [['Size'], (w, h) => [`${feet(w)} x ${feet(h)}`]],
];

const words = fc
  .string({ unit: fc.constantFrom(...`aÜŁ01 .,;|"'=+-@/?<>`), maxLength: 6 })
  .map((text) => text.replace(/ +/g, ' ').trim());
const doorNumber = fc.oneof(
  fc.constantFrom('1.1', '1.10', '007', '7', '-1.01', '1E2', '1-2', '=A1'),
  words.map((text) => `${text}1`),
);
const values = {
  type: words,
  room: words,
  floor: words,
  widthMm: fc.integer({ min: 500, max: 3000 }),
  heightMm: fc.integer({ min: 1600, max: 3500 }),
  wallMm: fc.option(fc.integer({ min: 1, max: 900 })),
  buildUpMm: fc.option(fc.integer({ min: 0, max: 500 })),
  handing: fc.constantFrom('left', 'right', null),
};
const door = fc.record({
  number: doorNumber,
  listed: fc.record(values),
  edited: fc.record(values, { requiredKeys: [] }),
  note: words,
});

test('importing an export gives the same doors', { timeout: 60_000 }, async () => {
  const tablet = await newTablet();
  const doorsOf = (state) => activeDoors(state).map((one) => ({ number: one.number, ...nominalOf(one) }));
  const orders = fc.record({
    doors: fc.uniqueArray(door, { minLength: 1, maxLength: 5, selector: ({ number }) => normaliseNumber(number) }),
    found: fc.record(values),
    notation: fc.constantFrom(...NOTATIONS),
    delimiter: fc.constantFrom(';', ',', '\t', '|'),
    format: fc.constantFrom('csv', 'xlsx'),
    language: fc.constantFrom('en', 'de'),
  });

  await fc.assert(
    fc.asyncProperty(orders, async ({ doors, found, notation: [headers, spell], delimiter, format, language }) => {
      const rows = doors.map(({ number, listed }) => [
        guarded(number),
        listed.type,
        ...spell(listed.widthMm, listed.heightMm),
      ]);
      const { orderId, take } = await listOrder(tablet);
      await take(writeCsv([['Mark', 'Type', ...headers], ...rows], { delimiter }));
      const state = await editOrder(tablet.store, orderId, (before) => [
        ...addDoor('found', 'Found', { ...found }),
        ...doors.flatMap(({ number, edited, note }) => [
          ...editNominal(doorByNumber(before, number), edited),
          put('door', doorByNumber(before, number).id, { 'width.1': measured(777), reported: true, reportText: note }),
        ]),
      ]);

      const file = await exportDoorList(tablet, state, format, wordingFor(language, 'mm'), unwatched);
      expect(doorsOf(await (await listOrder(tablet)).take(file))).toEqual(doorsOf(state));
    }),
    { seed: 1, numRuns: 60 },
  );
});
