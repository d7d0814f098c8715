import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { SizeBasis } from '../../domain/sizes/basis';
import { useWording } from '../../hooks/settings';
import { problemText } from '../../lists/problem-text';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panes } from '../../ui/Panes';
import { Page } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useWide } from '../../ui/theme';
import type { Choosing } from './choosing';
import { columnName, OptionalColumns, RequiredColumns } from './ColumnSettings';
import { FileSettings } from './FileSettings';
import { PreviewNotices } from './PreviewNotices';
import { PreviewRows } from './PreviewRows';

const VIEWS = ['rows', 'settings'] as const;

/** How the list is read, beside what comes of it. A phone shows one at a time. */
export function Preview({ onPickOther, ...choosing }: Choosing & { onPickOther: () => void }) {
  const { t } = useWording();
  const wide = useWide();
  const { preview } = choosing;
  const { problem, mapping, layout } = preview;
  const basis = useWatch<{ sizeBasis: { kind: SizeBasis['kind'] | null } }, 'sizeBasis.kind'>({
    name: 'sizeBasis.kind',
  });
  const [view, setView] = useState<(typeof VIEWS)[number]>(problem || !basis ? 'settings' : 'rows');

  const settings = (
    <Page>
      {layout.columns.length > 0 && <RequiredColumns {...choosing} />}
      <FileSettings {...choosing} onPickOther={onPickOther} />
      {layout.columns.length > 0 && <OptionalColumns {...choosing} />}
    </Page>
  );
  const mainColumns = [...new Set([mapping.number, mapping.widthMm, mapping.heightMm])];
  const rows =
    preview.doors.length + preview.rejected.length === 0 ? (
      <EmptyState title={t('listImport.noPreviewTitle')} message={t('listImport.noPreviewMessage')} />
    ) : (
      <PreviewRows preview={preview}>
        {!wide && (
          <ListRow
            title={mainColumns.map((column = 0) => columnName(preview, column, t)).join(' · ')}
            detail={`${t('door.sizeBasis')}: ${basis ? t(`door.basis.${basis}`) : t('common.choose')}`}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setView('settings')}
          />
        )}
        <PreviewNotices preview={preview} />
      </PreviewRows>
    );

  return (
    <>
      {(problem ?? !basis) && (
        <Column pad="s">
          {problem ? (
            <Notice tone="error" {...problemText(problem, { t })} />
          ) : (
            <Notice tone="warning" title={t('listImport.chooseBasis')} message={t('listImport.chooseBasisMessage')} />
          )}
        </Column>
      )}
      {!wide && (
        <Tabs
          label={t('listImport.views')}
          options={VIEWS.map((value) => ({ value, label: t(`listImport.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Panes beside={rows}>{wide || view === 'settings' ? settings : rows}</Panes>
    </>
  );
}
