import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { draggedBy, zoomedBy, type Camera, type Frame } from '../../../domain/viewer/camera';
import { DRAG_FROM_DP } from './use-gestures';
import { FIT, ZOOM_STEP, type Viewport } from './use-viewport';

const KEY_STEP_DP = 120;
const WHEEL_REST_MS = 60;
const WHEEL_PX_TO_DOUBLE = 240;
const TRACKPAD_PINCH_PX_TO_DOUBLE = 70;

const KEYS: Partial<Record<string, (camera: Camera, frame: Frame) => Camera>> = {
  ArrowLeft: (camera, frame) => draggedBy(camera, frame, KEY_STEP_DP, 0),
  ArrowRight: (camera, frame) => draggedBy(camera, frame, -KEY_STEP_DP, 0),
  ArrowUp: (camera, frame) => draggedBy(camera, frame, 0, KEY_STEP_DP),
  ArrowDown: (camera, frame) => draggedBy(camera, frame, 0, -KEY_STEP_DP),
  '+': (camera, frame) => zoomedBy(camera, frame, ZOOM_STEP),
  '=': (camera, frame) => zoomedBy(camera, frame, ZOOM_STEP),
  '-': (camera, frame) => zoomedBy(camera, frame, 1 / ZOOM_STEP),
  Home: () => FIT,
};

/** The wheel and the keyboard, in a browser. */
export function useMouseAndKeys(
  stage: RefObject<View | null>,
  { frame, live, settled, settle, glideTo }: Viewport,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const moved = KEYS[event.key];
    if (!moved || event.ctrlKey || event.metaKey || event.altKey) return;
    // The screen around the plan may have its own use for these keys.
    event.stopPropagation();
    event.preventDefault();
    glideTo(moved(settled, frame));
  });

  const onWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    event.preventDefault();
    const doublings = -event.deltaY / (event.ctrlKey ? TRACKPAD_PINCH_PX_TO_DOUBLE : WHEEL_PX_TO_DOUBLE);
    live.set(zoomedBy(live.get(), frame, 2 ** doublings, { left: event.clientX - left, top: event.clientY - top }));
  });

  // The Tab key also reaches pins that lie just outside the view.
  const onFocus = useEffectEvent((focused: Element, view: DOMRect) => {
    if (!focused.matches(':focus-visible')) return;
    const { left, right, top, bottom } = focused.getBoundingClientRect();
    const rightDp = Math.max(0, view.left - left) + Math.min(0, view.right - right);
    const downDp = Math.max(0, view.top - top) + Math.min(0, view.bottom - bottom);
    if (rightDp !== 0 || downDp !== 0) glideTo(draggedBy(live.get(), frame, rightDp, downDp));
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = stage.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    let resting: ReturnType<typeof setTimeout> | undefined;
    let pressed = { x: 0, y: 0 };

    function turnWheel(event: WheelEvent): void {
      onWheel(event, element.getBoundingClientRect());
      clearTimeout(resting);
      resting = setTimeout(() => settle({ ...live.get() }), WHEEL_REST_MS);
    }

    // A pin travels with the pointer that drags the plan, and would take the release for a click.
    function dropClickAfterDrag(event: MouseEvent): void {
      if (event.detail > 0 && Math.hypot(event.x - pressed.x, event.y - pressed.y) >= DRAG_FROM_DP)
        event.stopPropagation();
    }

    element.addEventListener('keydown', (event) => onKey(event), options);
    element.addEventListener(
      'focusin',
      ({ target }) => onFocus(target as Element, element.getBoundingClientRect()),
      options,
    );
    element.addEventListener('wheel', turnWheel, options);
    element.addEventListener('pointerdown', (event) => (pressed = event), options);
    element.addEventListener('click', dropClickAfterDrag, options);
    return () => {
      listening.abort();
      clearTimeout(resting);
    };
  }, [stage, live, settle]);
}
