import {
  isLengthField,
  LIST_UNITS,
  type LengthField,
  type ListField,
  type ListUnit,
} from '../../domain/door-list/list';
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

function columnOptions(preview: ListPreview, t: Wording['t']): Option<number>[] {
  return preview.examples.map((cells, value) => ({
    value,
    label: columnName(preview, value, t),
    detail: cells.join(' · '),
  }));
}

export function RequiredColumns(choosing: Choosing) {
  const { t } = useWording();
  const options = columnOptions(choosing.preview, t);
  return (
    <Section title={t('listImport.required')}>
      {REQUIRED.map((field) => (
        <FieldSetting key={field} field={field} options={options} {...choosing} />
      ))}
      {choosing.preview.problem?.kind === 'noSizeColumn' && (
        <Text variant="small" colour="muted">
          {t('listImport.sharedCell')}
        </Text>
      )}
      <SizeBasisFields />
    </Section>
  );
}

export function OptionalColumns(choosing: Choosing) {
  const { t } = useWording();
  const options = [{ value: undefined, label: t('listImport.noColumn') }, ...columnOptions(choosing.preview, t)];
  return (
    <Section title={t('listImport.optional')}>
      {OPTIONAL.map((field) => (
        <FieldSetting key={field} field={field} options={options} {...choosing} />
      ))}
    </Section>
  );
}

/** "0,885 → 885 mm" or, while the column cannot be read, its first cells. */
function exampleOf({ doors, mapping, examples }: ListPreview, field: LengthField): string | undefined {
  const column = mapping[field];
  if (column === undefined) return undefined;
  const door = doors.find(({ nominal }) => nominal[field] !== null);
  return door ? `${door.cells[column] ?? ''} → ${door.nominal[field] ?? ''} mm` : examples[column]?.join(' · ');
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
  const example = isLengthField(field) && exampleOf(preview, field);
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
      {Boolean(example) && (
        <Text variant="small" colour="muted">
          {example}
        </Text>
      )}
    </Column>
  );
}

function UnitSetting({ field, preview, choices, onChoose }: Choosing & { field: LengthField }) {
  const { t } = useWording();
  const canMix = field === 'widthMm' && sharesSizeCell(preview.mapping);
  const units = LIST_UNITS.filter((unit) => unit !== 'bySize' || canMix);
  const options: Option<ListUnit | undefined>[] = units.map((value) => ({
    value,
    label: t(`listImport.units.${value}`),
  }));
  const undecided = preview.units[field] ? [] : [{ value: undefined, label: t('listImport.whichUnit') }];
  return (
    <Select
      compact
      hideLabel
      label={t('listImport.unitOf', { field: t(`door.field.${field}`) })}
      options={[...undecided, ...options]}
      value={preview.units[field]}
      onChange={(unit) => onChoose({ ...choices, units: { ...choices.units, [field]: unit } })}
    />
  );
}
