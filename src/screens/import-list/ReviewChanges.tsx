import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import { disputeKey, type ImportDecisions } from '../../domain/door-list/apply-import';
import { IMPORT_MODES, planImport, summarise, type ImportMode, type Update } from '../../domain/door-list/plan-import';
import { nominalOf, type NominalField } from '../../domain/doors/door';
import type { OrderState } from '../../domain/order/state';
import type { SizeBasis } from '../../domain/sizes/basis';
import { useWording } from '../../hooks/settings';
import type { ListPreview } from '../../lists/preview-list';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import type { IconName } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { READING_WIDTH, type Colour } from '../../ui/theme';
import { DoorEntry } from './DoorEntry';
import { Entry, GroupedList, groupOf } from './GroupedList';

interface Props {
  state: OrderState;
  preview: ListPreview;
  sizeBasis: SizeBasis;
  onBack: () => void;
  onApply: (decisions: ImportDecisions) => void;
}

/** Merge or replace, with all that either would do. */
export function ReviewChanges({ state, preview, sizeBasis, onBack, onApply }: Props) {
  const { t, nominalValue } = useWording();
  const [mode, setMode] = useState<ImportMode>('merge');
  const [overwritten, setOverwritten] = useState<ReadonlySet<string>>(new Set());
  const { tally, ...summary } = useMemo(
    () => summarise(state, planImport(state, preview.doors, mode)),
    [state, preview, mode],
  );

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
  const groups = [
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
  const basisChange = [state.order.sizeBasis, sizeBasis].map(({ kind }) => t(`door.basis.${kind}`)).join(' → ');

  return (
    <>
      <Column grow style={{ width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' }}>
        <GroupedList label={t('listImport.review')} groups={groups}>
          <Column gap="s" pad="m">
            <Choice
              label={t('listImport.reviewTitle')}
              options={IMPORT_MODES.map((value) => ({ value, label: t(`listImport.mode.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            <Text variant="small" colour="muted">
              {t(`listImport.modeDetail.${mode}`)}
            </Text>
            <Text variant="strong" role="status">
              {t('listImport.tally', tally)}
            </Text>
            {!dequal(sizeBasis, state.order.sizeBasis) && (
              <Notice tone="warning" title={t('listImport.basisChanges')} message={basisChange} />
            )}
            {groups.every(({ count }) => count === 0) && (
              <Notice title={t('listImport.sameTitle')} message={t('listImport.sameMessage')} />
            )}
          </Column>
        </GroupedList>
      </Column>
      <Footer>
        <Button label={t('listImport.backToPreview')} icon="chevron-left" onPress={onBack} />
        <Button
          grow
          kind="primary"
          label={t(`listImport.apply.${mode}`)}
          onPress={() => onApply({ mode, sizeBasis, overwritten })}
        />
      </Footer>
    </>
  );
}
