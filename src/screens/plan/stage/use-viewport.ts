import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { focusedOn, type Camera, type Frame, type PagePoint } from '../../../domain/viewer/camera';
import type { PageSize } from '../../../domain/plans/plan';

export const FIT: Camera = { x: 0.5, y: 0.5, span: 1 };
export const ZOOM_STEP = 2;

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface Viewport {
  frame: Frame;
  /** Follows the fingers, without React. */
  live: SharedValue<Camera>;
  /** Where the camera last came to rest, or is heading. Pictures and pins are made for this one. */
  settled: Camera;
  settle: (camera: Camera) => void;
  glideTo: (camera: Camera) => void;
  resize: (size: Pick<Frame, 'width' | 'height'>) => void;
}

/** A point to go to, each time that its key changes. */
export interface Focus extends PagePoint {
  key: unknown;
}

export function useViewport({ widthPt, heightPt }: PageSize, focus?: Focus): Viewport {
  const pixelRatio = useWindowDimensions().scale;
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const [settled, settle] = useState(FIT);
  const live = useSharedValue(FIT);
  const frame = useMemo(
    () => ({ widthPt, heightPt, width, height, pixelRatio }),
    [widthPt, heightPt, width, height, pixelRatio],
  );

  const glideTo = useCallback(
    (camera: Camera) => {
      settle(camera);
      live.set(withTiming({ ...camera }, GLIDE));
    },
    [live],
  );

  const resize = useCallback<Viewport['resize']>((size) => {
    // In a browser, a screen that another covers has no size.
    if (size.width === 0 || size.height === 0) return;
    setWidth(size.width);
    setHeight(size.height);
  }, []);

  const [visit, setVisit] = useState<{ key: unknown; camera?: Camera; isFirst: boolean }>();
  if (width > 0 && (!visit || visit.key !== focus?.key)) {
    const camera = focus && focusedOn(settled, frame, focus);
    setVisit({ key: focus?.key, camera, isFirst: !visit });
    if (camera) settle(camera);
  }
  useLayoutEffect(() => {
    if (visit?.camera) live.set(visit.isFirst ? visit.camera : withTiming({ ...visit.camera }, GLIDE));
  }, [visit, live]);

  return useMemo(() => ({ frame, live, settled, settle, glideTo, resize }), [frame, live, settled, glideTo, resize]);
}
