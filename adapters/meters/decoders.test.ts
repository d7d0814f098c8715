import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import FRAMES from '../../test/fixtures/meters/frames.json';
import { bytesOf } from '../../test/support/bluetooth/peripheral';
import { LEICA_DISTANCE, LEICA_UNIT } from './leica';
import { PROTOCOLS } from './table';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Sends hex, `[hex, characteristic]` or a pause in ms over one connection. */
function heardFrom(characteristic, ...messages) {
  const heard = [];
  const { decoder } = PROTOCOLS.find(({ characteristics }) => characteristics.includes(characteristic));
  const decode = decoder((one) => heard.push(one));
  for (const [message, from = characteristic] of messages.map((one) => [one].flat()))
    if (typeof message === 'number') vi.advanceTimersByTime(message);
    else decode(bytesOf(message), from);
  vi.runAllTimers();
  return heard;
}

const lengthsFrom = (...args) => heardFrom(...args).flatMap(({ distanceMm }) => distanceMm ?? []);
const frameThat = (meaning) => FRAMES.find((frame) => frame.meaning.startsWith(meaning));
const cutsOf = (hex) => Array.from({ length: hex.length / 2 - 1 }, (_, index) => 2 * (index + 1));

const FRAMED_LENGTHS = FRAMES.filter(({ family, expectMm }) => ['bosch', 'fnirsi'].includes(family) && expectMm);

test.each(FRAMES)('$family: $meaning', ({ characteristic, hex, expectMm }) => {
  expect(lengthsFrom(characteristic, hex)).toEqual(expectMm ? [expectMm] : []);
});

test('a frame gives its length wherever it is split', () => {
  for (const { characteristic, hex, expectMm } of FRAMED_LENGTHS) {
    expect(lengthsFrom(characteristic, ...hex.match(/../g))).toEqual([expectMm]);
    for (const cut of cutsOf(hex))
      expect(lengthsFrom(characteristic, hex.slice(0, cut), 50, hex.slice(cut))).toEqual([expectMm]);
  }
});

test('a frame that lost its start or end gives nothing, and does not spoil the next', () => {
  for (const { characteristic, hex, expectMm } of FRAMED_LENGTHS)
    for (const cut of cutsOf(hex)) {
      expect(lengthsFrom(characteristic, hex.slice(0, cut), hex)).toEqual([expectMm]);
      expect(lengthsFrom(characteristic, hex.slice(cut), hex)).toEqual([expectMm]);
      expect(lengthsFrom(characteristic, hex.slice(0, cut), 5000, hex.slice(cut))).toEqual([]);
    }
});

test('a GLM tells its edge, and its failures, and gives nothing while it is aiming', () => {
  const { characteristic, hex: failed } = frameThat('Failed measurement');
  const front = 'c055100400010014ae673f000000000000000066';
  const tripod = 'c055100500020014ae673f0000000000000000d0';
  const aiming = 'c055100601030014ae673f0000000000000000ee';
  expect(heardFrom(characteristic, front, tripod, aiming, failed, frameThat('Function changed').hex)).toMatchObject([
    { distanceMm: 905, edge: 'front' },
    { distanceMm: 905, edge: 'other' },
    'refused',
  ]);
});

test('an IR40’s reading has the edge of the last setting or status', () => {
  const { characteristic, hex } = frameThat('Single distance 0.982');
  const [front, rear] = [frameThat('Reference changed').hex, frameThat('Periodic status').hex];
  const edges = heardFrom(characteristic, hex, front, hex, rear, hex).map(({ edge }) => edge);
  expect(edges).toEqual([undefined, 'front', 'rear']);
});

test('a DISTO’s distance is refused if the unit code after it, or failing that the last one, is not metric', () => {
  const [metric, other] = ['0300', '0400'].map((code) => [code, LEICA_UNIT]);
  expect(heardFrom(LEICA_DISTANCE, 'ba499c3f', 100, other, '643b9f3f', 2000, '9318943f', metric)).toMatchObject([
    'refused',
    'refused',
    { distanceMm: 1157 },
  ]);
});

test('noise makes no decoder throw, and gives no length where a frame can be checked', () => {
  const noise = fc.array(
    fc.uint8Array({ maxLength: 40, size: 'max' }).map((bytes) => Buffer.from(bytes).toString('hex')),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FRAMES), noise, ({ family, characteristic }, messages) => {
      const lengths = lengthsFrom(characteristic, ...messages);
      return family.startsWith('leica') ? lengths.every((mm) => Number.isInteger(mm) && mm > 0) : lengths.length === 0;
    }),
    { seed: 1, numRuns: 1000 },
  );
});
