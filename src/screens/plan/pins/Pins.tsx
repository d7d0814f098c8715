import { memo, useMemo } from 'react';
import { Platform } from 'react-native';
import type { Order } from '../../../domain/order/order';
import { dpPerPt, visibleBox, type Camera, type Frame } from '../../../domain/viewer/camera';
import { labelBox, leaderDp, touches } from '../../../domain/viewer/pin-layout';
import type { SheetPin } from '../../../domain/viewer/sheets';
import type { Dragging } from './Draggable';
import { layOutPins, type LaidPin } from './lay-out-pins';
import { Marks } from './Marks';
import { Pin } from './Pin';

/** Pins this far outside the view are ready before a pan brings them in. */
const MARGIN_DP = 240;

/** Past this many, only pins with a label are views, and the rest are drawn together. */
const MOST_VIEWS = 100;

interface Props {
  pins: SheetPin[];
  order: Order;
  frame: Frame;
  camera: Camera;
  selectedId?: string;
  onPress: (doorId: string) => void;
  dragging?: Dragging;
}

function mostWanted(pins: LaidPin[], camera: Camera, frame: Frame): Set<LaidPin> {
  if (pins.length <= MOST_VIEWS) return new Set(pins);
  const offCentre = ({ x, y, selected }: LaidPin) =>
    selected
      ? 0
      : Math.max(
          (Math.abs(x - camera.x) * frame.widthPt) / frame.width,
          (Math.abs(y - camera.y) * frame.heightPt) / frame.height,
        );
  const labelled = pins.filter((pin) => pin.side).sort((a, b) => offCentre(a) - offCentre(b));
  return new Set(labelled.slice(0, MOST_VIEWS));
}

/** The route and the pins in and around the view, for `OnSheet`. */
export const Pins = memo(function Pins({ pins, order, frame, camera, selectedId, onPress, dragging }: Props) {
  const { span } = camera;
  const laid = useMemo(() => layOutPins(pins, order, frame, span, selectedId), [pins, order, frame, span, selectedId]);
  const scale = dpPerPt(camera, frame);
  const leader = leaderDp(scale);
  const box = visibleBox(camera, frame, MARGIN_DP);
  const near = laid.filter((pin) => touches(box, labelBox(pin, null, leader)));
  const views = mostWanted(near, camera, frame);
  return (
    <>
      <Marks
        // Android draws an SVG into one bitmap, on its main thread.
        box={Platform.OS === 'android' ? visibleBox(camera, frame, 0) : box}
        scale={scale}
        route={laid.filter((pin) => pin.stop)}
        crowd={near.filter((pin) => !views.has(pin))}
      />
      {near
        .filter((pin) => views.has(pin))
        .map(({ door, assessment, unconfirmed, stop, x, y, side, selected }) => (
          <Pin
            key={door.id}
            xPt={x * frame.widthPt}
            yPt={y * frame.heightPt}
            leader={side ? leader : 0}
            {...{ door, assessment, unconfirmed, stop, side, selected, onPress, dragging }}
          />
        ))}
    </>
  );
});
