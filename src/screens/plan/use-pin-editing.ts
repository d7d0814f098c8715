import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { editOrder } from '../../data/write-order';
import { requireDoor } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { settlePin, type Place } from '../../domain/plans/place-pin';
import { currentPlacements } from '../../domain/plans/placements';
import { useServices } from '../../hooks/services';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';

/** Placing, moving and removing pins. The held door goes where the plan is tapped next; `doorId` is held if it has no pin. */
export function usePinEditing(state: OrderState, doorId: string | undefined) {
  const { t } = useTranslation();
  const { store } = useServices();
  const toast = useToast();
  const [active, setActive] = useState(false);
  const [heldId, hold] = useState(doorId !== undefined && !currentPlacements(state).has(doorId) ? doorId : null);

  const settle = useAction(async (id: string, place: Place | null) => {
    const { number } = requireDoor(state, id);
    await editOrder(store, state.order.id, (latest) => settlePin(latest, id, place));
    hold((held) => (held === id ? null : held));
    if (!place) toast(t('viewer.removed', { number }));
  });

  return { active, setActive, held: heldId === null ? undefined : state.doors.get(heldId), hold, settle };
}
