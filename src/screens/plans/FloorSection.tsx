import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { editOrder } from '../../data/write-order';
import type { OrderState } from '../../domain/order/state';
import type { Plan } from '../../domain/plans/plan';
import { leaveOut, type FloorVersions } from '../../domain/plans/versions/floors';
import { useServices } from '../../hooks/services';
import { makeVersionCurrent } from '../../plans/versions';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { useRunTask } from '../../ui/tasks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { useStack } from '../shell/routes';
import { PlanRow } from './PlanRow';

/** A floor's versions, the newest first, each with its PDFs. */
export function FloorSection({ state, floor }: { state: OrderState; floor: FloorVersions }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStack();
  const runTask = useRunTask();
  const orderId = state.order.id;
  const makeCurrent = useAction((version: string) =>
    runTask(t('plans.switching', { version }), (task) =>
      makeVersionCurrent(services, orderId, { floorId: floor.id, versionLabel: version }, task),
    ),
  );
  const leave = useAction((sheets: Plan[], planId: string) =>
    editOrder(services.store, orderId, () => leaveOut(sheets, planId)),
  );

  const compare = floor.versions.length > 1 && (
    <Button
      kind="quiet"
      icon="compare"
      label={t('plans.compare')}
      name={t('plans.compareFloor', { floor: floor.label })}
      onPress={() => navigation.navigate('Compare', { orderId, floorId: floor.id })}
    />
  );
  return (
    <Section title={floor.label} action={compare} rows>
      {[...floor.versions].reverse().map(({ label: version, isCurrent, plans, kept }) => (
        <Column key={version} role="group" aria-label={t('plans.versionNamed', { version })}>
          <Row justify="space-between" style={styles.version}>
            <Text variant="strong">{t('plans.versionNamed', { version })}</Text>
            {isCurrent ? (
              <Badge tone="ok" label={t('plans.current')} />
            ) : (
              <Button
                label={t('plans.use')}
                name={t('plans.useVersion', { version, floor: floor.label })}
                onPress={() => makeCurrent(version)}
              />
            )}
          </Row>
          {plans.map((plan) => (
            <PlanRow key={plan.id} state={state} plan={plan} />
          ))}
          {kept.map((plan) => (
            <PlanRow key={plan.id} state={state} plan={plan} onLeaveOut={() => leave(plans, plan.id)} />
          ))}
        </Column>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ version: { paddingHorizontal: space.m, paddingTop: space.m } });
