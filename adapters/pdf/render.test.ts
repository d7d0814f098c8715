import { degrees, grayscale, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newTablet } from '../../test/support/tablet';

const [WIDTH_PT, HEIGHT_PT] = [400.9, 300.9];

/** A cropped page with a black square of 2 pt, whose centre is 300 pt right of and 50 pt above the crop's corner. */
async function drawSquare(rotation, request) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 500]);
  page.setCropBox(70, 40, WIDTH_PT, HEIGHT_PT);
  page.setRotation(degrees(rotation));
  page.drawRectangle({ x: 369, y: 89, width: 2, height: 2, color: grayscale(0) });
  const { files, planRenderer } = await newTablet();
  const { uri } = await files.write('order', 'plan.pdf', await pdf.save());
  const image = await planRenderer.render({ uri, page: 1, widthPx: 80, format: 'png', ...request });
  const { data, info } = await sharp(image).trim().raw().toBuffer({ resolveWithObject: true });
  const middle = (Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2)) * info.channels;
  const offCentrePx = Math.hypot(info.width / 2 - info.trimOffsetLeft - 40, info.height / 2 - info.trimOffsetTop - 40);
  return { offCentrePx, sidePx: info.width, colour: [...data.subarray(middle, middle + 3)] };
}

const tenPointsAround = (xPt, yPt, widthPt, heightPt) => ({
  x: (xPt - 5) / widthPt,
  y: (yPt - 5) / heightPt,
  width: 10 / widthPt,
  height: 10 / heightPt,
});

test.each([
  [0, tenPointsAround(300, HEIGHT_PT - 50, WIDTH_PT, HEIGHT_PT)],
  [90, tenPointsAround(50, 300, HEIGHT_PT, WIDTH_PT)],
  [180, tenPointsAround(WIDTH_PT - 300, 50, WIDTH_PT, HEIGHT_PT)],
  [270, tenPointsAround(HEIGHT_PT - 50, WIDTH_PT - 300, HEIGHT_PT, WIDTH_PT)],
])('a region of a cropped page that is turned by %i° is right to the pixel', async (rotation, region) => {
  const { offCentrePx, colour } = await drawSquare(rotation, { region });
  expect(offCentrePx).toBeLessThan(1);
  expect(colour).toEqual([0, 0, 0]);
});

test('a page is turned, scaled and tinted to lie over another', async () => {
  const over = { widthPt: 1000, heightPt: 900, alignment: [0, 2, -2, 0, 700, 100] };
  const region = tenPointsAround(700 - 2 * (HEIGHT_PT - 50), 700, 1000, 900);
  const { offCentrePx, sidePx, colour } = await drawSquare(0, { over, region, tint: [200, 30, 10] });
  expect(offCentrePx).toBeLessThan(1);
  expect(sidePx).toBeCloseTo(32, -1);
  expect(colour).toEqual([200, 30, 10]);
});
