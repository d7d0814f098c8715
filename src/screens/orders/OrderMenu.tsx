import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteOrder } from '../../data/order-files';
import { orderListQuery } from '../../data/order-list';
import { editOrder } from '../../data/write-order';
import { put } from '../../domain/merge/edit';
import type { Order } from '../../domain/order/order';
import { useServices } from '../../hooks/services';
import { useConfirm } from '../../ui/confirm';
import { Menu, type MenuItem } from '../../ui/Menu';
import { useAction } from '../../ui/use-action';
import { NameDialog } from './NameDialog';

interface Props {
  order: Order;
  /** Above Rename and Delete. */
  items?: (MenuItem | false)[];
  beforeDelete?: () => void;
}

export function OrderMenu({ order, items = [], beforeDelete }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = services;
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState(false);

  const askToDelete = useAction(async () => {
    const summaries = await store.queries.query(orderListQuery(store));
    const unsent = summaries.some((summary) => summary.order.id === order.id && summary.unsent);
    const message = [unsent && t('orders.deleteUnsent'), t('orders.deleteMessage')].filter(Boolean).join('\n\n');
    if (
      !(await confirm({
        title: t('orders.deleteTitle', { name: order.name }),
        message,
        action: t('common.delete'),
        danger: true,
      }))
    )
      return;
    beforeDelete?.();
    await deleteOrder(services, order.id);
  });

  return (
    <>
      <Menu
        label={t('orders.more', { name: order.name })}
        items={[
          ...items,
          { label: t('orders.rename'), icon: 'pencil-outline', onPress: () => setRenaming(true) },
          { label: t('orders.deleteOrder'), icon: 'trash-can-outline', danger: true, onPress: askToDelete },
        ]}
      />
      {renaming && (
        <NameDialog
          title={t('orders.rename')}
          names={order}
          onClose={() => setRenaming(false)}
          onSubmit={(names) => editOrder(store, order.id, () => [put('order', order.id, names)])}
        />
      )}
    </>
  );
}
