import { expect, test } from 'vitest';
import { atDoors, doorAt, planPdf, SHEET } from '../../../test/support/plan-pdf';
import { newTablet } from '../../../test/support/tablet';

async function phrasesOf(texts, finishPage) {
  const { files, planText } = await newTablet();
  const { uri } = await files.write('picked', 'plan.pdf', await planPdf([texts], finishPage));
  return (await planText.readPage(uri, 1)).phrases;
}

test.each([0, 90, 33])('outlines are told apart at %i°, with walls and hatching through them', async (angle) => {
  const shapes = ['pill', 'circle', 'box', 'hexagon', 'diamond', undefined];
  const clutter = (page) => {
    for (const { x, y } of shapes.map((_, index) => doorAt(index)))
      page.drawSvgPath('M-22 -4H22M-22 9H22M-6 -20V20M-20 14L3 -19M-14 18L9 -15', {
        x,
        y: SHEET.height - y,
        borderWidth: 0.5,
      });
  };
  const phrases = await phrasesOf(
    shapes.map((outline, index) => ({ text: '12', ...doorAt(index), angle, outline })),
    clutter,
  );
  expect(phrases.map(({ outline }) => outline?.shape)).toEqual(shapes);
});

test('glyphs that are painted one by one are joined along their baseline, and a raised 5 stays raised', async () => {
  const glyphs = [...'1100'].map((text, index) => ({ text, x: 400 + 3 * index, y: 400 - 4 * index, angle: 53.13 }));
  const phrases = await phrasesOf([...atDoors(['88']), ...glyphs, ...atDoors(['5'], { dx: 7, dy: -3, size: 6 })]);
  expect(phrases.map(({ text }) => text)).toEqual(['88⁵', '1100']);
});
