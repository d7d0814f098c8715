import type { ReportDot } from '../domain/doors/door';
import type { DoorStatus } from '../domain/measuring/assessment';

/** The same in light, dark and print. `symbol` is a path to stroke in a 24 × 24 box. */
export const STATUS_MARKS: Record<DoorStatus, { fill: string; stroke: string; symbol: string }> = {
  unmeasured: { fill: '#646D76', stroke: '#FFFFFF', symbol: 'M7.5 12a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0' },
  ok: { fill: '#17803F', stroke: '#FFFFFF', symbol: 'M6.5 12.5l3.8 3.8l7.2 -8' },
  warning: { fill: '#FFB400', stroke: '#14181D', symbol: 'M12 6v7.5M12 17.7v0.3' },
  error: { fill: '#CC2520', stroke: '#FFFFFF', symbol: 'M7.8 7.8l8.4 8.4M16.2 7.8l-8.4 8.4' },
};

export const REPORT_DOT_COLOURS: Record<ReportDot, string> = { report: '#1B6EF3', issue: '#E5251F' };

export const ROUTE_COLOUR = '#0B53C4';
