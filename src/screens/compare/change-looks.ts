import type { DoorChange } from '../../domain/plans/versions/compare';
import type { Rgb } from '../../ports';
import type { IconName } from '../../ui/Icon';
import type { Tone } from '../../ui/Notice';

/** Apart also for red-green blind eyes. Printed over each other, they give near black. */
export const TINTS: Record<'old' | 'new', Rgb> = { old: [235, 45, 25], new: [0, 115, 240] };

export const CHANGE_LOOKS: Record<DoorChange['kind'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'plus-circle', tone: 'blue' },
  removed: { icon: 'minus-circle', tone: 'error' },
  moved: { icon: 'arrow-right-circle', tone: 'warning' },
  resized: { icon: 'arrow-expand-horizontal', tone: 'warning' },
};
