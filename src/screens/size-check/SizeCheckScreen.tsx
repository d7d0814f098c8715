import { nominalOf } from '../../domain/doors/door';
import { groupBy } from '../../domain/group-by';
import type { OrderState } from '../../domain/order/state';
import { questionsOf } from '../../domain/plans/questions';
import { checkSizes, isDifference, listedFromPlan, SIZE_RESULTS, type Difference } from '../../domain/plans/size-check';
import { useWording } from '../../hooks/settings';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Fact, Facts, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PlanCrop } from '../plan/PlanCrop';
import { CardList, DoorCard } from '../review/CardList';
import { ShowOnPlan } from '../review/ShowOnPlan';
import type { OrderScreenProps } from '../shell/routes';
import { SizeButtons } from './SizeButtons';

function DifferenceCard({ state, difference }: { state: OrderState; difference: Difference }) {
  const { t, size } = useWording();
  const { order } = state;
  const { door, placement, stated } = difference;
  const sizes = { list: size(nominalOf(door)), plan: size(stated) };
  const converted = size(listedFromPlan(stated, order.sizeBasis));
  return (
    <DoorCard door={door} action={<ShowOnPlan orderId={order.id} doorId={door.id} />}>
      <PlanCrop orderId={order.id} plan={placement.plan} spot={placement.hit} height={280} />
      {questionsOf(state).has(door.id) && <Notice tone="warning" title={t('review.pinUnconfirmed')} />}
      <Row align="flex-start">
        {(['list', 'plan'] as const).map((source) => (
          <Column key={source} grow>
            <Text variant="caption" colour="muted">
              {t(`review.size.${source}`)}
            </Text>
            <Text variant="figure">{sizes[source]}</Text>
          </Column>
        ))}
      </Row>
      {converted !== sizes.plan && <Text variant="small">{t('review.size.converted', { size: converted })}</Text>}
      <Row wrap>
        <SizeButtons order={order} difference={difference} />
      </Row>
    </DoorCard>
  );
}

/** List against plan: how the placed doors compare, and each difference, the open ones first. */
export function SizeCheckScreen({ state }: OrderScreenProps<'SizeCheck'>) {
  const { t } = useWording();
  const checks = checkSizes(state);
  const byResult = groupBy(checks, ({ result }) => result);
  const differences = checks.filter(isDifference).sort((a, b) => Number(a.kept) - Number(b.kept));
  const summary = (
    <Column gap="m">
      <Section title={t('review.size.summary')} rows>
        <Facts>
          {SIZE_RESULTS.map((result) => (
            <Fact
              key={result}
              label={t(`review.size.result.${result}`)}
              value={String(byResult.get(result)?.length ?? 0)}
            />
          ))}
        </Facts>
      </Section>
      {differences.length === 0 && <Notice title={t('review.size.noneTitle')} message={t('review.size.noneMessage')} />}
    </Column>
  );
  return (
    <Screen title={t('review.size.title')} subtitle={state.order.name}>
      <CardList items={differences} keyOf={({ door }) => door.id} header={summary}>
        {(difference) => <DifferenceCard state={state} difference={difference} />}
      </CardList>
    </Screen>
  );
}
