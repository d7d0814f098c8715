import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { OrderState } from '../../domain/order/state';
import { floorId } from '../../domain/plans/plan';
import { knownFloors, proposeFloor } from '../../domain/plans/versions/floor-labels';
import { versionNamed, versionsOf } from '../../domain/plans/versions/floors';
import type { PlanLabels } from '../../plans/import-plan';
import { Choice } from '../../ui/Choice';
import { requiredText } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';

const MOST_FLOORS_IN_VIEW = 6;

interface Props {
  state: OrderState;
  fileName: string;
  onSubmit: (labels: PlanLabels) => void;
  onClose: () => void;
}

export function ImportPlanDialog({ state, fileName, ...dialog }: Props) {
  const { t } = useTranslation();
  const [floors] = useState(() => knownFloors(state));
  const form = useForm({
    resolver: zodResolver(
      z.object({ floorLabel: requiredText(t), versionLabel: requiredText(t), makeCurrent: z.boolean() }),
    ),
    defaultValues: { floorLabel: proposeFloor(fileName, floors), versionLabel: 'A', makeCurrent: true },
  });
  const { control } = form;
  const [floorLabel, versionLabel, makeCurrent] = useWatch({
    control,
    name: ['floorLabel', 'versionLabel', 'makeCurrent'],
  });
  const versions = versionsOf(state, floorId(floorLabel));
  const joined = versionNamed(versions, versionLabel);
  const current = versions.find(({ isCurrent }) => isCurrent);
  const Floors = floors.length > MOST_FLOORS_IN_VIEW ? Select : Choice;

  return (
    <FormDialog title={t('plans.import')} submitLabel={t('plans.submit')} form={form} {...dialog}>
      {(submit) => (
        <>
          <Text colour="muted">{fileName}</Text>
          <FormField
            control={control}
            name="floorLabel"
            label={t('plans.floor')}
            selectTextOnFocus
            onSubmitEditing={submit}
          />
          {floors.length > 0 && (
            <Floors
              label={t('plans.knownFloors')}
              options={floors.map((label) => ({ label, value: label }))}
              value={floors.find((label) => floorId(label) === floorId(floorLabel))}
              onChange={(label) => form.setValue('floorLabel', label, { shouldValidate: true })}
            />
          )}
          <FormField
            control={control}
            name="versionLabel"
            label={t('plans.version')}
            hint={joined ? t('plans.joinsVersion', { version: joined.label }) : t('plans.versionHint')}
            selectTextOnFocus
            onSubmitEditing={submit}
          />
          {current && current !== joined && (
            <Toggle
              label={t('plans.makeCurrent')}
              detail={t('plans.makeCurrentDetail', { version: current.label })}
              value={makeCurrent}
              onChange={(value) => form.setValue('makeCurrent', value)}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
