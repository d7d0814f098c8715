import { reportDotOf } from '../../domain/doors/door';
import { assess, type DoorStatus } from '../../domain/measuring/assessment';
import type { Order } from '../../domain/order/order';
import type { MarkedDoor } from '../../domain/report/marked-plan';
import { placeLabels, type Box, type Extent, type Wanted } from '../../domain/report/place-labels';
import type { Wording } from '../../i18n/wording';
import { ROUTE_COLOUR, STATUS_MARKS } from '../../ui/status-colours';
import type { Pen } from '../pdf/pen';
import { allRemarks } from '../pdf/remarks';
import { INKS, lineHeight, type TextStyle } from '../pdf/styles';
import { drawReportDot, drawStatus } from '../pdf/symbols';

const NUMBER: TextStyle = { face: 'mono', size: 7, colour: INKS.ink };
const STOP: TextStyle = { face: 'mono', size: 6, colour: INKS.paper };
const REMARK: TextStyle = { face: 'bold', size: 4.6, colour: INKS.ink };
const [HEAD, PAD, MARK, DOT, WIDEST] = [11, 1.5, 8, 6, 130];

const LABEL_FRAME = { fill: INKS.paper, stroke: INKS.ink, weight: 0.8 };
export const UNCONFIRMED_FRAME = { ...LABEL_FRAME, dash: [1.6, 1.1] };
export const ROUTE_LINE = { stroke: ROUTE_COLOUR, weight: 1.3 };

function labelFor(marked: MarkedDoor, order: Order, wording: Wording, { type }: Pen) {
  const { door, pin, stop } = marked;
  const number = `${type.fit(door.number, NUMBER, WIDEST)}${pin.unconfirmed ? ' ?' : ''}`;
  const remarks = allRemarks(marked, order, wording).map(({ text, colour }) => ({
    ...REMARK,
    text: type.fit(text, REMARK, WIDEST),
    colour,
  }));
  const dot = reportDotOf(door);
  const stopWidth = stop ? type.widthOf(String(stop), STOP) + 3 * PAD : 0;
  const headWidth = MARK + type.widthOf(number, NUMBER) + (dot ? DOT : 0) + stopWidth + PAD;
  return {
    number,
    remarks,
    dot,
    stop,
    stopWidth,
    status: assess(door, order).status,
    frame: pin.unconfirmed ? UNCONFIRMED_FRAME : LABEL_FRAME,
    fraction: pin,
    width: Math.max(headWidth, ...remarks.map((remark) => type.widthOf(remark.text, REMARK))) + 3 * PAD,
    height: HEAD + (remarks.length > 0 ? remarks.length * lineHeight(REMARK) + 1 : 0),
  };
}

function drawLabel(pen: Pen, label: ReturnType<typeof labelFor> & Box): void {
  const { x, y, width, number, status, dot, stop, stopWidth } = label;
  const stopLeft = x + width - stopWidth;
  pen.box(label, { ...label.frame, stroke: STATUS_MARKS[status].fill });
  drawStatus(pen, status, { x: x + PAD, y: y + PAD }, MARK);
  pen.text({ ...NUMBER, text: number }, { x: x + MARK + 2.3 * PAD, y: y + 0.8 });
  if (dot) drawReportDot(pen, dot, { x: stopLeft - DOT / 2 - 1, y: y + HEAD / 2 }, 2.2);
  if (stop) {
    pen.box({ x: stopLeft, y, width: stopWidth, height: HEAD }, { fill: ROUTE_COLOUR });
    pen.text({ ...STOP, text: String(stop) }, { x: stopLeft + stopWidth / 2, y: y + 1.5 }, 'centre');
  }
  label.remarks.forEach((remark, line) =>
    pen.text(remark, { x: x + 1.5 * PAD, y: y + HEAD + line * lineHeight(REMARK) }),
  );
}

/** A white casing sets it off from the drawing's own lines. */
function drawLeader(pen: Pen, { pin, status, x, y, width, height }: Wanted & Box & { status: DoorStatus }): void {
  const { fill } = STATUS_MARKS[status];
  const nearest = { x: Math.min(Math.max(pin.x, x), x + width), y: Math.min(Math.max(pin.y, y), y + height) };
  pen.line(pin, nearest, { stroke: INKS.paper, weight: 2.2 });
  pen.disc(pin, 2.3, { fill, stroke: INKS.paper, weight: 0.6 });
  pen.line(pin, nearest, { stroke: fill, weight: 1 });
}

/** The line is broken where the route leaves the sheet. */
function drawRoute(pen: Pen, labels: (Wanted & { stop?: number })[]): void {
  const stops = new Map(labels.map(({ stop, pin }) => [stop, pin]));
  for (const [stop, pin] of stops) {
    const next = stop && stops.get(stop + 1);
    if (next) pen.line(pin, next, ROUTE_LINE);
  }
}

/** A dot on each pin, with a leader to the door's label. On a crowded sheet the labels shrink until all have room. */
export function drawLabels(pen: Pen, sheet: Extent, doors: MarkedDoor[], order: Order, wording: Wording): void {
  const labels = doors.map((marked) => labelFor(marked, order, wording, pen));
  for (let scale = 1; ; scale *= 0.75) {
    const [width, height] = [sheet.width / scale, sheet.height / scale];
    const wanted = labels.map((label) => ({
      ...label,
      pin: { x: label.fraction.x * width, y: label.fraction.y * height },
    }));
    const placed = placeLabels(wanted, { width, height });
    if (!placed) continue;

    pen.within({ x: 0, y: 0, ...sheet }, scale, () => {
      drawRoute(pen, placed);
      for (const label of placed) drawLeader(pen, label);
      for (const label of placed) drawLabel(pen, label);
    });
    return;
  }
}
