import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** axe finds nothing serious in what the page shows. */
export async function expectAccessible(page, where = '') {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      where,
    )
    .toEqual([]);
}
