import { PDFArray, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import { transform, type Matrix } from '../../domain/plans/geometry';
import type { Box, Extent } from '../../domain/report/place-labels';

/** Left, bottom, right and top, in a page's own space. */
export type Bounds = [number, number, number, number];

/** A page as it is displayed, which is where pins are. */
export interface SheetSpace extends Extent {
  visible: Bounds;
  /** From points from the displayed top left to the page's own space. */
  toPage: Matrix;
}

/** What viewers take for a page that states no size. */
const US_LETTER = { x: 0, y: 0, width: 612, height: 792 };

function boxOf({ node, doc }: PDFPage, key: PDFName): Box | null {
  const box = doc.context.lookupMaybe(node.getInheritableAttribute(key), PDFArray)?.asRectangle();
  return box && box.width * box.height > 0 ? box : null;
}

/** Viewers show what the crop box and the media box have in common. */
function visibleBounds(page: PDFPage): Bounds {
  const media = boxOf(page, PDFName.MediaBox) ?? US_LETTER;
  const boxes = [media, boxOf(page, PDFName.CropBox) ?? media];
  return [
    Math.max(...boxes.map(({ x }) => x)),
    Math.max(...boxes.map(({ y }) => y)),
    Math.min(...boxes.map(({ x, width }) => x + width)),
    Math.min(...boxes.map(({ y, height }) => y + height)),
  ];
}

export function sheetSpaceOf(page: PDFPage): SheetSpace {
  const visible = visibleBounds(page);
  const [left, bottom, right, top] = visible;
  const upright = { visible, width: right - left, height: top - bottom };
  const sideways = { visible, width: upright.height, height: upright.width };
  switch (Math.trunc(page.getRotation().angle / 90) & 3) {
    case 1:
      return { ...sideways, toPage: [0, 1, 1, 0, left, bottom] };
    case 2:
      return { ...upright, toPage: [-1, 0, 0, 1, right, bottom] };
    case 3:
      return { ...sideways, toPage: [0, -1, -1, 0, right, top] };
    default:
      return { ...upright, toPage: [1, 0, 0, -1, left, top] };
  }
}

export function transformedBounds(matrix: Matrix, { x, y, width, height }: Box): Bounds {
  const corners = [x, x + width].flatMap((across) =>
    [y, y + height].map((up) => transform(matrix, { x: across, y: up })),
  );
  const [xs, ys] = [corners.map((corner) => corner.x), corners.map((corner) => corner.y)];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}
