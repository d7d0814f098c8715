import { useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { draggedBy, isFarFrom, zoomedBy, type Camera } from '../../../domain/viewer/camera';
import { FIT, type Viewport } from './use-viewport';

/** A gloved tap slides a little. */
export const DRAG_FROM_DP = 10;

const FLING_FROM_DP_PER_S = 300;
const FLING_S = 0.1;

/** Panning and pinching. */
export function useGestures({ frame, live, settle, glideTo }: Viewport) {
  const drawn = useSharedValue(FIT);
  const betweenFingers = useSharedValue({ left: 0, top: 0 });
  return useMemo(() => {
    const mouse = PointerType.MOUSE;

    function rest(): void {
      'worklet';
      drawn.set({ ...live.get() });
      scheduleOnRN(settle, drawn.get());
    }

    function move(camera: Camera): void {
      'worklet';
      live.set(camera);
      if (isFarFrom(drawn.get(), camera, frame)) rest();
    }

    const pan = Gesture.Pan()
      .minDistance(DRAG_FROM_DP)
      .averageTouches(true)
      .onBegin(() => drawn.set({ ...live.get() }))
      .onChange(({ changeX, changeY }) => move(draggedBy(live.get(), frame, changeX, changeY)))
      .onEnd(({ velocityX, velocityY, pointerType }) => {
        const flung = pointerType !== mouse && Math.hypot(velocityX, velocityY) > FLING_FROM_DP_PER_S;
        if (flung) scheduleOnRN(glideTo, draggedBy(live.get(), frame, velocityX * FLING_S, velocityY * FLING_S));
        else rest();
      });

    const pinch = Gesture.Pinch()
      // In a browser the pinch's own focal point is from the window's corner, on devices from the view's.
      .onTouchesMove(({ allTouches: [one, other] }) => {
        if (one && other) betweenFingers.set({ left: (one.x + other.x) / 2, top: (one.y + other.y) / 2 });
      })
      .onChange(({ scaleChange }) => move(zoomedBy(live.get(), frame, scaleChange, betweenFingers.get())))
      .onEnd(rest);

    return Gesture.Simultaneous(pan, pinch);
  }, [frame, live, drawn, betweenFingers, settle, glideTo]);
}
