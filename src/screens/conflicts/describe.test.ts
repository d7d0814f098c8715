import { expect, test } from 'vitest';
import { disputedOrder } from '../../../test/support/disputed-order';
import { newTablet } from '../../../test/support/tablet';
import { readOrder } from '../../data/order-state';
import { describeConflict } from './describe';

test('every conflict is put into words that tell its values apart, in both languages', async () => {
  const office = await newTablet({ now: () => 2 });
  const state = await readOrder(office.store, await disputedOrder(office, await newTablet({ now: () => 1 })));
  const inWords = (language) =>
    state.conflicts.map((conflict) => {
      const { subject, label, options } = describeConflict(language, state, conflict);
      expect(label).not.toBe(conflict.field);
      expect(options[0].text).not.toBe(options[1].text);
      return [subject, label, ...options.map(({ text }) => text)].join(' | ');
    });
  expect(state.conflicts).toHaveLength(35);
  expect([...inWords('en'), ...inWords('de')].join()).not.toMatch(/[{}]|undefined|null|object|[a-z]\.[a-z]/);
  expect(inWords('en')).toEqual(
    expect.arrayContaining([
      'T-0.01 | Width, top | 905 mm (laser) | 880 mm (manual)',
      'T-0.01 | Width in the order | 900 mm | 901 mm',
      'T-0.02 | Why it was not measured | Not accessible | Not built yet',
      'Order | Site | No value | South wing',
      'Level 0 | Route | From stop 2 of 3: T-0.02 → T-0.03 | From stop 2 of 3: T-0.03 → T-0.02',
    ]),
  );
});
