import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readList } from './read-list';

const read = (content, choices = {}) =>
  readList(new Uint8Array(Buffer.from(content)), choices, { encoding: 'utf-8', remembered: [] });

const doorsOf = ({ outcomes }) =>
  outcomes.filter(({ kind }) => kind === 'door').map(({ number, nominal }) => ({ number, ...nominal }));

/** The problem, or each row's outcome in a word or two. */
async function outcomesOf(content, choices) {
  const { outcomes, problem } = await read(content, choices);
  if (problem) return problem.kind;
  const spell = ({ kind, number, nominal, reason }) =>
    kind === 'door' ? `${number} ${nominal.widthMm}x${nominal.heightMm}` : (reason ?? kind);
  return outcomes.map(spell).join(', ');
}

const FIXTURES = 'test/fixtures/lists';

describe.each(readdirSync(FIXTURES))('the list %s', (name) => {
  const [expectedFile, listFile] = readdirSync(`${FIXTURES}/${name}`).map((file) => `${FIXTURES}/${name}/${file}`);
  const { doors, encoding } = JSON.parse(readFileSync(expectedFile, 'utf8'));

  test('gives its doors', async () => {
    expect(doorsOf(await read(readFileSync(listFile), { encoding }))).toMatchObject(doors);
  });

  if (listFile.endsWith('.csv') && !encoding)
    test('gives the same doors when it is saved in other ways', async () => {
      const text = readFileSync(listFile, 'utf8').replace(/^\uFEFF|\r/g, '');
      const resaved = [
        text.replaceAll('\n', '\r'),
        text.replaceAll('\n', ' \r\n\r\n'),
        `Project:;Town hall\nProject:,Town hall\n${text}`,
        Buffer.from(`\uFEFF${text}`, 'utf16le'),
      ];
      for (const content of resaved) expect(doorsOf(await read(content))).toMatchObject(doors);
    });
});

test.each([
  ['a unit row', 'Nr;Breite;Höhe\n;[cm];[cm]\nT1;88,5;201'],
  ['units that the figures give', 'Nr|Breite|Höhe\nT1|88,5|2,01'],
  ['commas in its header and semicolons between', 'sep=;\nNr;Breite, mm;Höhe, mm\nT1;885;2010'],
  ['a title that names sizes', 'Türliste Haus B;;Alle Maße in mm\nTür;B;H\nT1;885;2010'],
  ['a title block', 'Projekt-Nr.;4711;Geschoss;EG\nBauteil;Haus B\nTür;B;H\nT1;885;2010'],
  ['groups above the header', ';Türblatt;;Rohbaumaß [m];\nTür-Nr;Breite;Höhe;Breite;Höhe\nT1;860;1985;0,885;2,01'],
  ['a group that ends unmarked', ';Türblatt;;;\nTür-Nr;Breite;Höhe;Breite;Höhe\nT1;860;1985;885;2010'],
  ['groups, labels and units', 'Tür;Türblatt;;Rohbaumaß DIN 18100;\n;B;H;B;H\n;mm;mm;cm;cm\nT1;860;1985;88,5;201'],
  ['a rule inside its header', 'Mark,Size,\n---,---,---\n,Width,Height\nT1,885,2010'],
  ['a width that is no door’s', 'Mark,Width,Leaf Width,Height\nT1,2",885,2010'],
  ['a header wrapped over two rows', 'Door,Room,Rough,Rough\nNo.,Name,Width,Height\nT1,Hall,885,2010'],
  ['a header in two languages', 'Türnummer;Breite;Höhe\nDoor no.;Width;Height\nT1;885;2010'],
  ['the number under a group', 'Identity,,Dimensions,\nMark,Level,Width,Height\nT1,L1,885,2010'],
  ['the number under an unknown group', 'Lage;;Abmessungen;\nNr.;Raum;B;H\nT1;Flur;885;2010'],
  ['empty rough sizes', 'Mark,Rough Width,Rough Height,Width,Height\nT1,0,,885,2010'],
  ['the height first', 'Door Ref,Size H x W\nT1,2010 x 885'],
  ['a British size', 'Door Ref,Size\nT1,2010 x 885 x 44'],
  ['the decimals of an IFC export', 'GlobalId,Tag,OverallHeight,OverallWidth\n2x$4,T1,2.0099999999999998,8.85E-01'],
  ['a number that is kept as text for Excel', 'Mark,Width,Height\n"=""T1""",885.,"2,010.00"'],
  ['spaces after its separators', 'Mark, Room, Width, Height\nT1, "Hall, north", 885, 2010'],
  ['one header over two columns', 'Tür;Rohbaumaß B/H;;Breite;Höhe\nT1;885;2010;860;1985'],
  ['an x in a column of its own', 'Door Ref,Size,,\nT1,2010,x,885'],
  ['such a column named by the export', 'Tür;Rohbaumaß;Höhe (mm)\nT1;885;2010'],
  ['a size code before width and height', 'Mark,Opening Size,Width,Height\nT1,3070,885,2010'],
  ['letters at its figures', 'Mark,Size\nT1,2010(H) x 885(W)'],
  ['the throat as a third figure', 'Tür;Rohbaumaß B x H x MW\nT1;885 x 2010 x 115'],
  ['short words for the opening', 'Tür;Breite;Höhe;Rohbreite;Rohb. H\nT1;860;1985;885;2010'],
  ['initials for the opening', 'Tür;LB;LH;RBB;RBH\nT1;820;1970;885;2010'],
  ['British short words', 'Fire Door No,Width,Height,Struct Opng W,Struct Opng H\nT1,826,1981,885,2010'],
  ['American short words', 'ID Label,WD,HGT\nT1,885,2010'],
  ['windows and doors in its words', 'Full Element ID,W/D Width,Door/Window Height\nT1,885,2010'],
  ['a height that names its ends', 'Tür;Rohbaubreite;Rohbauhöhe bis UK Sturz;LB;LH\nT1;885;2010;820;1970'],
  ['a height that names what it includes', 'Tür;Rohbaubreite;Rohbauhöhe inkl. Bodenaufbau\nT1;885;2010'],
  ['the number as a name', 'Bezeichnung;B;H\nT1;885;2010'],
  ['a description as a name', 'Pos.;Bezeichnung;B;H\nT1;Stahltür T30;885;2010'],
  ['a GUID as its tag', 'Name,Tag,Width,Height\nT1,0A1B2C3D-0000-4000-8000-0123456789AB,885,2010'],
  ['an element id as its tag', 'Name,Tag,Width,Height\nT1,348211,885,2010'],
  ['an empty column for numbers', 'Door Number,Mark,Width,Height\n,T1,885,2010'],
  ['a door in each column', 'Türliste\nID\tT1\nAnzahl\t1\nB x H Größe\t0,885×2,010'],
])('a list with %s is read', async (_, content) => {
  expect(await outcomesOf(content)).toBe('T1 885x2010');
});

test('a column that counts the rows, or repeats a type, is not the door number', async () => {
  expect((await read('No.,Door,W,H\n1,HM\n2,HM\n3,WD\n4,WD')).mapping).toMatchObject({ number: 0, type: 1 });
  expect((await read('Pos.;Türbezeichnung;B;H\n1;T1\n2;T2')).mapping).toMatchObject({ number: 1 });
  expect((await read('Nr;Name;B;H\n1;WC 1\n2;WC 2')).mapping).toMatchObject({ number: 0 });
  expect(await outcomesOf('#,Number,W,H\n1,101,885,2010\n2,102,760,2010')).toBe('101 885x2010, 102 760x2010');
});

test.each([
  ['Ref,Leaf Width 1,Leaf Width 2,Leaf Height\n1,926,426,2040\n2,926,0,2040', 'oneLeaf, 2 926x2040'],
  ['Ref,Master Width,Slave Width,Door Height\n1,926,426,2040\n2,926,,2040', 'oneLeaf, 2 926x2040'],
  ['Ref,Leaf Width 1,Leaf Width 2,S/O Width,S/O Height\n1,926,426,1430,2090', '1 1430x2090'],
  ['Nr;Gangflügel B;Standflügel B;Türblatt B;Türblatt H\n1;985;500;1485;1985', '1 1485x1985'],
  ['Ref,W,H\n1,926 + 426,2040\n2,2 x 826,2040\n3,885 +10,2010', '1 1352x2040, 2 1652x2040, unreadableSize'],
  [`Mark,W,H\n1,3'-0" PR,7'-0"\n2,2 @ 3'-0",7'-0"`, '1 1829x2134, 2 1829x2134'],
  ['Ref,Size\n1,1981 x 1524\n2,1981 x 762\n3,2510 x 2135', 'unclearOrder, 2 762x1981, 3 2510x2135'],
  ['Mark,No. of Leaves,Leaf Width,Leaf Height\n1,2,926,2040\n2,2,1735,1985', 'oneLeaf, 2 1735x1985'],
  ['Ref,Size H x W\n1,1981 x 1524', '1 1524x1981'],
])('a double door gets its whole width or a reason (%#)', async (content, outcomes) => {
  expect(await outcomesOf(content)).toBe(outcomes);
});

test('a tag of digits is the door number where no name gives one', async () => {
  expect(await outcomesOf('Name,Tag,Width,Height\nWC 1,101,885,2010')).toBe('101 885x2010');
});

test('millimetres among centimetres are not taken tenfold', async () => {
  for (const content of [
    'Nr;B [cm];H [cm]\n1;88,5;201\n2;885;201\n3;500 cm;225',
    'Nr;Größe [cm]\n1;88,5/201\n2;885/201\n3;500 cm x 225 cm',
  ])
    expect(await outcomesOf(content)).toBe('1 885x2010, otherUnit, 3 5000x2250');
  const { doubts } = await read('Nr;B;H;Wanddicke [cm];Bodenaufbau [cm]\n1;885;2010;24;8\n2;885;2010;115;80');
  expect(doubts.map(({ cell }) => cell)).toEqual(['115', '80']);
});

test('a row that numbers the columns is no door', async () => {
  expect(await outcomesOf('Nr;Raum;B;H\n1;2;3;4\nT1;Flur;0,885;2,01')).toBe('heading, T1 885x2010');
});

test('a door without a size does not pass for the header of another table', async () => {
  expect(await outcomesOf('Mark,Type,Frame,W,H\nD1,A,F,885,2010\nD2,B,H\nD3,A,F,760,2010')).toBe(
    'D1 885x2010, noWidth, D3 760x2010',
  );
});

test('every row is accounted for', async () => {
  const rows = {
    Erdgeschoss: 'heading',
    'T1;885;2010': 'T1 885x2010',
    ';885;2010': 'noNumber',
    T2: 'noWidth',
    'T3;885;-': 'noHeight',
    'T4;ca. 900;2010': 'unreadableSize',
    'T5;885;10001': 'outOfRange',
    'T6;88,5;2010': 'otherUnit',
    't1 ;760;2010': 'duplicate',
    'Summe;3540;8040': 'total',
    'Nr;Höhe;Breite': 'otherTable',
    'F1;1260;1010': 'otherTable',
    'NR;BREITE;HÖHE': 'repeatedHeader',
    'T7;10000;2010': 'T7 10000x2010',
  };
  const content = ['Nr;Breite;Höhe', ...Object.keys(rows)].join('\n');
  expect(await outcomesOf(content)).toBe(Object.values(rows).join(', '));
  expect(doorsOf(await read(content))[0].floor).toBe('Erdgeschoss');
});

test('wall, build-up and handing are read, and a cell that is not is pointed out', async () => {
  const reading = await read(
    'Nr;B;H;Wanddicke;Bodenaufbau;Anschlag\n1;885;2010;12,5;0;DIN L\n2;885;2010;Bestand;80;LH',
  );
  expect(doorsOf(reading)).toMatchObject([
    { wallMm: 125, buildUpMm: 0, handing: 'left' },
    { wallMm: null, buildUpMm: 80, handing: null },
  ]);
  expect(reading.doubts).toEqual([
    { about: 'wallMm', count: 1, row: 3, cell: 'Bestand' },
    { about: 'handing', count: 1, row: 3, cell: 'LH' },
  ]);
});

test.each([
  ['unit', 'Mark,Width,Height\n1,72,84', { units: { widthMm: 'in' } }, '1 1829x2134'],
  ['unit', 'Mark,Size\n1,36 x 84', { units: { widthMm: 'in' } }, '1 914x2134'],
  ['unit', 'Mark,Width,Height\n1,3,7', { units: { heightMm: 'ft' } }, '1 914x2134'],
  ['unit', 'Nr;B [mm];H [mm]\n1;0,885;2,01', { units: { widthMm: 'm', heightMm: 'm' } }, '1 885x2010'],
  [
    'noNumberColumn',
    'Type Mark,Width,Height\nA,885,2010',
    { mapping: { number: 0, widthMm: 1, heightMm: 2 } },
    'A 885x2010',
  ],
  ['noNumberColumn', 'T1;885;2010', { mapping: { number: 0, widthMm: 1, heightMm: 2 } }, 'T1 885x2010'],
  [
    'noNumberColumn',
    'Lijst\nMerk;Maat\nD1;930x2315',
    { mapping: { number: 0, widthMm: 1, heightMm: 1 } },
    'D1 930x2315',
  ],
  ['encoding', Buffer.from('Tür;B;H\nÜ1;885;2010', 'latin1'), { encoding: 'windows-1252' }, 'Ü1 885x2010'],
  ['encoding', Buffer.from('Nr;B;H\n1;885;2010', 'utf16le'), { encoding: 'utf-16le' }, '1 885x2010'],
])('the preview asks instead of guessing: %s (%#)', async (problem, content, choices, outcomes) => {
  expect(await outcomesOf(content)).toBe(problem);
  expect(await outcomesOf(content, choices)).toBe(outcomes);
});

test('a byte-order mark wins over the chosen encoding', async () => {
  expect(await outcomesOf('\uFEFFTür;B;H\nÜ1;885;2010', { encoding: 'windows-1252' })).toBe('Ü1 885x2010');
});

test.each([
  ['empty', ' \n;;\n'],
  ['noDoors', 'Nr;B;H'],
  ['noNumberColumn', 'Nr;B;H\n;885;2010'],
  ['noNumberColumn', 'Fluchtweg-Tür Nr;B;H\nkeine;885;2010'],
  ['noSizeColumn', 'Mark,Level\n1,L1'],
  ['openQuote', 'Nr;B;H;Notiz\n1;885;2010;"\n2;885;2010;\n3;885;2010;'],
])('a list cannot be imported: %s', async (problem, content) => {
  expect(await outcomesOf(content)).toBe(problem);
});

test('a workbook opens at its first door list, names the others, and fills merged cells', async () => {
  const header = ['Geschoss', 'Tür', 'B', 'H'];
  const content = await writeXlsx({
    sheets: [
      { name: 'Alt', hidden: true, rows: [header, ['KG', 'T0', 885, 2010]] },
      { name: 'EG', merges: ['A2:A3'], rows: [header, ['EG', 'T1', 885, 2010], [null, 'T2', 760, 2010]] },
    ],
  });
  const reading = await read(content);
  expect(reading.source).toMatchObject({ sheet: 'EG', otherLists: ['Alt'] });
  expect(doorsOf(reading).map(({ floor }) => floor)).toEqual(['EG', 'EG']);
  expect(await outcomesOf(content, { sheet: 'Alt' })).toBe('T0 885x2010');
});

test.each([
  ['listTooLong', () => `Nr;B;H\n${'1;885;2010\n'.repeat(50_001)}`],
  ['listTooLarge', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['listTooLarge', () => zipSync({ 'xl/sheet.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 })],
  ['listDamaged', () => readFileSync(`${FIXTURES}/workbook/list.xlsx`).subarray(0, 3000)],
  ['listDamaged', () => zipSync({ 'letter.txt': new Uint8Array(5) })],
])('a file is refused: %s (%#)', async (code, content) => {
  await expect(read(content())).rejects.toMatchObject({ code });
});
