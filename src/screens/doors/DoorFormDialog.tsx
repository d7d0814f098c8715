import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  changedFields,
  isAddedOnSite,
  nominalSchema,
  type Door,
  type Nominal,
  type NominalField,
} from '../../domain/doors/door';
import { doorByNumber } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { buildUpSchema, lengthSchema } from '../../domain/sizes/millimetres';
import { useWording } from '../../hooks/settings';
import { Choice } from '../../ui/Choice';
import { millimetres, optionalMillimetres, requiredText } from '../../ui/field-rules';
import { FormDialog } from '../../ui/FormDialog';
import { Column, Row } from '../../ui/layout';
import { FormField, MillimetreField } from '../../ui/TextField';
import { HandingPictogram } from './HandingPictogram';

export type DoorValues = Nominal & { number: string };

const FIELD_ROWS = [['widthMm', 'heightMm'], ['wallMm', 'buildUpMm'], ['type'], ['floor', 'room']] as const;

interface Props {
  title: string;
  state: OrderState;
  /** The door being edited, if it exists already. */
  door?: Door;
  values: Partial<DoorValues>;
  onSubmit: (values: DoorValues) => Promise<unknown>;
  onClose: () => void;
}

export function DoorFormDialog({ state, door, values, ...dialog }: Props) {
  const { t, nominalValue } = useWording();
  const isFree = (number: string) =>
    number === door?.number || [undefined, door?.id].includes(doorByNumber(state, number)?.id);
  const typed = (field: Exclude<keyof DoorValues, 'handing'>) => String(values[field] ?? '');
  const text = z.string().trim();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        number: requiredText(t).refine(isFree, t('doors.numberTaken')),
        widthMm: millimetres(t, lengthSchema),
        heightMm: millimetres(t, lengthSchema),
        wallMm: optionalMillimetres(t, lengthSchema),
        buildUpMm: optionalMillimetres(t, buildUpSchema),
        type: text,
        floor: text,
        room: text,
        handing: nominalSchema.shape.handing,
      }),
    ),
    defaultValues: {
      ...Object.fromEntries(FIELD_ROWS.flat().map((field) => [field, typed(field)])),
      number: typed('number'),
      handing: values.handing ?? null,
    },
  });
  const { control } = form;
  const listedValue = (field: NominalField) =>
    door && changedFields(door).includes(field)
      ? t('doors.listed', { value: nominalValue(door.original.nominal, field) })
      : undefined;
  const handings = [
    ...(['left', 'right'] as const).map((value) => ({
      value,
      label: t(`door.handing.${value}`),
      picture: <HandingPictogram handing={value} />,
    })),
    { value: null, label: t('doors.unknown') },
  ];

  return (
    <FormDialog form={form} {...dialog}>
      {(submit) => (
        <>
          {(!door || isAddedOnSite(door)) && (
            <FormField control={control} name="number" label={t('door.number')} autoCorrect={false} />
          )}
          {FIELD_ROWS.map((fields) => (
            <Row key={fields[0]} gap="m" align="flex-start">
              {fields.map((name) => {
                const Field = name.endsWith('Mm') ? MillimetreField : FormField;
                return (
                  <Column grow key={name}>
                    <Field
                      control={control}
                      name={name}
                      label={t(`door.field.${name}`)}
                      hint={listedValue(name)}
                      onSubmitEditing={submit}
                    />
                  </Column>
                );
              })}
            </Row>
          ))}
          <Controller
            control={control}
            name="handing"
            render={({ field: { value, onChange } }) => (
              <Choice label={t('door.field.handing')} options={handings} value={value} onChange={onChange} />
            )}
          />
        </>
      )}
    </FormDialog>
  );
}
