import type { TFunction } from 'i18next';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { thresholdSchema, thresholdsSchema, type Thresholds } from '../../domain/measuring/deviation';
import { millimetres } from '../../ui/field-rules';
import { Column, Row } from '../../ui/layout';
import { MillimetreField } from '../../ui/TextField';

export function thresholdsRule(t: TFunction) {
  const threshold = millimetres(t, thresholdSchema);
  return z
    .object({ warnMm: threshold, errorMm: threshold })
    .refine((pair) => thresholdsSchema.safeParse(pair).success, {
      path: ['errorMm'],
      error: t('settings.errorBelowWarning'),
    });
}

export function typedThresholds({ warnMm, errorMm }: Thresholds) {
  return { warnMm: String(warnMm), errorMm: String(errorMm) };
}

/** The `thresholds` of the surrounding `FormProvider`. */
export function ThresholdFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ thresholds: ReturnType<typeof typedThresholds> }>();
  return (
    <Row gap="m" align="flex-start">
      {(['warnMm', 'errorMm'] as const).map((name) => (
        <Column grow key={name}>
          <MillimetreField control={control} name={`thresholds.${name}`} label={t(`settings.${name}`)} />
        </Column>
      ))}
    </Row>
  );
}
