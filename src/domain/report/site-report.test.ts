import { expect, test } from 'vitest';
import { listedDoor, sized } from '../../../test/support/surveys';
import { measured } from '../../../test/support/tablet';
import { listedDoorId } from '../doors/number';
import { put } from '../merge/edit';
import { withProjections } from '../order/state';
import { siteReportParts } from './site-report';

const ALL = { floors: null, includeGeneral: true };
const photo = { file: `${'a'.repeat(64)}.jpg`, widthPx: 4, heightPx: 3 };

const photos = (number, count, inReport = true) =>
  Array.from({ length: count }, (_, createdAt) =>
    put('attachment', `${number} ${inReport} ${createdAt}`, {
      doorId: number && listedDoorId(number),
      createdAt,
      inReport,
      photo,
    }),
  );

function stateWith(...edits) {
  const order = put('order', 'order', { thresholds: { warnMm: 10, errorMm: 20 }, sizeBasis: { kind: 'asListed' } });
  const project = (edit) => ({ ...edit, entity: { id: edit.entityId, ...edit.values }, conflicts: [] });
  return withProjections(null, [order, ...edits.flat()].map(project), 1);
}

const photosIn = (entries) => entries.flatMap(({ attachments }) => attachments);
const numbersOf = (mentions) => mentions.map(({ door }) => door.number);
const sectionsOf = ({ entries }) => entries.map(({ surveyed }) => surveyed?.door.number ?? 'general');

test('open issues come first, gravest first, and what is settled is listed apart', () => {
  const state = stateWith(
    listedDoor('1', { ...sized(900), reported: true }),
    listedDoor('2', { 'width.1': measured(900) }),
    listedDoor('3', { obstacle: 'notBuilt' }),
    listedDoor('4', sized(885)),
    listedDoor('5', sized(860)),
    listedDoor('6', { reported: true, reportIssue: true }),
    listedDoor('7', { ...sized(885), accepted: { reason: 'Trim', deviationsMm: [-15, 0, null] } }),
    listedDoor('8', { 'edited.handing': 'left' }),
    listedDoor('9', { 'edited.buildUpMm': 80, reported: false, reportIssue: true }),
  );
  const [part] = siteReportParts(state, ALL);
  expect(numbersOf(part.open)).toEqual(['6', '5', '4', '3', '2']);
  expect(numbersOf(part.settled)).toEqual(['7', '8']);
  expect(sectionsOf(part)).toEqual(['6', '1']);
  expect(part.total).toEqual({ doors: 9, measured: 4, ok: 2, warning: 2, error: 1, unmeasured: 4 });
});

test('a door’s photo needs only its own mark; a general one needs the toggle too; floors choose the doors', () => {
  const state = stateWith(
    ['EG', 'eg ', 'OG'].map((floor, index) => listedDoor(`${index + 1}`, { nominal: { floor } })),
    ...[photos('1', 1), photos('2', 1, false), photos('3', 1), photos(null, 2), photos(null, 4, false)],
  );
  const [whole] = siteReportParts(state, ALL);
  const [ground] = siteReportParts(state, { floors: ['eg'], includeGeneral: false });
  expect([sectionsOf(whole), photosIn(whole.entries).length]).toEqual([['1', '3', 'general'], 4]);
  expect([sectionsOf(ground), ground.total.doors]).toEqual([['1'], 2]);
});

test('past 1,000 photos the report comes in parts, which split a door only if it alone has more', () => {
  const state = stateWith(
    ['1', '2', '3'].map((number) => listedDoor(number, { ...sized(860), nominal: { floor: number } })),
    ...[photos('1', 999), photos('2', 1), photos('3', 1001), photos(null, 2)],
  );
  const parts = siteReportParts(state, ALL);
  expect(parts.map(sectionsOf)).toEqual([['1', '2'], ['3'], ['3', 'general']]);
  expect(parts.map(({ entries }) => photosIn(entries).length)).toEqual([1000, 1000, 3]);
  expect(parts.map(({ open }) => open.map(({ part }) => part))).toEqual([[1, 1, 2], [], []]);
  expect(siteReportParts(state, { floors: ['1', '2'], includeGeneral: false })).toHaveLength(1);
});
