import { useState } from 'react';
import { changedFields, isAddedOnSite, nominalOf } from '../../domain/doors/door';
import { editNominal } from '../../domain/doors/edit-nominal';
import { put } from '../../domain/merge/edit';
import { unwatched } from '../../domain/task';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { matchPlans } from '../../plans/match-plans';
import { Button } from '../../ui/Button';
import { Fact, Facts, Section } from '../../ui/Section';
import { useAction } from '../../ui/use-action';
import { DoorFormDialog, type DoorValues } from '../doors/DoorFormDialog';
import { HandingPictogram } from '../doors/HandingPictogram';
import type { AtDoor } from './at-door';

const FIELDS = ['widthMm', 'heightMm', 'wallMm', 'buildUpMm', 'type', 'handing', 'floor', 'room'] as const;

export function NominalSection({ state, door, visit }: AtDoor) {
  const { t, nominalChange } = useWording();
  const services = useServices();
  const [editing, setEditing] = useState(false);
  const nominal = nominalOf(door);
  const changed = changedFields(door);
  const matchAgain = useAction(() => matchPlans(services, state.order.id, unwatched));

  const save = async ({ number, ...values }: DoorValues) => {
    const renumbering = number === door.number ? [] : [put('door', door.id, { number })];
    await visit.edit((current, _state, site) => [
      ...editNominal(current, values, site.defaultBuildUpMm),
      ...renumbering,
    ]);
    if (renumbering.length > 0) matchAgain();
  };

  return (
    <>
      <Section
        rows
        title={t(isAddedOnSite(door) ? 'door.addedOnSite' : 'position.nominal')}
        action={
          <Button
            gloved
            kind="quiet"
            icon="pencil-outline"
            label={t('common.edit')}
            name={t('position.editNominal')}
            onPress={() => setEditing(true)}
          />
        }
      >
        <Facts>
          {FIELDS.map((field) => (
            <Fact
              key={field}
              label={t(`door.field.${field}`)}
              value={nominalChange(door, field)}
              colour={changed.includes(field) ? 'blue' : 'ink'}
              picture={field === 'handing' && nominal.handing && <HandingPictogram handing={nominal.handing} />}
            />
          ))}
          <Fact label={t('door.sizeBasis')} value={t(`door.basis.${state.order.sizeBasis.kind}`)} />
        </Facts>
      </Section>
      {editing && (
        <DoorFormDialog
          title={t('doors.editTitle', { number: door.number })}
          state={state}
          door={door}
          values={{ ...nominal, number: door.number }}
          onSubmit={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
