import { expect, onTestFinished, test, vi } from 'vitest';
import { readCode } from '../../contract/code';
import { errorCodeOf } from '../domain/errors';
import { unwatched } from '../domain/task';
import { readAddress } from './address';
import { request } from './request';

test('a transfer may take minutes while it moves, and ends 15 seconds after it stops', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  let watch, outcome;
  const send = (given) => new Promise((_, reject) => (watch = given).signal.addEventListener('abort', reject));
  request(send, unwatched).catch((error) => (outcome = errorCodeOf(error)));
  for (let bytes = 1; bytes < 20; bytes++) {
    watch.onProgress(bytes);
    await vi.advanceTimersByTimeAsync(14_999);
  }
  expect(outcome).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toBe('noConnection');
});

test.each([
  [' k7m-2qx\n', 'K7M2QX'],
  ['oIl u0Z', '011V0Z'],
  ['K7M2Q', null],
  ['../K7M', null],
])('the code typed as %j is %s', (typed, code) => expect(readCode(typed)).toBe(code));

test.each([
  [' doors.example.com/ ', 'https://doors.example.com'],
  ['http://office:8080/survey', 'http://office:8080/survey'],
  ['ftp://doors.example.com', null],
  ['https://doors.example.com?x=1', null],
  ['two words', null],
  ['', null],
])('the address typed as %j is %s', (typed, address) => expect(readAddress(typed)).toBe(address));
