import { parseCsvObjects } from 'hucre/csv';
import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { listOrder } from '../../../test/support/lists';
import { measured, newOrder, newTablet, NOMINAL } from '../../../test/support/tablet';
import { editOrder } from '../../data/write-order';
import { addDoor, editNominal } from '../../domain/doors/edit-nominal';
import { put } from '../../domain/merge/edit';
import { doorByNumber } from '../../domain/order/doors';
import { unwatched } from '../../domain/task';
import { wordingFor } from '../../i18n/wording';
import { exportDoorList } from './export-door-list';

const HEADER = 'Pos.;Tür-Nr.;Rohbaubreite [m];Rohbauhöhe [m];DIN;Brandschutz';
const ROWS = ['1;1.10;0,885;2,10;li;T30', '2;007;1,01;2,135;re;=1+1', '3;-1.01;0,76;2,01;;-', '4;0.5;0,76;2,01;;'];

async function surveyed() {
  const tablet = await newTablet();
  const { orderId, take } = await listOrder(tablet);
  await take([HEADER, ...ROWS].join('\n'));
  await editOrder(tablet.store, orderId, (state) => [
    ...editNominal(doorByNumber(state, '1.10'), { widthMm: 900, handing: 'right', wallMm: 125 }),
    put('door', 'list:1.10', {
      'width.1': measured(890, { source: 'laser' }),
      'width.3': measured(885, { source: 'laser' }),
      'height.1': measured(2100, { reference: { datum: 'rawFloor', readingMm: 2180, offsetMm: -80 } }),
      accepted: { reason: 'Plaster comes off', deviationsMm: [-15, 0, null] },
    }),
    put('attachment', 'note', { doorId: 'list:1.10', createdAt: 1, inReport: true, text: '=cmd();\n"two"' }),
    put('door', 'list:007', { 'width.1': measured(1040) }),
    put('door', 'list:-1.01', { obstacle: 'notAccessible' }),
    put('door', 'list:0.5', { 'width.1': measured(760) }),
    ...addDoor('a', 'X1', NOMINAL),
    ...addDoor('b', 'X1', NOMINAL),
  ]);
  return { tablet, take, state: await take([HEADER, ...ROWS.slice(0, 3)].join('\n'), { mode: 'replace' }) };
}

async function exported(tablet, state, format) {
  const file = await exportDoorList(tablet, state, format, wordingFor('en', 'feetInches'), unwatched);
  return Buffer.from(await tablet.files.read(file));
}

test('the CSV gives the maker’s columns back, with changes in their unit, followed by the results', async () => {
  const { tablet, state } = await surveyed();
  const text = String(await exported(tablet, state, 'csv'));
  expect(text.startsWith(`\uFEFF${HEADER};Wall thickness (mm);Measured width (mm);`)).toBe(true);
  expect(text).toContain('\r\n1;1.10;0,90;2,10;re;T30;125;885;2100;');
  expect(parseCsvObjects(text, { delimiter: ';' }).data).toMatchObject([
    {
      'Width points (mm)': 'top 890 | bottom 885',
      'Width deviation (mm)': '-15',
      'Survey status': 'Warning, accepted',
      Source: 'Width: laser | Height: manual',
      'Height datum': 'Raw floor: 2180 − 80 = 2100',
      Changes: 'Width: 885 mm → 900 mm | Wall thickness: – → 125 mm | Handing: DIN left → DIN right',
      Decision: 'Deviation accepted: Plaster comes off',
      'Site notes': `'=cmd();\n"two"`,
    },
    { 'Tür-Nr.': '007', Brandschutz: "'=1+1", 'Survey status': 'Error, incomplete' },
    { 'Tür-Nr.': '-1.01', Brandschutz: '-', 'Survey status': 'Unmeasured | Not accessible' },
    { 'Tür-Nr.': 'X1', 'Rohbaubreite [m]': '0,90', 'Added or removed': 'Added on site' },
    { 'Tür-Nr.': 'X1', 'Survey status': 'Conflict | Unmeasured' },
    { 'Tür-Nr.': '0.5', 'Measured width (mm)': '760', 'Added or removed': 'No longer in the list' },
  ]);
});

test('the workbook keeps door numbers as text and deviations as numbers, with colour and without formulas', async () => {
  const { tablet, state } = await surveyed();
  const [{ rows, cells }] = (await readXlsx(await exported(tablet, state, 'xlsx'), { readStyles: true })).sheets;
  expect(rows[1].slice(0, 8)).toEqual([1, '1.10', 0.9, 2.1, 're', 'T30', 125, 885]);
  expect(rows[2].slice(0, 6)).toEqual([2, '007', 1.01, 2.135, 're', '=1+1']);
  const deviation = rows[0].indexOf('Width deviation (mm)');
  expect([rows[1][deviation], rows[2][deviation]]).toEqual([-15, 30]);
  expect([...cells.values()].filter(({ formula }) => formula)).toEqual([]);

  const colours = ['1,3', '1,2', `1,${deviation}`, `2,${deviation}`].map(
    (at) => cells.get(at)?.style?.fill?.fgColor?.rgb,
  );
  expect(new Set(colours).size).toBe(4);
});

test('an export that is merged back brings no old results and no removed door into the next', async () => {
  const { tablet, state, take } = await surveyed();
  const first = String(await exported(tablet, state, 'csv'));
  const second = String(await exported(tablet, await take(first), 'csv'));
  expect(second.split('\r\n')[0]).toBe(first.split('\r\n')[0]);
  expect(second).toContain('No longer in the list');
});

test('after a merge with other columns every cell is kept, and no column shows an old size', async () => {
  const tablet = await newTablet();
  const { take } = await listOrder(tablet);
  await take('Tür;B [cm];H [cm];Farbe\nT1;88,5;201;rot\nT2;76;201;blau');
  const state = await take('Tür;Breite;Höhe;Schloss\nT1;1010;2010;PZ');
  const lines = String(await exported(tablet, state, 'csv'))
    .trim()
    .split('\r\n');
  expect(lines.map((line) => line.split(';').slice(0, 7).join(';'))).toEqual([
    'Tür;B [cm];H [cm];Farbe;Breite;Höhe;Schloss',
    'T1;101;201;rot;1010;2010;PZ',
    'T2;76;201;blau;760;2010;',
  ]);
});

test('an order without a list is exported under the app’s own headers', async () => {
  const tablet = await newTablet();
  const text = String(await exported(tablet, await newOrder(tablet, { T1: {} }), 'csv'));
  expect(text).toMatch(/^\uFEFFDoor number,Width \(mm\),Height \(mm\),Measured.*\r\nT1,900,2100,/);
});
