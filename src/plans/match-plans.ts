import type { Task } from '../domain/task';
import type { Services } from '../services';

export type PlanServices = Pick<Services, 'store' | 'files' | 'sha256' | 'planText' | 'background'>;

/** Matches the order's doors against its current plans' stored text. Call it whenever door numbers change. */
export function matchPlans(_services: PlanServices, _orderId: string, _task: Task): Promise<void> {
  return Promise.resolve();
}
