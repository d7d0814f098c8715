import { expect, test } from 'vitest';
import { readSize } from '../sizes/read';
import { compareSizes, listedFromPlan } from './size-check';

test.each([
  ['asListed', '885/2010', '885/2010', 'same'],
  ['asListed', '875/2000', '885/2010', 'otherBasis'],
  ['asListed', '885/2010', '860/1985', 'otherBasis'],
  ['asListed', '885/2010', '860/2010', 'differs'],
  ['asListed', '900/2100', '901/2100', 'differs'],
  ['wallOpening', '885/2010', '885/2005', 'otherBasis'],
  ['flushLeaf', '834/1972', '885/2005', 'otherBasis'],
  ['modular', '834/1972', '885/2005', 'differs'],
  ['modular', '875/2000', '', 'notStated'],
])('%s %s against "%s" on the plan: %s', (kind, listed, stated, result) => {
  expect(compareSizes(readSize(listed), readSize(stated), { kind })).toBe(result);
});

test.each([
  ['asListed', '1010/2135', '1010/2135'],
  ['modular', '1010/2135', '1000/2125'],
  ['modular', '1010/2130', '1000/2125'],
  ['rebatedLeaf', '885/2010', '860/1985'],
])('in an order that is %s, the plan’s %s is taken as %s and no longer differs', (kind, stated, listed) => {
  expect(listedFromPlan(readSize(stated), { kind })).toEqual(readSize(listed));
  expect(compareSizes(readSize(listed), readSize(stated), { kind })).not.toBe('differs');
});
