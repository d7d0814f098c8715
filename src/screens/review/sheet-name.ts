import type { TFunction } from 'i18next';
import type { Plan } from '../../domain/plans/plan';

/** "Level 1 · west.pdf · sheet 2" */
export function sheetName(t: TFunction, plan: Plan, page: number): string {
  const saysMore = plan.title.toLowerCase() !== `${plan.floorLabel.toLowerCase()}.pdf`;
  return [plan.floorLabel, saysMore && plan.title, plan.pages.length > 1 && t('review.sheet', { page })]
    .filter(Boolean)
    .join(' · ');
}
