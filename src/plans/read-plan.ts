import PQueue from 'p-queue';
import { requireFile } from '../data/order-files';
import { readPlanText, savePlanText } from '../data/plan-text';
import { memoize } from '../domain/memoize';
import { activeDoors } from '../domain/order/doors';
import type { OrderState } from '../domain/order/state';
import type { Survey } from '../domain/plans/matching/survey';
import type { Plan } from '../domain/plans/plan';
import type { Reading } from '../domain/plans/versions/pair-sheets';
import { stopIfCancelled, type Task } from '../domain/task';
import type { Services } from '../services';

export type PlanServices = Pick<Services, 'store' | 'files' | 'sha256' | 'planText' | 'background'>;

/** Enough to keep the engine's workers busy while a page is being stored. */
const PAGES_IN_FLIGHT = 10;

const numbersIn = memoize((doors: ReturnType<typeof activeDoors>) => doors.map((door) => door.number));

export function doorNumbersOf(state: OrderState): readonly string[] {
  return numbersIn(activeDoors(state));
}

/** Calls made at once go to different workers, so they all start and open the PDF while the user labels it. */
export function warmUp({ planText }: PlanServices, uri: string, pageCount: number): void {
  void Promise.allSettled(Array.from({ length: Math.min(pageCount, PAGES_IN_FLIGHT) }, () => planText.pageSizes(uri)));
}

/** The stored text, which is read from the PDF where it is missing: at import, and in a received order. */
async function textOf({ store, files, planText }: PlanServices, orderId: string, file: string, page: number) {
  const stored = await readPlanText(store, { orderId, file, page });
  if (stored) return stored;
  const { uri } = await requireFile(files, orderId, file);
  const json = JSON.stringify(await planText.readPage(uri, page));
  await savePlanText(store, { orderId, file, page }, json);
  return json;
}

/** Looks for the order's doors on each plan. It changes nothing in the order. */
export async function readPlans(
  services: PlanServices,
  state: OrderState,
  plans: Plan[],
  task: Task,
  onSurvey?: (survey: Survey) => Promise<void>,
): Promise<Reading[]> {
  const { background } = services;
  const queue = new PQueue({ concurrency: PAGES_IN_FLIGHT });
  const total = plans.reduce((sum, { pages }) => sum + pages.length, 0);
  let done = 0;

  async function survey({ file }: Plan, page: number): Promise<Survey> {
    stopIfCancelled(task);
    const surveyed = await background.surveyPage(
      await textOf(services, state.order.id, file, page),
      doorNumbersOf(state),
    );
    await onSurvey?.(surveyed);
    task.report({ fraction: ++done / total });
    return surveyed;
  }

  async function read(plan: Plan): Promise<Reading> {
    const surveys = await queue.addAll(plan.pages.map((_, index) => () => survey(plan, index + 1)));
    return { plan, surveys, findings: await background.matchPlan(surveys) };
  }

  try {
    return await Promise.all(plans.map(read));
  } finally {
    // After a failure, no page may still be stored once the caller has cleared up.
    queue.clear();
    await queue.onIdle();
  }
}
