import { useTranslation } from 'react-i18next';
import { activeDoors } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { reviewList } from '../../domain/plans/questions';
import { checkSizes, isDifference } from '../../domain/plans/size-check';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useStack } from '../shell/routes';

/** "15 of 18 placed", and the ways to what is still open. */
export function MatchSummary({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const orderId = state.order.id;
  const total = activeDoors(state).length;
  if (total === 0) return <Notice title={t('plans.noDoorsTitle')} message={t('plans.noDoorsMessage')} />;

  const checks = checkSizes(state);
  const placed = checks.length;
  const questions = reviewList(state).length;
  const differences = checks.filter((check) => isDifference(check) && !check.kept).length;
  const open = [
    questions > 0 && t('plans.toConfirm', { count: questions }),
    placed < total && t('plans.unplaced', { count: total - placed }),
  ].filter(Boolean);
  const agreed = checks.some(({ stated }) => stated) ? t('plans.noDifferences') : t('plans.noSizes');

  return (
    <Section title={t('plans.matching')} rows>
      <Column gap="s" pad="m">
        <Text variant="heading">{t('plans.placedOf', { placed, total })}</Text>
        <ProgressBar label={t('plans.matching')} fraction={placed / total} />
      </Column>
      <ListRow
        title={t('review.title')}
        detail={open.join('\n') || t('plans.nothingToConfirm')}
        leading={questions > 0 ? <Icon name="alert" colour="warning" /> : <Icon name="map-marker-outline" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Review', { orderId })}
      />
      <ListRow
        title={t('review.size.title')}
        detail={differences > 0 ? t('plans.differences', { count: differences }) : agreed}
        leading={differences > 0 ? <Icon name="alert" colour="warning" /> : <Icon name="ruler" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('SizeCheck', { orderId })}
      />
    </Section>
  );
}
