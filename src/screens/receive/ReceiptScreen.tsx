import { useTranslation } from 'react-i18next';
import { numberClashes } from '../../domain/order/doors';
import type { Receipt } from '../../handover/receive';
import { useOrder } from '../../hooks/order';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Page, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useStack } from '../shell/routes';

/** Sums up what a receive brought. */
export function ReceiptScreen({ orderId, outcome, news, filesLacking }: Receipt) {
  const { t } = useTranslation();
  const navigation = useStack();
  const state = useOrder(orderId);
  if (!state) return <Loading />;

  const sorts = (Object.keys(news) as (keyof typeof news)[]).filter((sort) => news[sort] > 0);
  const conflictCount = state.conflicts.length + numberClashes(state).length;
  const openOrder = () => navigation.replace('Order', { orderId });
  const openConflicts = () => {
    const params = { orderId };
    navigation.reset({
      index: 2,
      routes: [{ name: 'Tabs' }, { name: 'Order', params }, { name: 'Conflicts', params }],
    });
  };

  return (
    <Screen
      title={t('handover.receiveTitle')}
      footer={<Button grow kind="primary" label={t('handover.openOrder')} onPress={openOrder} />}
    >
      <Page tabIndex={0}>
        <Notice
          tone={outcome === 'nothingNew' ? 'blue' : 'ok'}
          title={t(`handover.outcome.${outcome}`)}
          message={[state.order.name, state.order.siteLabel].filter(Boolean).join(' · ')}
        />
        {conflictCount > 0 && (
          <Notice tone="warning" icon="call-split" title={t('orders.conflicts', { count: conflictCount })}>
            <Button label={t('handover.resolve')} onPress={openConflicts} />
          </Notice>
        )}
        {filesLacking > 0 && (
          <Notice
            tone="warning"
            title={t('handover.filesLacking', { count: filesLacking })}
            message={t('handover.filesLackingHint')}
          />
        )}
        {sorts.length > 0 && (
          <Section rows title={t('handover.whatCame')}>
            {sorts.map((sort) => (
              <ListRow
                key={sort}
                title={t(`handover.news.${sort}`)}
                trailing={<Text variant="figure">{news[sort]}</Text>}
              />
            ))}
          </Section>
        )}
      </Page>
    </Screen>
  );
}
