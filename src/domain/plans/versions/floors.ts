import { naturalKey, normaliseNumber, sortByKey } from '../../doors/number';
import { groupBy } from '../../group-by';
import { memoize } from '../../memoize';
import { put, remove, type Edit } from '../../merge/edit';
import type { OrderState } from '../../order/state';
import { pinOwners } from '../pin';
import { floorId, type Floor, type Plan } from '../plan';

export interface Version {
  label: string;
  isCurrent: boolean;
  /** Its PDFs, by title. */
  plans: Plan[];
  /** Earlier versions' PDFs that none of its own replaces, and that stay in use with it. */
  kept: Plan[];
}

export interface FloorVersions {
  id: string;
  label: string;
  /** In the order in which they were imported. */
  versions: Version[];
}

/** A PDF that has not taken over yet has no say. */
export function isKeptBy(sheets: Pick<Plan, 'keptPlans'>[], planId: string): boolean {
  const says = sheets.map(({ keptPlans }) => keptPlans?.includes(planId));
  return says.includes(true) && !says.includes(false);
}

function versionsAmong(oldestFirst: Plan[], floor: Floor | undefined): Version[] {
  // A merge can bring a deleted plan back, or take the current version's last sheet away.
  const current = oldestFirst.find(({ versionLabel }) => versionLabel === floor?.currentVersion) ?? oldestFirst.at(-1);
  return Array.from(
    groupBy(oldestFirst, (plan) => plan.versionLabel),
    ([label, sheets]) => ({
      label,
      isCurrent: label === current?.versionLabel,
      plans: sortByKey(sheets, (plan) => naturalKey(plan.title)),
      kept: oldestFirst.filter((plan) => plan.versionLabel !== label && isKeptBy(sheets, plan.id)),
    }),
  );
}

const floorsOf = memoize((plans: OrderState['plans'], floors: OrderState['floors']): FloorVersions[] => {
  const oldestFirst = sortByKey(plans.values(), (plan) => naturalKey(plan.versionLabel)).sort(
    (a, b) => a.importedAt - b.importedAt,
  );
  const grouped = Array.from(
    groupBy(oldestFirst, (plan) => floorId(plan.floorLabel)),
    ([id, ofFloor]) => ({ id, label: ofFloor[0].floorLabel, versions: versionsAmong(ofFloor, floors.get(id)) }),
  );
  return sortByKey(grouped, (floor) => naturalKey(floor.label));
});

/** The floors that have plans, in natural order. */
export function floorsWithVersions(state: Pick<OrderState, 'plans' | 'floors'>): FloorVersions[] {
  return floorsOf(state.plans, state.floors);
}

export function versionsOf(state: OrderState, floor: string): Version[] {
  return floorsWithVersions(state).find(({ id }) => id === floor)?.versions ?? [];
}

export function versionNamed(versions: Version[], typed: string): Version | undefined {
  return versions.find(({ label }) => normaliseNumber(label) === normaliseNumber(typed));
}

export function plansOfVersion(state: OrderState, floor: string, versionLabel: string | undefined): Plan[] {
  const version = versionsOf(state, floor).find(({ label }) => label === versionLabel);
  return version ? [...version.plans, ...version.kept] : [];
}

/** Takes a PDF that was kept from an earlier version out of the version that has these sheets. */
export function leaveOut(sheets: Plan[], planId: string): Edit[] {
  return sheets.map(({ id, keptPlans }) =>
    put('plan', id, { keptPlans: keptPlans?.filter((kept) => kept !== planId) }),
  );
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
    put('floor', floor, { currentVersion: versions.find(({ isCurrent }) => isCurrent)?.label ?? versionLabel }),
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
