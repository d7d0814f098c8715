import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type AnimatedStyle } from 'react-native-reanimated';
import { dpPerPt, sheetBox, type Box } from '../../../domain/viewer/camera';
import type { Viewport } from './use-viewport';

const Unscaled = createContext<AnimatedStyle<ViewStyle> | null>(null);

/** Devices look for a touched child only as far outside its parent as it lay at the last layout, and a zoom is no layout. */
const PASS_TOUCHES = { pointerEvents: 'box-none', hitSlop: 1_000_000 } as const;

/** The camera's transform. Its children are laid out in the page's points and move as one. */
export function OnSheet({ viewport: { live, frame }, children }: { viewport: Viewport; children: ReactNode }) {
  const scale = useDerivedValue(() => dpPerPt(live.get(), frame));
  const moved = useAnimatedStyle(() => {
    const { left, top } = sheetBox(live.get(), frame);
    return { transform: [{ translateX: left }, { translateY: top }] };
  });
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const unscaled = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
  return (
    <Animated.View {...PASS_TOUCHES} style={[styles.moved, moved]}>
      <Animated.View
        {...PASS_TOUCHES}
        style={[styles.origin, { width: frame.widthPt, height: frame.heightPt }, scaled]}
      >
        <Unscaled value={unscaled}>{children}</Unscaled>
      </Animated.View>
    </Animated.View>
  );
}

// Both of these are placed by transforms, because layout rounds to pixels and the zoom would multiply the error.

/** Its children stay on a point of the sheet and keep their size. */
export function AtPoint({
  xPt,
  yPt,
  layer,
  children,
}: {
  xPt: number;
  yPt: number;
  layer: number;
  children: ReactNode;
}) {
  return (
    <View
      {...PASS_TOUCHES}
      style={[styles.origin, { zIndex: layer, transform: [{ translateX: xPt }, { translateY: yPt }] }]}
    >
      <Animated.View {...PASS_TOUCHES} style={[styles.origin, use(Unscaled)]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** A picture that was made for a box of the sheet at one scale, in dp for each point. It zooms with the sheet. */
export function Patch({ box, scale, children }: { box: Box; scale: number; children: ReactNode }) {
  const { left, top, width, height } = box;
  const transform = [{ scale: 1 / scale }, { translateX: left }, { translateY: top }];
  return <View style={[styles.origin, styles.untouchable, { width, height, transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  // As a layer of its own, a browser pans it without painting. Only the zoom inside it paints.
  moved: {
    ...StyleSheet.absoluteFill,

    ...(Platform.OS === 'web' && { willChange: 'transform' }),
  },
  origin: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  untouchable: { pointerEvents: 'none' },
});
