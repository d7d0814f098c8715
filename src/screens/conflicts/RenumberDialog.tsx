import { useTranslation } from 'react-i18next';
import { editOrder } from '../../data/write-order';
import { nominalOf, type Door } from '../../domain/doors/door';
import { editNominal } from '../../domain/doors/edit-nominal';
import { put } from '../../domain/merge/edit';
import type { OrderState } from '../../domain/order/state';
import { useServices } from '../../hooks/services';
import { DoorFormDialog } from '../doors/DoorFormDialog';

export function RenumberDialog({ state, door, onClose }: { state: OrderState; door: Door; onClose: () => void }) {
  const { t } = useTranslation();
  const { store } = useServices();
  return (
    <DoorFormDialog
      title={t('conflicts.renumber')}
      state={state}
      door={door}
      values={{ ...nominalOf(door), number: door.number }}
      onClose={onClose}
      onSubmit={({ number, ...nominal }) =>
        editOrder(store, state.order.id, () => [put('door', door.id, { number }), ...editNominal(door, nominal)])
      }
    />
  );
}
