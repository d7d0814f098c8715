import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { OrderState } from '../../domain/order/state';
import type { Comparison, DoorChange } from '../../domain/plans/versions/compare';
import type { SheetRef } from '../../domain/plans/versions/pair-sheets';
import { pairShowing } from '../../domain/viewer/change-marks';
import { doorByNumber } from '../../domain/order/doors';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { themedStyles } from '../../ui/theme';
import { useStack } from '../shell/routes';
import { ChangeList } from './ChangeList';
import { SheetPairView, type Arrangement, type Visit } from './SheetPairView';

interface Props {
  state: OrderState;
  comparison: Comparison;
  arrangement: Arrangement;
}

/** The drawings, and the list of changes that leads through them. */
export function ComparisonView({ state, comparison, arrangement }: Props) {
  const { t } = useTranslation();
  const navigation = useStack();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { pairs, changes } = comparison;
  const [pair, setPair] = useState((changes[0] && pairShowing(pairs, changes[0])) ?? pairs[0]);
  const [visit, setVisit] = useState<Visit>();
  const [oldPlan, newPlan] = [pair?.before, pair?.after].map((sheet) => sheet && state.plans.get(sheet.planId));
  const orderId = state.order.id;

  /** For a change on a sheet that only one of the versions has. */
  function openAlone({ number, before, after }: DoorChange): void {
    const { planId, page } = after ?? before ?? {};
    navigation.navigate('Plan', { orderId, planId, page, doorId: doorByNumber(state, number)?.id });
  }

  function goTo(change: DoorChange): void {
    const showing = pairShowing(pairs, change);
    setVisit({ change });
    if (showing) setPair(showing);
    else openAlone(change);
  }

  const nameOf = ({ planId, page }: SheetRef) =>
    `${t('viewer.page')} ${page} · ${state.plans.get(planId)?.title ?? ''}`;

  return (
    <View style={width > height ? styles.across : styles.down}>
      <Column grow>
        {pairs.length > 1 && (
          <Column pad="s">
            <Select
              hideLabel
              label={t('viewer.sheet')}
              options={pairs.map((value) => ({
                value,
                label: nameOf(value.after),
                detail: `${t('compare.old')}: ${nameOf(value.before)}`,
              }))}
              value={pair}
              onChange={setPair}
            />
          </Column>
        )}
        {pair && oldPlan && newPlan ? (
          <SheetPairView
            key={pairs.indexOf(pair)}
            {...{ orderId, pair, oldPlan, newPlan, changes, visit, arrangement }}
          />
        ) : (
          <EmptyState title={t('compare.unpairedTitle')} message={t('compare.unpairedMessage')} />
        )}
      </Column>
      <View style={width > height ? styles.beside : styles.below}>
        <ChangeList comparison={comparison} chosen={visit?.change} onPress={goTo} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ ink }) => ({
  across: { flex: 1, flexDirection: 'row' },
  down: { flex: 1 },
  beside: { width: '38%', maxWidth: 340, borderLeftWidth: 1, borderColor: ink },
  below: { height: '30%', borderTopWidth: 1, borderColor: ink },
}));
