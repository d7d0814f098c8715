import { naturalKey, normaliseNumber, sortByKey } from '../../doors/number';
import { groupBy } from '../../group-by';
import { memoize } from '../../memoize';
import { put, remove, type Edit } from '../../merge/edit';
import type { OrderState } from '../../order/state';
import { pinOwners } from '../pin';
import { floorId, type Plan } from '../plan';

export interface Version {
  label: string;
  isCurrent: boolean;
  /** Its PDFs, by title. */
  plans: Plan[];
}

export interface FloorVersions {
  id: string;
  label: string;
  /** In the order in which they were imported. */
  versions: Version[];
}

const floorsOf = memoize((plans: OrderState['plans'], floors: OrderState['floors']): FloorVersions[] => {
  const oldestFirst = sortByKey(plans.values(), (plan) => naturalKey(plan.versionLabel)).sort(
    (a, b) => a.importedAt - b.importedAt,
  );
  const grouped = Array.from(
    groupBy(oldestFirst, (plan) => floorId(plan.floorLabel)),
    ([id, ofFloor]) => ({
      id,
      label: ofFloor[0].floorLabel,
      versions: Array.from(
        groupBy(ofFloor, (plan) => plan.versionLabel),
        ([label, sheets]) => ({
          label,
          isCurrent: floors.get(id)?.currentVersion === label,
          plans: sortByKey(sheets, (plan) => naturalKey(plan.title)),
        }),
      ),
    }),
  );
  return sortByKey(grouped, (floor) => naturalKey(floor.label));
});

/** The floors that have plans, in natural order. */
export function floorsWithVersions(state: OrderState): FloorVersions[] {
  return floorsOf(state.plans, state.floors);
}

export function versionsOf(state: OrderState, floor: string): Version[] {
  return floorsWithVersions(state).find(({ id }) => id === floor)?.versions ?? [];
}

export function versionNamed(versions: Version[], typed: string): Version | undefined {
  return versions.find(({ label }) => normaliseNumber(label) === normaliseNumber(typed));
}

export function plansOfVersion(state: OrderState, floor: string, versionLabel: string | undefined): Plan[] {
  return versionsOf(state, floor).find(({ label }) => label === versionLabel)?.plans ?? [];
}

/** Adds a plan whose text is still to be read. A floor's first version is current at once, a later one only after that. */
export function addPlan(state: OrderState, { id, ...plan }: Plan, makeCurrent: boolean): Edit[] {
  const floor = floorId(plan.floorLabel);
  const versions = versionsOf(state, floor);
  const joined = versionNamed(versions, plan.versionLabel);
  const versionLabel = joined?.label ?? plan.versionLabel;
  const becomesCurrent = makeCurrent || joined?.isCurrent ? true : undefined;
  return [
    put('plan', id, { ...plan, versionLabel, becomesCurrent }),
    ...(versions.some(({ isCurrent }) => isCurrent) ? [] : [put('floor', floor, { currentVersion: versionLabel })]),
  ];
}

/** Deletes a plan with its pins. If it was the last sheet of the current version, the one before is current again. */
export function removePlan(state: OrderState, planId: string): Edit[] {
  const plan = state.plans.get(planId);
  if (!plan) return [];
  const floor = floorId(plan.floorLabel);
  const left = versionsOf(state, floor).filter(({ plans }) => plans.some(({ id }) => id !== planId));
  const fallback = left.find(({ label }) => label === state.floors.get(floor)?.previousVersion) ?? left.at(-1);
  const pins = [...state.pins.keys()].filter((id) => pinOwners(id).planId === planId);
  return [
    remove('plan', planId),
    ...pins.map((id) => remove('pin', id)),
    ...(left.some(({ isCurrent }) => isCurrent)
      ? []
      : [put('floor', floor, { currentVersion: fallback?.label, previousVersion: undefined })]),
  ];
}
