import type { TFunction } from 'i18next';
import { useController, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { listedFromOpening, offsetSchema, openingOffset, type SizeBasis } from '../../domain/sizes/basis';
import { useWording } from '../../hooks/settings';
import { millimetres } from '../../ui/field-rules';
import { Select } from '../../ui/Select';
import { FormField } from '../../ui/TextField';

const STANDARD_BASES = ['modular', 'wallOpening', 'rebatedLeaf', 'flushLeaf'] as const;
const USUAL_OPENING = { widthMm: 885, heightMm: 2005 };

/** An offset can be negative, and iOS has no minus on its number pad. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function sizeBasisRule(t: TFunction) {
  const offset = millimetres(t, offsetSchema);
  return z
    .object({ kind: z.enum(['asListed', ...STANDARD_BASES, 'other']), widthMm: offset, heightMm: offset })
    .transform(({ kind, ...offsets }): SizeBasis => (kind === 'other' ? { kind, ...offsets } : { kind }));
}

export function typedSizeBasis(basis: SizeBasis) {
  const { widthMm, heightMm } = openingOffset(basis);
  return { kind: basis.kind, widthMm: String(widthMm), heightMm: String(heightMm) };
}

/** The `sizeBasis` of the surrounding `FormProvider`. */
export function SizeBasisFields() {
  const { t, size } = useWording();
  const { control, resetField } = useFormContext<{ sizeBasis: ReturnType<typeof typedSizeBasis> }>();
  const { value: kind, onChange } = useController({ control, name: 'sizeBasis.kind' }).field;
  const option = (value: SizeBasis['kind'], detail: string) => ({ value, label: t(`door.basis.${value}`), detail });
  const options = [
    option('asListed', t('door.basisAsListed')),
    ...STANDARD_BASES.map((standard) => {
      const listed = size(listedFromOpening(USUAL_OPENING, { kind: standard }));
      return option(standard, t('door.basisExample', { listed, opening: size(USUAL_OPENING) }));
    }),
    option('other', t('door.basisOther')),
  ];
  const choose = (chosen: SizeBasis['kind']) => {
    // A mistyped offset must not block the form once it is out of sight.
    resetField('sizeBasis.widthMm');
    resetField('sizeBasis.heightMm');
    onChange(chosen);
  };
  return (
    <>
      <Select label={t('door.sizeBasis')} options={options} value={kind} onChange={choose} />
      {kind === 'other' &&
        (['width', 'height'] as const).map((dimension) => (
          <FormField
            key={dimension}
            control={control}
            name={`sizeBasis.${dimension}Mm`}
            label={t(`door.${dimension}Offset`)}
            keyboardType={SIGNED_KEYBOARD}
            suffix="mm"
          />
        ))}
    </>
  );
}
