import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { orderListQuery } from '../../data/order-list';
import { SETTINGS, updatePreference } from '../../data/preferences';
import { editOrder } from '../../data/write-order';
import { put } from '../../domain/merge/edit';
import { buildUpSchema, lengthSchema } from '../../domain/sizes/millimetres';
import { useServices } from '../../hooks/services';
import { useSettings } from '../../hooks/settings';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { millimetres } from '../../ui/field-rules';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { MillimetreField } from '../../ui/TextField';
import { useToast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { useAction } from '../../ui/use-action';
import { ThresholdFields, thresholdsRule, typedThresholds } from './ThresholdFields';

export function MeasuringSettings() {
  const { t } = useTranslation();
  const { store } = useServices();
  const settings = useSettings();
  const toast = useToast();
  const { data: orders = [] } = useQuery({ ...orderListQuery(store), subscribed: useIsFocused() });
  const [applyToOpen, setApplyToOpen] = useState(true);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        thresholds: thresholdsRule(t),
        defaultBuildUpMm: millimetres(t, buildUpSchema),
        referenceMarkMm: millimetres(t, lengthSchema),
      }),
    ),
    values: {
      thresholds: typedThresholds(settings.thresholds),
      defaultBuildUpMm: String(settings.defaultBuildUpMm),
      referenceMarkMm: String(settings.referenceMarkMm),
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const affected = dirtyFields.thresholds ? orders.filter(({ status }) => status !== 'done') : [];

  const save = useAction(
    form.handleSubmit(async (values) => {
      for (const { order } of applyToOpen ? affected : [])
        await editOrder(store, order.id, () => [put('order', order.id, { thresholds: values.thresholds })]);
      await updatePreference(store, SETTINGS, (saved) => ({ ...saved, ...values }));
      toast(t('settings.saved'));
    }),
  );

  return (
    <Section title={t('settings.measuring')}>
      <FormProvider {...form}>
        <ThresholdFields />
      </FormProvider>
      {affected.length > 0 && (
        <Toggle
          label={t('settings.applyToOpen', { count: affected.length })}
          value={applyToOpen}
          onChange={setApplyToOpen}
        />
      )}
      <MillimetreField
        control={form.control}
        name="defaultBuildUpMm"
        label={t('settings.defaultBuildUp')}
        hint={t('settings.defaultBuildUpHint')}
      />
      <MillimetreField
        control={form.control}
        name="referenceMarkMm"
        label={t('settings.referenceMark')}
        hint={t('settings.referenceMarkHint')}
      />
      <Row justify="flex-end">
        {isDirty && <Badge tone="warning" label={t('settings.notSaved')} />}
        <Button kind="primary" label={t('common.save')} disabled={!isDirty} onPress={save} />
      </Row>
    </Section>
  );
}
