import { reportDotOf, type Door } from '../doors/door';
import { groupBy } from '../group-by';
import { memoize } from '../memoize';
import { activeDoors, attachmentsOf, droppedDoors } from '../order/doors';
import type { OrderState } from '../order/state';

const GROUPS = ['issue', 'report', 'attached'] as const;

export interface ReportGroup {
  group: (typeof GROUPS)[number];
  doors: Door[];
}

/** The doors of which there is something to tell, the most urgent group first. Empty groups are left out. */
export const reportGroups = memoize((state: OrderState): ReportGroup[] => {
  const groupOf = (door: Door) => reportDotOf(door) ?? (attachmentsOf(state, door.id).length > 0 ? 'attached' : null);
  const byGroup = groupBy([...activeDoors(state), ...droppedDoors(state)], groupOf);
  return GROUPS.flatMap((group) => {
    const doors = byGroup.get(group);
    return doors ? { group, doors } : [];
  });
});
