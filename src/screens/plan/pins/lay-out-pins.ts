import { assess } from '../../../domain/measuring/assessment';
import type { Order } from '../../../domain/order/order';
import { dpPerPt, type Frame } from '../../../domain/viewer/camera';
import { labelSides, leaderDp, type Side, type Unlaid } from '../../../domain/viewer/pin-layout';
import type { SheetPin } from '../../../domain/viewer/sheets';
import { labelSizeOf, type LabelContent } from './PinLabel';

/** A pin at one zoom, in dp from the sheet's top left. */
export type LaidPin = SheetPin & LabelContent & Unlaid & { side: Side };

/** It depends on the zoom alone, so that no label changes sides while the plan is panned. */
export function layOutPins(pins: SheetPin[], order: Order, frame: Frame, span: number, selectedId?: string): LaidPin[] {
  const scale = dpPerPt({ span }, frame);
  const unlaid = pins.map((pin) => {
    const content = { ...pin, assessment: assess(pin.door, order) };
    return Object.assign(content, {
      left: pin.x * frame.widthPt * scale,
      top: pin.y * frame.heightPt * scale,
      labelSize: labelSizeOf(content),
      selected: pin.door.id === selectedId,
    });
  });
  const sides = labelSides(unlaid, leaderDp(scale));
  return unlaid.map((pin, index) => Object.assign(pin, { side: sides[index] ?? null }));
}
