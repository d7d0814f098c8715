import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { summaryOf } from '../../domain/door-list/read-table';
import type { ListPreview } from '../../lists/preview-list';
import { DoorEntry } from './DoorEntry';
import { Entry, GroupedList, groupOf } from './GroupedList';

/** Every row of the file: those that are left out first, then the doors. */
export function PreviewRows({ preview, children }: { preview: ListPreview; children: ReactNode }) {
  const { t } = useTranslation();
  const { doors, rejected, duplicates } = preview;
  const groups = [
    groupOf(
      { title: t('listImport.rejected', { count: rejected.length }), icon: 'close-circle', colour: 'error' },
      rejected,
      ({ row, reason, cells }) => (
        <Entry name={t('listImport.row', { row })} beside={t(`listImport.reason.${reason}`)}>
          {summaryOf(cells)}
        </Entry>
      ),
    ),
    groupOf(
      { title: t('listImport.duplicates', { count: duplicates.length }), icon: 'content-copy', colour: 'warning' },
      duplicates,
      ({ row, firstRow, cells }) => (
        <Entry name={t('listImport.row', { row })} beside={t('listImport.duplicateOf', { row: firstRow })}>
          {summaryOf(cells)}
        </Entry>
      ),
    ),
    groupOf({ title: t('door.count', { count: doors.length }), icon: 'check-circle', colour: 'ok' }, doors, (door) => (
      <DoorEntry number={door.number} nominal={door.nominal} />
    )),
  ];
  return (
    <GroupedList label={t('listImport.view.rows')} groups={groups}>
      {children}
    </GroupedList>
  );
}
