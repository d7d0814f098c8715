import { AppError } from '../errors';
import type { PageSize, Plan } from '../plans/plan';

const OVERVIEW_LONG_SIDE_PX = 2048;

export const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };

export function pageSizeOf(plan: Plan, page: number): PageSize {
  const size = plan.pages[page - 1];
  if (!size) throw new AppError('planDamaged');
  return size;
}

export function overviewWidthPx({ widthPt, heightPt }: PageSize): number {
  return Math.ceil(OVERVIEW_LONG_SIDE_PX * Math.min(1, widthPt / heightPt));
}
