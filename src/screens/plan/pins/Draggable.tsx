import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Door } from '../../../domain/doors/door';
import type { ScreenPoint } from '../../../domain/viewer/camera';

/** Less than the plan's own pan needs, so that a pin moves and not the plan under it. */
const LIFT_FROM_DP = 6;

/** A door on its way to a spot. Its points are in the window. */
export interface Dragging {
  at: SharedValue<ScreenPoint>;
  onLift: (doorId: string) => void;
  /** Without a point if the drag was broken off. */
  onDrop: (doorId: string, at: ScreenPoint | null) => void;
}

interface Props {
  door: Door;
  dragging?: Dragging;
  /** The point that is being placed, from this view's top left. Without it, that is the finger. */
  tip?: ScreenPoint;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function DragHandle({ door: { id }, dragging, tip, children }: Props & { dragging: Dragging }) {
  const { left, top } = tip ?? {};
  const grip = useSharedValue({ left: 0, top: 0 });
  const drag = useMemo(() => {
    const { at, onLift, onDrop } = dragging;
    const pan = Gesture.Pan()
      .onBegin(({ x, y }) => grip.set({ left: (left ?? x) - x, top: (top ?? y) - y }))
      .onStart(({ absoluteX, absoluteY }) => {
        at.set({ left: absoluteX + grip.get().left, top: absoluteY + grip.get().top });
        scheduleOnRN(onLift, id);
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        at.set({ left: absoluteX + grip.get().left, top: absoluteY + grip.get().top }),
      )
      .onEnd((_, completed) => scheduleOnRN(onDrop, id, completed ? at.get() : null));
    // Sideways, the row of unplaced doors scrolls.
    return left === undefined ? pan.activeOffsetY([-LIFT_FROM_DP, LIFT_FROM_DP]) : pan.minDistance(LIFT_FROM_DP);
  }, [id, dragging, grip, left, top]);
  return (
    <GestureDetector gesture={drag} touchAction={tip ? 'none' : 'pan-x'}>
      {children}
    </GestureDetector>
  );
}

/** A door that can be dragged onto the plan, if `dragging` is given. */
export function Draggable({ dragging, style, children, ...handle }: Props) {
  const view = (
    <View collapsable={false} style={style}>
      {children}
    </View>
  );
  return dragging ? (
    <DragHandle dragging={dragging} {...handle}>
      {view}
    </DragHandle>
  ) : (
    view
  );
}
