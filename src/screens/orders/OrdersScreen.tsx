import { useIsFocused } from '@react-navigation/native';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderListQuery } from '../../data/order-list';
import { orderQuery } from '../../data/order-state';
import { createOrder } from '../../data/write-order';
import { useServices } from '../../hooks/services';
import { useSettings } from '../../hooks/settings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page, Screen } from '../../ui/Screen';
import { OnDroppedFile } from '../shell/OnDroppedFile';
import { useStack } from '../shell/routes';
import { NameDialog } from './NameDialog';
import { OrderCard } from './OrderCard';

/** The orders last worked on are read while the user is still choosing. */
const READ_AHEAD = 3;

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useStack();
  const { store, OrdersActions } = useServices();
  const { thresholds } = useSettings();
  const { data: orders } = useQuery({ ...orderListQuery(store), subscribed: useIsFocused(), throwOnError: true });
  const [creating, setCreating] = useState(false);

  useEffect(() => {
    for (const { order } of orders?.slice(0, READ_AHEAD) ?? [])
      store.queries.query(orderQuery(store, order.id)).catch(noop);
  }, [orders, store]);

  const buttons = (
    <>
      <Button grow kind="primary" icon="plus" label={t('orders.create')} onPress={() => setCreating(true)} />
      <Button grow icon="tray-arrow-down" label={t('orders.receive')} onPress={() => navigation.navigate('Receive')} />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Orders')}
      actions={OrdersActions && <OrdersActions />}
      footer={Boolean(orders?.length) && buttons}
    >
      {orders?.length === 0 ? (
        <EmptyState title={t('orders.emptyTitle')} message={t('orders.emptyMessage')}>
          {buttons}
        </EmptyState>
      ) : (
        <Page>
          {orders?.map((summary) => (
            <OrderCard key={summary.order.id} summary={summary} />
          ))}
        </Page>
      )}
      <OnDroppedFile take={(file) => navigation.navigate('Receive', file)} />
      {creating && (
        <NameDialog
          title={t('orders.newOrder')}
          submitLabel={t('orders.create')}
          onClose={() => setCreating(false)}
          onSubmit={async (names) => {
            const { order } = await createOrder(store, { ...names, thresholds });
            navigation.navigate('Order', { orderId: order.id });
          }}
        />
      )}
    </Screen>
  );
}
