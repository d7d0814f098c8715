import { expect, test } from 'vitest';
import { exportFileName } from './outbox';

const noon = new Date(2027, 0, 8, 12).getTime();

test.each([
  ['Rathaus Süd', 'Rathaus Süd - List - 2027-01-08.csv'],
  ['../../a/b\\c:"d"\r\n%2F#?', 'a b c d 2F - List - 2027-01-08.csv'],
  ['///', 'List - 2027-01-08.csv'],
  ['門'.repeat(300), `${'門'.repeat(40)} - List - 2027-01-08.csv`],
])('an order named %j gives a valid file name', (name, fileName) => {
  expect(exportFileName([name, 'List'], noon, 'csv')).toBe(fileName);
});
