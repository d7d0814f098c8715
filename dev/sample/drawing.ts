import { grayscale, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import type { Bytes } from '../../src/ports';
import { ROOM_DEPTH_MM, WING_DEPTH_MM, type Room, type Storey } from './building';

/** The scale 1:50, from millimetres on site to points on paper. */
const PT_PER_MM = 72 / 25.4 / 50;
const MARGIN_MM = 3500;
const [BLACK, GREY, WHITE] = [grayscale(0.1), grayscale(0.4), grayscale(1)];

/** Draws in millimetres on site. */
function penFor(page: PDFPage, font: PDFFont) {
  const at = (xMm: number, yMm: number) => ({ x: (MARGIN_MM + xMm) * PT_PER_MM, y: (MARGIN_MM + yMm) * PT_PER_MM });
  return {
    line(xMm: number, yMm: number, dxMm: number, dyMm: number, thickMm: number, color = GREY) {
      page.drawLine({ start: at(xMm, yMm), end: at(xMm + dxMm, yMm + dyMm), thickness: thickMm * PT_PER_MM, color });
    },
    box(xMm: number, yMm: number, widthMm: number, heightMm: number, thickMm: number) {
      const size = { width: widthMm * PT_PER_MM, height: heightMm * PT_PER_MM };
      page.drawRectangle({ ...at(xMm, yMm), ...size, borderWidth: thickMm * PT_PER_MM, borderColor: GREY });
    },
    path(xMm: number, yMm: number, path: string) {
      page.drawSvgPath(path, { ...at(xMm, yMm), scale: PT_PER_MM, borderWidth: 14, borderColor: BLACK });
    },
    centred(xMm: number, yMm: number, text: string, size: number) {
      const { x, y } = at(xMm, yMm);
      page.drawText(text, { x: x - font.widthOfTextAtSize(text, size) / 2, y: y - size * 0.35, size, color: BLACK });
    },
  };
}

function drawRoom(pen: ReturnType<typeof penFor>, { number, name, leftMm, widthMm, wallAtMm, side, door }: Room): void {
  const inwards = (distanceMm: number) => wallAtMm + side * distanceMm;
  const [middleMm, axisMm] = [leftMm + widthMm / 2, door.leftMm + door.widthMm / 2];
  pen.line(leftMm, wallAtMm, 0, side * ROOM_DEPTH_MM, 125);
  pen.line(leftMm, wallAtMm, widthMm, 0, door.wallMm ?? 125);
  pen.line(door.leftMm, wallAtMm, door.widthMm, 0, 300, WHITE);
  pen.line(middleMm - 1000, inwards(ROOM_DEPTH_MM), 2000, 0, 300, WHITE);
  pen.line(middleMm - 1000, inwards(ROOM_DEPTH_MM), 2000, 0, 40);

  const hingeOnLeft = (door.handing === 'left') === (side === -1);
  const leaf = door.widthMm;
  const swing = `M0 0V${-side * leaf}A${leaf} ${leaf} 0 0 ${Number(hingeOnLeft === (side === 1))} ${hingeOnLeft ? leaf : -leaf} 0`;
  pen.path(hingeOnLeft ? door.leftMm : door.leftMm + leaf, wallAtMm, swing);

  pen.box(axisMm - 560, inwards(-450) - 160, 1120, 320, 12);
  pen.centred(axisMm, inwards(-450), door.number, 11);
  pen.centred(axisMm, inwards(-820), `${door.widthMm}/${door.heightMm}`, 9);
  pen.centred(middleMm, inwards(3200) + 170, name, 14);
  pen.centred(middleMm, inwards(3200) - 170, number, 14);
}

/** A vector drawing with a sheet for each storey. */
export async function drawPlan(storeys: Storey[], title = 'Health centre'): Promise<Bytes> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { label, widthMm, depthMm, rooms } of storeys) {
    const page = pdf.addPage([(widthMm + 2 * MARGIN_MM) * PT_PER_MM, (depthMm + 2 * MARGIN_MM) * PT_PER_MM]);
    page.setFont(font);
    const pen = penFor(page, font);
    pen.box(-3000, -3000, widthMm + 6000, depthMm + 6000, 20);
    pen.box(widthMm - 7000, -3000, 10_000, 1400, 20);
    pen.centred(widthMm - 2000, -2300, `${title}  |  ${label}  |  1:50`, 24);
    for (const { leftMm, side, wallAtMm } of rooms)
      if (leftMm === 0 && side === -1) pen.box(0, wallAtMm - ROOM_DEPTH_MM, widthMm, WING_DEPTH_MM, 365);
    for (const room of rooms) drawRoom(pen, room);
  }
  return new Uint8Array(await pdf.save({ useObjectStreams: false }));
}
