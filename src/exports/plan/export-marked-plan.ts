import { requireFile } from '../../data/order-files';
import type { OrderState } from '../../domain/order/state';
import { MAX_PLAN_BYTES } from '../../domain/plans/plan';
import { markedPlans, unplacedCount, type PlanOptions } from '../../domain/report/marked-plan';
import { inParts } from '../../domain/report/parts';
import { chosenLabels } from '../../domain/report/surveyed-door';
import type { Task } from '../../domain/task';
import type { Wording } from '../../i18n/wording';
import type { LocalFile } from '../../ports';
import { writeParts, type PdfServices } from '../pdf/write-parts';

/** The current plans with their doors marked: one PDF, or several where it would outgrow the largest plan allowed. */
export async function exportMarkedPlan(
  services: PdfServices,
  state: OrderState,
  options: PlanOptions,
  wording: Wording,
  task: Task,
): Promise<LocalFile[]> {
  const { order } = state;
  const unplaced = unplacedCount(state, options.floors);
  const located = await Promise.all(
    markedPlans(state, options).map(async (marked) => ({
      ...marked,
      ...(await requireFile(services.files, order.id, marked.plan.file)),
    })),
  );
  return writeParts(
    services,
    {
      order,
      title: wording.t('pdf.markedPlan'),
      floors: chosenLabels(state, options.floors),
      parts: inParts(located, { weigh: ({ size }) => size, most: MAX_PLAN_BYTES }),
      draw(plans, edition, { report }) {
        report({ fraction: 0.5 });
        return services.background.drawMarkedPlan({ order, plans, unplaced, ...edition });
      },
    },
    wording,
    task,
  );
}
