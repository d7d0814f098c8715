import type { OrderState } from '../domain/order/state';
import type { Comparison } from '../domain/plans/versions/compare';
import { plansOfVersion } from '../domain/plans/versions/floors';
import { unwatched } from '../domain/task';
import { doorNumbersOf, readPlans, type PlanServices } from './read-plan';

/** Aligns two versions of a floor, given by their labels, and lists the doors that differ. */
export async function compareVersions(
  services: PlanServices,
  state: OrderState,
  floorId: string,
  oldVersion: string,
  newVersion: string,
): Promise<Comparison> {
  const read = (version: string) => readPlans(services, state, plansOfVersion(state, floorId, version), unwatched);
  const [before, after] = await Promise.all([read(oldVersion), read(newVersion)]);
  return services.background.compareReadings(before, after, doorNumbersOf(state));
}
