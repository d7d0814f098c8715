import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ReportDot } from '../domain/doors/door';
import type { DoorStatus } from '../domain/measuring/assessment';
import { REPORT_DOT_COLOURS, STATUS_MARKS } from './status-colours';

interface Props {
  status: DoorStatus;
  dot?: ReportDot | null;
  size?: number;
}

/** A door's status as colour and symbol, with its report dot. Whatever holds it says the same in words. */
export const StatusMark = memo(function StatusMark({ status, dot, size = 36 }: Props) {
  const { fill, stroke, symbol } = STATUS_MARKS[status];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-4 -4 32 32">
      <Circle cx={12} cy={12} r={12} fill={fill} />
      <Path d={symbol} fill="none" stroke={stroke} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round" />
      {dot && <Circle cx={22} cy={2} r={5} fill={REPORT_DOT_COLOURS[dot]} stroke="#FFFFFF" strokeWidth={1.5} />}
    </Svg>
  );
});
