import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderState } from '../../domain/order/state';
import { floorsWithVersions } from '../../domain/plans/versions/floors';
import { useServices } from '../../hooks/services';
import { checkPlanFile, importPlan, type PlanLabels } from '../../plans/import-plan';
import { warmUp } from '../../plans/read-plan';
import type { LocalFile } from '../../ports';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Footer } from '../../ui/Screen';
import { useRunTask } from '../../ui/tasks';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { BesidePlan } from '../doors/BesidePlan';
import { useStack } from '../shell/routes';
import { FloorSection } from './FloorSection';
import { ImportPlanDialog } from './ImportPlanDialog';
import { MatchSummary } from './MatchSummary';

interface Props {
  state: OrderState;
  dropped: LocalFile | null;
  onDropTaken: () => void;
}

/** The order's Plans view. A dropped PDF is imported as if it had been picked. */
export function PlansView({ state, dropped, onDropTaken }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const orderId = state.order.id;
  const [file, setFile] = useState<LocalFile | null>(null);

  // A file that cannot be imported is refused before the user types its labels.
  const offer = useAction(async (given: LocalFile | null) => {
    const picked = given ?? (await services.exchange.pick('plan'));
    if (picked) warmUp(services, picked.uri, (await checkPlanFile(services, picked)).length);
    setFile(picked);
  });
  const start = useAction((picked: LocalFile, labels: PlanLabels) =>
    runTask(t('plans.reading', { name: picked.name }), (task) => importPlan(services, orderId, picked, labels, task)),
  );
  const takeDrop = useEffectEvent((given: LocalFile) => {
    onDropTaken();
    offer(given);
  });
  useEffect(() => {
    if (dropped) takeDrop(dropped);
  }, [dropped]);

  const importButton = {
    kind: 'primary',
    icon: 'file-import-outline',
    label: t('plans.import'),
    onPress: () => offer(null),
  } as const;
  return (
    <>
      {state.plans.size === 0 ? (
        <EmptyState title={t('plans.emptyTitle')} message={t('plans.emptyMessage')}>
          <Button {...importButton} />
        </EmptyState>
      ) : (
        <BesidePlan state={state} onPressDoor={(doorId) => navigation.navigate('Position', { orderId, doorId })}>
          <LongList
            data={floorsWithVersions(state)}
            extraData={state}
            keyExtractor={(floor) => floor.id}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<MatchSummary state={state} />}
            renderItem={({ item }) => (
              <Column style={styles.floor}>
                <FloorSection state={state} floor={item} />
              </Column>
            )}
          />
          <Footer>
            <Button grow {...importButton} />
          </Footer>
        </BesidePlan>
      )}
      {file && (
        <ImportPlanDialog
          state={state}
          fileName={file.name}
          onSubmit={(labels) => start(file, labels)}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: space.m }, floor: { paddingTop: space.m } });
