import { sha256Of } from '../order/files';
import type { Plan } from '../plans/plan';
import type { PrintedPin } from './surveyed-door';

// The report's pictures are kept beside their originals, so that the next export finds them ready.

export const CROP_ASPECT = 4 / 3;

/** About five metres at 1:50: the door, and enough of its rooms to find it by. */
const CROP_WIDTH_PT = 290;

/** A photo at the size that it is printed in. */
export function printNameOf(photoFile: string): string {
  return `${sha256Of(photoFile)}.print.jpg`;
}

/** The part of the plan around a pin. A small sheet has a small scale, so less of it is shown. */
export function cropOf(pin: PrintedPin | null, plans: Plan[]) {
  const plan = plans.find(({ id }) => id === pin?.planId);
  const sheet = pin && plan?.pages[pin.page - 1];
  if (!plan || !sheet) return null;
  const widthPt = Math.min(CROP_WIDTH_PT, Math.max(sheet.widthPt, sheet.heightPt) / 5);
  const [width, height] = [widthPt / sheet.widthPt, widthPt / CROP_ASPECT / sheet.heightPt];
  return {
    plan,
    page: pin.page,
    region: { x: pin.x - width / 2, y: pin.y - height / 2, width, height },
    name: `${sha256Of(plan.file)}.print-${pin.page}-${Math.round(pin.x * 1e5)}-${Math.round(pin.y * 1e5)}.jpg`,
  };
}
