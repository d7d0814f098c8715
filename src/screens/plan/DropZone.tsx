import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { assess } from '../../domain/measuring/assessment';
import type { OrderState } from '../../domain/order/state';
import type { ScreenPoint } from '../../domain/viewer/camera';
import { ROUTE_COLOUR } from '../../ui/status-colours';
import type { Dragging } from './pins/Draggable';
import { PinLabel } from './pins/PinLabel';
import { useSteady } from './use-steady';

/** The label is carried above the finger, where it can be seen. */
const LEADER_DP = 44;
const CARRIER_DP = 240;

interface Props {
  state: OrderState;
  /** The point is from the zone's top left. */
  onDrop: (doorId: string, at: ScreenPoint) => void;
  children: (dragging: Dragging) => ReactNode;
}

/** The area in which doors are dragged. It shows the one that is under way. */
export function DropZone({ state, onDrop, children }: Props) {
  const zone = useRef<View>(null);
  const at = useSharedValue({ left: 0, top: 0 });
  const [lifted, setLifted] = useState<(ScreenPoint & { doorId: string }) | null>(null);
  const withCorner = (then: (corner: ScreenPoint) => void) =>
    zone.current?.measure((_x, _y, _width, _height, left, top) => then({ left, top }));

  const onLift = useSteady((doorId: string) => withCorner((corner) => setLifted({ doorId, ...corner })));
  const drop = useSteady((doorId: string, to: ScreenPoint | null) =>
    withCorner((corner) => {
      setLifted(null);
      if (to) onDrop(doorId, { left: to.left - corner.left, top: to.top - corner.top });
    }),
  );
  const dragging = useMemo(() => ({ at, onLift, onDrop: drop }), [at, onLift, drop]);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: at.get().left }, { translateY: at.get().top }],
  }));

  const door = lifted && state.doors.get(lifted.doorId);
  return (
    <View ref={zone} collapsable={false} style={styles.zone}>
      {children(dragging)}
      {door && (
        <Animated.View
          style={[styles.carrier, { left: -lifted.left - CARRIER_DP / 2, top: -lifted.top - CARRIER_DP }, following]}
        >
          <PinLabel selected door={door} assessment={assess(door, state.order)} />
          <View style={styles.leader} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1, overflow: 'hidden' },
  carrier: {
    position: 'absolute',
    width: CARRIER_DP,
    height: CARRIER_DP,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  leader: { width: 2, height: LEADER_DP, backgroundColor: ROUTE_COLOUR },
});
