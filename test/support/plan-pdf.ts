import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

export const SHEET = { width: 1200, height: 800 };

const OUTLINES = {
  pill: 'M-9 -7H9A7 7 0 0 1 9 7H-9A7 7 0 0 1 -9 -7',
  circle: 'M-13 0A13 13 0 0 1 13 0A13 13 0 0 1 -13 0',
  box: 'M-16 -7H16V7H-16Z',
  hexagon: 'M-12 0L-6 -10.4H6L12 0L6 10.4H-6Z',
  diamond: 'M-13 0L0 -13L13 0L0 13Z',
};

/**
 * A PDF with a page for each list of `{ text, x, y, size?, angle?, outline? }`.
 * A text is centred on x and y, in points from the top left, and turned anticlockwise by `angle`.
 */
export async function planPdf(sheets, finishPage = (_page) => undefined) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const texts of sheets) {
    const page = pdf.addPage([SHEET.width, SHEET.height]);
    page.setFont(font);
    for (const { text, x, y, size = 9, angle = 0, outline } of texts) {
      const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
      const [back, down] = [font.widthOfTextAtSize(text, size) / 2, 0.36 * size];
      const at = { x, y: SHEET.height - y, rotate: degrees(angle) };
      if (outline) page.drawSvgPath(OUTLINES[outline], { ...at, borderWidth: 0.5, borderColor: rgb(0, 0, 0) });
      page.drawText(text, { ...at, x: x - back * cos + down * sin, y: at.y - back * sin - down * cos, size });
    }
    finishPage(page);
  }
  return pdf.save();
}

/** Where the door with this index is: eight to a row. */
export const doorAt = (index) => ({ x: 150 + 120 * (index % 8), y: 150 + 160 * Math.floor(index / 8) });

export const onSheet = ({ x, y }) => ({ x: x / SHEET.width, y: y / SHEET.height });

/** A text at each door in turn, or `dx` and `dy` from it. An empty one leaves that door out. */
export const atDoors = (texts, { dx = 0, dy = 0, ...style } = {}) =>
  texts.flatMap((text, index) => (text ? { text, x: doorAt(index).x + dx, y: doorAt(index).y + dy, ...style } : []));

const ROOM_NAMES = ['OFFICE', 'STORAGE', 'LOBBY', 'EXAM', 'STAFF'];

export const roomStamps = (numbers, style = { outline: 'box' }) => [
  ...atDoors(
    numbers.map((number, index) => number && ROOM_NAMES[index % 5]),
    { dx: 30, dy: 50 },
  ),
  ...atDoors(numbers, { dx: 30, dy: 66, ...style }),
];

/** T-01 and up. */
export const tagNumbers = (count) =>
  Array.from({ length: count }, (_, index) => `T-${String(index + 1).padStart(2, '0')}`);
