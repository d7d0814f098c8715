import { useState } from 'react';
import { editOrder } from '../../data/write-order';
import { isAddedOnSite, nominalOf, type Door } from '../../domain/doors/door';
import { editNominal } from '../../domain/doors/edit-nominal';
import { governingMeasurement } from '../../domain/measuring/assessment';
import { DIMENSIONS } from '../../domain/measuring/measurement';
import { joinDoors } from '../../domain/merge/choices';
import { put, type Edit } from '../../domain/merge/edit';
import { attachmentsOf } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { unwatched } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { matchPlans } from '../../plans/match-plans';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { DoorFormDialog } from '../doors/DoorFormDialog';
import { Card, CardOption } from './Card';

function DoorFacts({ state, door }: { state: OrderState; door: Door }) {
  const { t, size, length } = useWording();
  const nominal = nominalOf(door);
  const count = attachmentsOf(state, door.id).length;
  const measured = DIMENSIONS.flatMap((dimension) => {
    const taken = governingMeasurement(door, dimension);
    return taken ? `${t(`door.dimension.${dimension}`)} ${length(taken.valueMm)}` : [];
  });
  const origin = t(isAddedOnSite(door) ? 'door.addedOnSite' : 'conflicts.fromList');
  return (
    <Column>
      <Text variant="strong">{measured.join(' · ') || t('door.status.unmeasured')}</Text>
      <Text variant="small" colour="muted">
        {[
          origin,
          size(nominal),
          nominal.type,
          nominal.floor,
          nominal.room,
          count > 0 && t('conflicts.attachments', { count }),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Column>
  );
}

/** Doors that met under one number: one door entered twice, or two that need a number each. */
export function ClashCard({ state, doors }: { state: OrderState; doors: Door[] }) {
  const { t } = useWording();
  const services = useServices();
  const confirm = useConfirm();
  const [renumbering, setRenumbering] = useState<Door | null>(null);

  const matchAgain = useAction(() => matchPlans(services, state.order.id, unwatched));
  const save = async (decide: (now: OrderState) => Edit[]) => {
    await editOrder(services.store, state.order.id, decide);
    matchAgain();
  };
  const join = useAction(async ({ id, number }: Door) => {
    const other = doors.find((door) => door.id !== id);
    const question = {
      title: t('conflicts.joinTitle', { number }),
      message: t('conflicts.joinMessage'),
      action: t('conflicts.joinAction'),
    };
    if (other && (await confirm(question))) await save((now) => joinDoors(now, id, other.id));
  });

  return (
    <Card subject={doors[0]?.number ?? ''} label={t('conflicts.sameNumber')}>
      <CardOption>
        <Text variant="small">{t('conflicts.sameNumberHint')}</Text>
      </CardOption>
      {doors.map((door) => (
        <CardOption key={door.id}>
          <DoorFacts state={state} door={door} />
          <Row wrap>
            <Button grow label={t('conflicts.join')} onPress={() => join(door)} />
            {isAddedOnSite(door) && (
              <Button grow label={t('conflicts.renumber')} onPress={() => setRenumbering(door)} />
            )}
          </Row>
        </CardOption>
      ))}
      {renumbering && (
        <DoorFormDialog
          title={t('conflicts.renumber')}
          state={state}
          door={renumbering}
          values={{ ...nominalOf(renumbering), number: renumbering.number }}
          onSubmit={({ number, ...nominal }) =>
            save(() => [put('door', renumbering.id, { number }), ...editNominal(renumbering, nominal)])
          }
          onClose={() => setRenumbering(null)}
        />
      )}
    </Card>
  );
}
