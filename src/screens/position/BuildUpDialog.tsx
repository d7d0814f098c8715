import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nominalOf } from '../../domain/doors/door';
import { doorsForBuildUp, setFloorBuildUp } from '../../domain/measuring/enter';
import { floorLabelOf } from '../../domain/plans/placements';
import { buildUpSchema } from '../../domain/sizes/millimetres';
import { millimetres } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { Text } from '../../ui/Text';
import { MillimetreField } from '../../ui/TextField';
import type { AtDoor } from './at-door';

/** Sets the build-up on the door's floor: for all its doors, or for those that have none. */
export function BuildUpDialog({
  state,
  door,
  visit,
  which,
  onClose,
}: AtDoor & { which: 'all' | 'unknown'; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ buildUpMm: millimetres(t, buildUpSchema) })),
    defaultValues: { buildUpMm: String(nominalOf(door).buildUpMm ?? '') },
  });
  return (
    <FormDialog
      title={[t('position.buildUp.title'), floorLabelOf(state, door)].filter(Boolean).join(' · ')}
      form={form}
      onClose={onClose}
      onSubmit={({ buildUpMm }) => visit.edit((current, now) => setFloorBuildUp(now, current, buildUpMm, which))}
    >
      {(submit) => (
        <>
          <Text>{t(`position.buildUp.${which}`, { count: doorsForBuildUp(state, door, which).length })}</Text>
          <MillimetreField
            control={form.control}
            name="buildUpMm"
            label={t('door.field.buildUpMm')}
            autoFocus
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormDialog>
  );
}
