import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { floorsWithVersions } from '../../domain/plans/versions/floors';
import { useServices } from '../../hooks/services';
import { compareVersions } from '../../plans/compare-versions';
import { Choice } from '../../ui/Choice';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Column, Row, Rule } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Failure } from '../shell/Failure';
import type { OrderScreenProps } from '../shell/routes';
import { ComparisonView } from './ComparisonView';
import { ARRANGEMENTS, type Arrangement } from './SheetPairView';

const AGES = ['old', 'new'] as const;
const HALF = { flexGrow: 1, flexBasis: 280 };

export function CompareScreen({ state, route }: OrderScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { orderId, floorId } = route.params;
  const floor = floorsWithVersions(state).find(({ id }) => id === floorId);
  const versions = floor?.versions ?? [];
  const [arrangement, setArrangement] = useState<Arrangement>('overlay');
  const [chosen, setChosen] = useState({
    old: versions.findLast(({ isCurrent }) => !isCurrent)?.label ?? '',
    new: versions.find(({ isCurrent }) => isCurrent)?.label ?? '',
  });
  const {
    data: comparison,
    error,
    refetch,
  } = useQuery({
    queryKey: ['comparison', orderId, floorId, chosen],
    queryFn: () => compareVersions(services, state, floorId, chosen.old, chosen.new),
    enabled: versions.length > 1,
    gcTime: 0,
  });

  function choose(age: (typeof AGES)[number], label: string): void {
    const next = { ...chosen, [age]: label };
    setChosen(next.old === next.new ? { old: chosen.new, new: chosen.old } : next);
  }

  if (versions.length < 2)
    return (
      <Screen title={t('compare.title')} subtitle={floor?.label}>
        <EmptyState title={t('compare.emptyTitle')} message={t('compare.emptyMessage')} />
      </Screen>
    );

  return (
    <Screen title={t('compare.title')} subtitle={floor?.label}>
      <Row wrap pad="s">
        <Row style={HALF}>
          {AGES.map((age) => (
            <Column grow key={age}>
              <Select
                hideLabel
                label={t(`compare.${age}Version`)}
                options={versions.map(({ label, isCurrent }) => ({
                  value: label,
                  label: `${t(`compare.${age}`)}: ${label}`,
                  detail: isCurrent ? t('compare.current') : undefined,
                }))}
                value={chosen[age]}
                onChange={(label) => choose(age, label)}
              />
            </Column>
          ))}
        </Row>
        <Column style={HALF}>
          <Choice
            hideLabel
            label={t('compare.view')}
            options={ARRANGEMENTS.map((value) => ({ value, label: t(`compare.${value}`) }))}
            value={arrangement}
            onChange={setArrangement}
          />
        </Column>
      </Row>
      <Rule />
      {comparison && <ComparisonView key={JSON.stringify(chosen)} {...{ state, comparison, arrangement }} />}
      {!comparison && (error ? <Failure error={error} onRetry={() => void refetch()} /> : <Loading />)}
    </Screen>
  );
}
