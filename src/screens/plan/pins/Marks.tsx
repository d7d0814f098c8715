import Svg, { G, Path } from 'react-native-svg';
import { reportDotOf } from '../../../domain/doors/door';
import { groupBy } from '../../../domain/group-by';
import type { Box, ScreenPoint } from '../../../domain/viewer/camera';
import { DOT_DP } from '../../../domain/viewer/pin-layout';
import { REPORT_DOT_COLOURS, ROUTE_COLOUR, STATUS_MARKS } from '../../../ui/status-colours';
import { palettes } from '../../../ui/theme';
import { Patch } from '../stage/OnSheet';
import type { LaidPin } from './lay-out-pins';

/** The status symbols are drawn in a box of 24. */
const UNIT_DP = DOT_DP / 24;

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** One path with a copy of the shape on each point. Only the shape's `M` commands may be absolute. */
function stamped(shape: string, points: readonly ScreenPoint[]): string {
  const strokes = Array.from(shape.matchAll(/M(\S+) (-?[\d.]+)([^M]*)/g), ([, x, y, rest = '']) =>
    points
      .map(
        ({ left, top }) =>
          `M${Math.round(left / UNIT_DP) - 12} ${Math.round(top / UNIT_DP) - 12}m${x ?? 0} ${y ?? 0}${rest}`,
      )
      .join(''),
  );
  return strokes.join('');
}

interface Props {
  box: Box;
  scale: number;
  route: readonly ScreenPoint[];
  crowd: readonly LaidPin[];
}

/** The route's line, and the dots of pins that are too many to be a view each. */
export function Marks({ box, scale, route, crowd }: Props) {
  if (route.length < 2 && crowd.length === 0) return null;
  const line = `M${route.map(({ left, top }) => `${Math.round(left)} ${Math.round(top)}`).join('L')}`;
  const { paper, ink } = palettes.light;
  const doubtful = crowd.filter((pin) => pin.unconfirmed);
  return (
    <Patch box={box} scale={scale}>
      <Svg
        aria-hidden
        width={box.width}
        height={box.height}
        viewBox={`${box.left} ${box.top} ${box.width} ${box.height}`}
      >
        {route.length > 1 && (
          <Path
            d={line}
            fill="none"
            stroke={ROUTE_COLOUR}
            strokeOpacity={0.55}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
        <G transform={`scale(${UNIT_DP})`} strokeWidth={2} fill="none">
          {Array.from(
            groupBy(crowd, (pin) => pin.assessment.status),
            ([status, pins]) => {
              const { fill, stroke, symbol } = STATUS_MARKS[status];
              return (
                <G key={status}>
                  <Path d={stamped(circle(12, 12, 12), pins)} fill={fill} stroke={paper} />
                  <Path d={stamped(symbol, pins)} stroke={stroke} strokeWidth={2.6} strokeLinecap="round" />
                </G>
              );
            },
          )}
          {doubtful.length > 0 && <Path d={stamped(circle(12, 12, 16), doubtful)} stroke={ink} strokeDasharray="5 4" />}
          {Array.from(
            groupBy(crowd, (pin) => reportDotOf(pin.door)),
            ([dot, pins]) =>
              dot && (
                <Path key={dot} d={stamped(circle(22, 2, 5), pins)} fill={REPORT_DOT_COLOURS[dot]} stroke={paper} />
              ),
          )}
        </G>
      </Svg>
    </Patch>
  );
}
