import { useTranslation } from 'react-i18next';
import { editOrder } from '../../data/write-order';
import { addDoor } from '../../domain/doors/edit-nominal';
import type { OrderState } from '../../domain/order/state';
import { unwatched } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { matchPlans } from '../../plans/match-plans';
import { useAction } from '../../ui/use-action';
import { DoorFormDialog, type DoorValues } from './DoorFormDialog';

interface Props {
  state: OrderState;
  /** What is known of the door already. */
  values?: Partial<DoorValues>;
  onAdded?: (doorId: string) => void;
  onClose: () => void;
}

/** Adds a door that the list lacks, and pins it if a plan has its number. */
export function AddDoorDialog({ state, values = {}, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const orderId = state.order.id;
  const matchAgain = useAction(() => matchPlans(services, orderId, unwatched));
  const add = async ({ number, ...nominal }: DoorValues) => {
    const doorId = services.newId();
    await editOrder(services.store, orderId, () => addDoor(doorId, number, nominal));
    matchAgain();
    onAdded?.(doorId);
  };
  return <DoorFormDialog title={t('doors.add')} state={state} values={values} onSubmit={add} onClose={onClose} />;
}
