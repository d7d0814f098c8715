import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportDotOf } from '../../../domain/doors/door';
import { DOT_DP, labelBox, type Side } from '../../../domain/viewer/pin-layout';
import { useWording } from '../../../hooks/settings';
import { ROUTE_COLOUR, STATUS_MARKS } from '../../../ui/status-colours';
import { StatusMark } from '../../../ui/StatusMark';
import { Touchable } from '../../../ui/Touchable';
import { AtPoint } from '../stage/OnSheet';
import { Draggable, type Dragging } from './Draggable';
import { labelSizeOf, PinLabel, StopNumber, type LabelContent } from './PinLabel';

/** `StatusMark` leaves room around its disc for the report dot. */
const DOT_WITH_MARGIN = (DOT_DP * 4) / 3;

/** The leader stops short of the tag's lettering. */
const LEADER_DRAWN = 0.7;

interface Props extends LabelContent {
  xPt: number;
  yPt: number;
  side: Side;
  leader: number;
  selected: boolean;
  onPress: (doorId: string) => void;
  dragging?: Dragging;
}

/** A door on the plan: a label with a leader to its tag or, where there is no room for that, a dot. */
export const Pin = memo(function Pin({ xPt, yPt, side, leader, selected, onPress, dragging, ...content }: Props) {
  const { t, doorName } = useWording();
  const { door, assessment, unconfirmed, stop } = content;
  const box = labelBox({ left: 0, top: 0, labelSize: labelSizeOf(content) }, side, leader);
  const name = [doorName(door, assessment), unconfirmed && t('viewer.unconfirmed'), stop && t('viewer.stop', { stop })];
  const drawn = Math.round(leader * LEADER_DRAWN);
  const backgroundColor = selected ? ROUTE_COLOUR : STATUS_MARKS[assessment.status].fill;
  return (
    <AtPoint xPt={xPt} yPt={yPt} layer={selected ? 2 : Number(side !== null)}>
      {side && (
        <View
          style={[styles.leader, { top: side === 'above' ? -leader : leader - drawn, height: drawn, backgroundColor }]}
        />
      )}
      <Draggable door={door} dragging={dragging} tip={{ left: -box.left, top: -box.top }} style={[styles.placed, box]}>
        <Touchable aria-label={name.filter(Boolean).join(', ')} onPress={() => onPress(door.id)} style={styles.centre}>
          {side && <PinLabel selected={selected} {...content} />}
          {!side && <StatusMark status={assessment.status} dot={reportDotOf(door)} size={DOT_WITH_MARGIN} />}
          {!side && unconfirmed && <View style={styles.doubt} />}
        </Touchable>
      </Draggable>
      {!side && stop !== undefined && (
        <View aria-hidden style={styles.stop}>
          <StopNumber stop={stop} small />
        </View>
      )}
    </AtPoint>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  centre: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  leader: { position: 'absolute', left: -1, width: 2, opacity: 0.6, pointerEvents: 'none' },
  doubt: {
    position: 'absolute',
    width: DOT_DP + 6,
    height: DOT_DP + 6,
    borderRadius: DOT_DP,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: STATUS_MARKS.warning.stroke,
  },
  stop: { position: 'absolute', left: -20, width: 40, top: -20, alignItems: 'center', pointerEvents: 'none' },
});
