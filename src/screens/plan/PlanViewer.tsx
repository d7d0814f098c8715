import { useDeferredValue, useImperativeHandle, useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderState } from '../../domain/order/state';
import type { Spot } from '../../domain/plans/pin';
import { pointSeenAt, sheetBox, zoomedBy, type ScreenPoint } from '../../domain/viewer/camera';
import { pageSizeOf } from '../../domain/viewer/page';
import { pinNear } from '../../domain/viewer/pin-layout';
import { pinsOn, type Sheet } from '../../domain/viewer/sheets';
import { Column } from '../../ui/layout';
import type { Dragging } from './pins/Draggable';
import { Pins } from './pins/Pins';
import { OnSheet } from './stage/OnSheet';
import { SheetImage, SheetStatus } from './stage/SheetImage';
import { Stage } from './stage/Stage';
import { useSheetImages } from './stage/use-sheet-images';
import { useViewport, ZOOM_STEP } from './stage/use-viewport';
import { ZoomButtons } from './stage/ZoomButtons';
import { useSteady } from './use-steady';

/** The spot that is seen at a point of the viewer, or else in its middle. */
export type SpotFinder = (at?: ScreenPoint) => Spot | null;

interface Props extends Sheet {
  state: OrderState;
  /** The view goes to this door's pin. */
  followedId?: string;
  /** This door's pin stands out. */
  selectedId?: string;
  /** Door ids in walking order. */
  route?: readonly string[];
  onPressDoor: (doorId: string) => void;
  /** While it is given, every tap names a spot, and a cross marks the middle. */
  onPressSpot?: (spot: Spot) => void;
  /** While it is given, pins can be dragged. */
  dragging?: Dragging;
  ref?: Ref<SpotFinder>;
}

function SheetViewer({
  state,
  plan,
  page,
  followedId,
  selectedId,
  route,
  onPressDoor,
  onPressSpot,
  dragging,
  ref,
}: Props) {
  const { t } = useTranslation();
  const pins = useMemo(() => pinsOn(state, { plan, page }, route), [state, plan, page, route]);
  const followed = pins.find(({ door }) => door.id === followedId);
  const viewport = useViewport(pageSizeOf(plan, page), followed && { ...followed, key: followedId });
  const { frame, settled, live, glideTo } = viewport;
  const images = useSheetImages(state.order.id, { plan, page }, viewport);
  // The engine gets its order first, and draws while the pins are laid out.
  const pinsCamera = useDeferredValue(settled);
  const onPress = useSteady(onPressDoor);

  const spotAt: SpotFinder = (at = { left: frame.width / 2, top: frame.height / 2 }) => {
    const point = pointSeenAt(at, live.get(), frame);
    return point && { page, ...point };
  };
  useImperativeHandle(ref, () => spotAt);

  function onTap(at: ScreenPoint): void {
    if (onPressSpot) {
      const spot = spotAt(at);
      if (spot) onPressSpot(spot);
      return;
    }
    const { left, top, width, height } = sheetBox(live.get(), frame);
    const onScreen = pins.map(({ door, x, y }) => ({ door, left: left + x * width, top: top + y * height }));
    const meant = pinNear(onScreen, at);
    if (meant === 'several') glideTo(zoomedBy(settled, frame, ZOOM_STEP, at));
    else if (meant) onPressDoor(meant.door.id);
  }

  return (
    <Column grow>
      <Stage
        label={t('viewer.plan')}
        viewport={viewport}
        onTap={onTap}
        aiming={Boolean(onPressSpot)}
        controls={
          <OnSheet viewport={viewport}>
            <Pins order={state.order} camera={pinsCamera} {...{ pins, frame, selectedId, onPress, dragging }} />
          </OnSheet>
        }
      >
        <OnSheet viewport={viewport}>
          <SheetImage
            label={t('viewer.drawing', { floor: plan.floorLabel, version: plan.versionLabel })}
            page={frame}
            images={images}
          />
        </OnSheet>
      </Stage>
      <SheetStatus sheets={[images]} />
      <ZoomButtons viewport={viewport} />
    </Column>
  );
}

/** A sheet with its pins. Each sheet starts with a camera of its own. */
export function PlanViewer(props: Props) {
  return <SheetViewer key={`${props.plan.id}/${props.page}`} {...props} />;
}
