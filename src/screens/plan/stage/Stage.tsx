import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { closestSpan, zoomedBy, type ScreenPoint } from '../../../domain/viewer/camera';
import { ROUTE_COLOUR } from '../../../ui/status-colours';
import { themedStyles } from '../../../ui/theme';
import { DRAG_FROM_DP, useGestures } from './use-gestures';
import { useMouseAndKeys } from './use-mouse-and-keys';
import { FIT, ZOOM_STEP, type Viewport } from './use-viewport';

const DOUBLE_TAP_MS = 250;
const DOUBLE_TAP_REACH_DP = 40;

interface Props {
  label: string;
  viewport: Viewport;
  /** The drawing. */
  children: ReactNode;
  /** What lies on the drawing and takes its own taps. */
  controls?: ReactNode;
  /** A cross marks the middle, and taps on the controls are the stage's too. */
  aiming?: boolean;
  onTap?: (at: ScreenPoint) => void;
}

function Crosshair() {
  return (
    <Svg aria-hidden width={40} height={40}>
      <Path d="M20 0v16m0 8v16M0 20h16m8 0h16" stroke={ROUTE_COLOUR} strokeWidth={2} />
    </Svg>
  );
}

/** The window onto a sheet: fingers, mouse and keys move its camera. */
export function Stage({ label, viewport, children, controls, aiming, onTap }: Props) {
  const styles = useStyles();
  const stage = useRef<View>(null);
  const { frame, settled, glideTo, resize } = viewport;
  const measured = frame.width > 0;
  const panAndPinch = useGestures(viewport);
  useMouseAndKeys(stage, viewport);
  // A browser's `onLayout` comes only after an empty stage has been shown.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const { offsetWidth, offsetHeight } = stage.current as unknown as HTMLElement;
    resize({ width: offsetWidth, height: offsetHeight });
  }, [resize]);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(DOUBLE_TAP_REACH_DP)
    .onStart(({ x, y }) =>
      glideTo(settled.span > closestSpan(frame) ? zoomedBy(settled, frame, ZOOM_STEP, { left: x, top: y }) : FIT),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_FROM_DP)
    .onStart(({ x, y }) => onTap?.({ left: x, top: y }));

  return (
    <GestureDetector gesture={panAndPinch}>
      <View
        ref={stage}
        role="group"
        aria-label={label}
        tabIndex={0}
        onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
        style={styles.stage}
      >
        <View style={styles.drawing}>{measured && children}</View>
        <GestureDetector gesture={Gesture.Exclusive(doubleTap, tap)}>
          <View collapsable={false} style={[styles.glass, aiming && styles.onTop]}>
            {aiming && <Crosshair />}
          </View>
        </GestureDetector>
        {measured && controls}
      </View>
    </GestureDetector>
  );
}

// A browser scrolls what is merely hidden to bring a focused pin into view, behind the camera's back.
const overflow = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];

const useStyles = themedStyles(({ shade }) => ({
  stage: { flex: 1, overflow, backgroundColor: shade, outlineOffset: -2 },
  drawing: { ...StyleSheet.absoluteFill, isolation: 'isolate' },
  glass: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  onTop: { zIndex: 1 },
}));
