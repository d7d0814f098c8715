import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import type { ImportDecisions } from '../../domain/door-list/apply-import';
import { onBasisOf } from '../../domain/door-list/change-basis';
import { IMPORT_MODES, planImport, summarise, type ImportMode } from '../../domain/door-list/plan-import';
import type { OrderState } from '../../domain/order/state';
import type { SizeBasis } from '../../domain/sizes/basis';
import { useWording } from '../../hooks/settings';
import type { ListPreview } from '../../lists/preview-list';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { Fact, Facts, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { READING_WIDTH } from '../../ui/theme';
import { changeGroups } from './change-groups';
import { GroupedList } from './GroupedList';

const TALLIED = ['added', 'changed', 'removed', 'same'] as const;

interface Props {
  state: OrderState;
  preview: ListPreview;
  sizeBasis: SizeBasis;
  onBack: () => void;
  onApply: (decisions: ImportDecisions) => void;
}

/** Merge or replace, with all that either would do. */
export function ReviewChanges({ state, preview, sizeBasis, onBack, onApply }: Props) {
  const wording = useWording();
  const { t } = wording;
  const [mode, setMode] = useState<ImportMode>('merge');
  const [overwritten, setOverwritten] = useState<ReadonlySet<string>>(new Set());
  const { tally, ...summary } = useMemo(
    () => summarise(state, planImport(onBasisOf(state, preview, sizeBasis), preview.doors, mode)),
    [state, preview, sizeBasis, mode],
  );

  const groups = changeGroups(summary, overwritten, setOverwritten, wording);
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
            <Section rows title={t('listImport.doors')}>
              <Facts>
                {TALLIED.map((part) => (
                  <Fact key={part} label={t(`listImport.tally.${part}`)} value={String(tally[part])} />
                ))}
              </Facts>
            </Section>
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
