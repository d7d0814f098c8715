import type { ReportDot } from '../../domain/doors/door';
import type { DoorStatus } from '../../domain/measuring/assessment';
import type { Point } from '../../domain/plans/geometry';
import { REPORT_DOT_COLOURS, STATUS_MARKS } from '../../ui/status-colours';
import type { Pen } from './pen';
import { INKS } from './styles';

/** The screens' status mark, with its top left corner at `corner`. */
export function drawStatus(pen: Pen, status: DoorStatus, corner: Point, size: number): void {
  const { fill, stroke, symbol } = STATUS_MARKS[status];
  pen.within({ ...corner, width: size, height: size }, size / 24, () => {
    pen.disc({ x: 12, y: 12 }, 12, { fill });
    pen.path(symbol, { stroke, weight: 2.6 });
  });
}

/** An issue's dot has a white core, which tells the two apart in a black and white print. */
export function drawReportDot(pen: Pen, dot: ReportDot, centre: Point, radius: number): void {
  pen.disc(centre, radius, { fill: REPORT_DOT_COLOURS[dot] });
  if (dot === 'issue') pen.disc(centre, radius / 3, { fill: INKS.paper });
}
