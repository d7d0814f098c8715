import { disputeKey } from '../../domain/door-list/apply-import';
import type { summarise, Update } from '../../domain/door-list/plan-import';
import { nominalOf, type NominalField } from '../../domain/doors/door';
import type { Wording } from '../../i18n/wording';
import { Choice } from '../../ui/Choice';
import type { IconName } from '../../ui/Icon';
import type { Colour } from '../../ui/theme';
import { DoorEntry } from './DoorEntry';
import { Entry, groupOf } from './GroupedList';

/** What a second list would do, with the doors that have site work first. */
export function changeGroups(
  summary: Omit<ReturnType<typeof summarise>, 'tally'>,
  overwritten: ReadonlySet<string>,
  setOverwritten: (keys: ReadonlySet<string>) => void,
  { t, nominalValue }: Wording,
) {
  function dispute({ door, nominal, field }: Update & { field: NominalField }) {
    const key = disputeKey(door, field);
    const others = [...overwritten].filter((other) => other !== key);
    return (
      <Entry name={door.number} beside={t(`door.field.${field}`)}>
        <Choice
          hideLabel
          label={`${door.number}, ${t(`door.field.${field}`)}`}
          options={[
            { value: false, label: t('listImport.keepSite', { value: nominalValue(nominalOf(door), field) }) },
            { value: true, label: t('listImport.takeList', { value: nominalValue(nominal, field) }) },
          ]}
          value={overwritten.has(key)}
          onChange={(takesList) => setOverwritten(new Set(takesList ? [...others, key] : others))}
        />
      </Entry>
    );
  }

  function change({ door, nominal, changed }: Update) {
    const lineOf = (field: NominalField) =>
      `${t(`door.field.${field}`)}: ${nominalValue(nominalOf(door), field)} → ${nominalValue(nominal, field)}`;
    return <Entry name={door.number}>{changed.map(lineOf).join('\n')}</Entry>;
  }

  const heading = (part: keyof typeof summary, icon: IconName, colour: Colour) => ({
    title: t(`listImport.change.${part}`, { count: summary[part].length }),
    icon,
    colour,
  });
  return [
    groupOf(heading('kept', 'alert', 'warning'), summary.kept, ({ number }) => (
      <Entry name={number}>{t('listImport.keptDetail')}</Entry>
    )),
    groupOf(heading('disputed', 'call-split', 'warning'), summary.disputed, dispute),
    groupOf(heading('removed', 'minus-circle', 'error'), summary.removed, (door) => (
      <DoorEntry number={door.number} nominal={nominalOf(door)} />
    )),
    groupOf(heading('changed', 'pencil', 'blue'), summary.changed, change),
    groupOf(heading('added', 'plus-circle', 'ok'), summary.added, ({ number, nominal }) => (
      <DoorEntry number={number} nominal={nominal} />
    )),
  ];
}
