import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../domain/group-by';
import type { Placement } from '../../domain/plans/placements';
import type { Plan } from '../../domain/plans/plan';
import { plansOfFloor, type Sheet } from '../../domain/viewer/sheets';
import { Column, Row, Rule } from '../../ui/layout';
import { Select } from '../../ui/Select';

interface Props extends Sheet {
  plans: Plan[];
  /** Offers only this floor's plans. */
  floorId?: string;
  /** Those on the plan that is shown. */
  placements: Placement[];
  onChange: (choice: { planId: string; page: number | undefined }) => void;
}

/** Chooses among floors, their sheets and their pages. With only one page in all, it is not there. */
export const SheetPicker = memo(function SheetPicker({ plans, floorId, placements, plan, page, onChange }: Props) {
  const { t } = useTranslation();
  const offered = plansOfFloor(plans.includes(plan) ? plans : [plan, ...plans], floorId);
  const pageCount = plan.pages.length;
  if (offered.length === 1 && pageCount === 1) return null;

  const byFloor = groupBy(offered, ({ floorLabel }) => floorLabel);
  const byPage = groupBy(placements, ({ hit }) => hit.page);
  return (
    <>
      <Row pad="s">
        {offered.length > 1 && (
          <Column grow>
            <Select
              hideLabel
              label={t('viewer.sheet')}
              options={offered.map(({ id, floorLabel, versionLabel, title }) => ({
                value: id,
                label: byFloor.get(floorLabel)?.length === 1 ? floorLabel : `${floorLabel} · ${title}`,
                detail: t('viewer.version', { version: versionLabel }),
              }))}
              value={plan.id}
              onChange={(planId) => onChange({ planId, page: undefined })}
            />
          </Column>
        )}
        {pageCount > 1 && (
          <Column grow>
            <Select
              hideLabel
              label={t('viewer.page')}
              options={plan.pages.map((_, index) => ({
                value: index + 1,
                label: t('viewer.pageOf', { page: index + 1, pageCount }),
                detail: t('door.count', { count: byPage.get(index + 1)?.length ?? 0 }),
              }))}
              value={page}
              onChange={(chosen) => onChange({ planId: plan.id, page: chosen })}
            />
          </Column>
        )}
      </Row>
      <Rule />
    </>
  );
});
