import { isLengthField, LIST_UNITS, type LengthField, type ListField } from '../../domain/door-list/list';
import { remapped, sharesSizeCell } from '../../domain/door-list/mapping';
import { useWording } from '../../hooks/settings';
import type { Wording } from '../../i18n/wording';
import type { ListPreview } from '../../lists/preview-list';
import type { Option } from '../../ui/Choice';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { SizeBasisFields } from '../order/SizeBasisFields';
import type { Choosing } from './choosing';

const REQUIRED = ['number', 'widthMm', 'heightMm'] as const;
const OPTIONAL = ['type', 'wallMm', 'buildUpMm', 'floor', 'room', 'handing'] as const;

export function columnName({ layout }: ListPreview, column: number, t: Wording['t']): string {
  const header = layout.columns[column]?.header ?? '';
  return header === '' ? t('listImport.column', { place: column + 1 }) : header;
}

export function ColumnSettings(choosing: Choosing) {
  const { t } = useWording();
  const { preview } = choosing;
  const columns = preview.examples.map((cells, column) => ({
    value: column,
    label: columnName(preview, column, t),
    detail: cells.join(' · '),
  }));
  const orNone = [{ value: undefined, label: t('listImport.noColumn') }, ...columns];
  return (
    <>
      <Section title={t('listImport.required')}>
        {REQUIRED.map((field) => (
          <FieldSetting key={field} field={field} options={columns} {...choosing} />
        ))}
        {preview.problem?.kind === 'noSizeColumn' && (
          <Text variant="small" colour="muted">
            {t('listImport.sharedCell')}
          </Text>
        )}
        <SizeBasisFields />
      </Section>
      <Section title={t('listImport.optional')}>
        {OPTIONAL.map((field) => (
          <FieldSetting key={field} field={field} options={orNone} {...choosing} />
        ))}
      </Section>
    </>
  );
}

function FieldSetting({
  field,
  options,
  ...choosing
}: Choosing & { field: ListField; options: Option<number | undefined>[] }) {
  const { t } = useWording();
  const { preview, choices, onChoose } = choosing;
  const mapping = choices.mapping ?? preview.mapping;
  const column = mapping[field];
  const hasUnit = isLengthField(field) && column !== undefined && !(field === 'heightMm' && sharesSizeCell(mapping));
  const example = isLengthField(field) && preview.doors.find(({ nominal }) => nominal[field] !== null);
  const choose = (chosen: number | undefined) => {
    // A unit was chosen for the column that the field is leaving.
    const units = Object.fromEntries(Object.entries(choices.units ?? {}).filter(([other]) => other !== field));
    onChoose({ ...choices, mapping: remapped(mapping, field, chosen), units });
  };
  return (
    <Column gap="xs">
      <Row align="flex-end">
        <Column grow>
          <Select
            label={field === 'number' ? t('door.number') : t(`door.field.${field}`)}
            options={options}
            value={column}
            onChange={choose}
          />
        </Column>
        {hasUnit && <UnitSetting field={field} {...choosing} />}
      </Row>
      {example && (
        <Text variant="small" colour="muted">
          {example.cells[preview.mapping[field] ?? -1]} → {example.nominal[field]} mm
        </Text>
      )}
    </Column>
  );
}

function UnitSetting({ field, preview, choices, onChoose }: Choosing & { field: LengthField }) {
  const { t } = useWording();
  const canMix = field === 'widthMm' && sharesSizeCell(preview.mapping);
  const units = LIST_UNITS.filter((unit) => unit !== 'bySize' || canMix);
  return (
    <Select
      compact
      hideLabel
      label={t('listImport.unitOf', { field: t(`door.field.${field}`) })}
      options={units.map((unit) => ({ value: unit, label: t(`listImport.units.${unit}`) }))}
      value={preview.units[field]}
      onChange={(unit) => onChoose({ ...choices, units: { ...choices.units, [field]: unit } })}
    />
  );
}
