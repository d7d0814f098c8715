import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListPreview } from '../../lists/preview-list';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ENCODINGS } from './choosing';

type NoticeProps = ComponentProps<typeof Notice>;

/** What does not stop the import, but should be seen before it. */
export function PreviewNotices({ preview: { doubts, remarks, source } }: { preview: ListPreview }) {
  const { t } = useTranslation();
  const notices = doubts.map(({ about, count, row, cell }): NoticeProps => {
    const example = { row, cell: cell.slice(0, 40) };
    if (about === 'smallSize')
      return {
        tone: 'warning',
        title: t('listImport.smallSize', { count }),
        message: t('listImport.smallSizeMessage', example),
      };
    const title = t('listImport.unread', { count, field: t(`door.field.${about}`) });
    return { tone: 'warning', title, message: t('listImport.unreadMessage', example) };
  });

  if (source.kind === 'workbook' && source.otherLists.length > 0) {
    const names = source.otherLists.join(', ');
    notices.push({ title: t('listImport.otherLists', { names }), message: t('listImport.otherListsMessage') });
  }
  const encoding =
    source.kind === 'text' && !source.hasByteOrderMark && ENCODINGS.find((name) => name === source.encoding);
  if (encoding && encoding !== 'utf-8') {
    const name = t(`listImport.encodings.${encoding}`);
    notices.push({ title: t('listImport.otherEncoding', { name }), message: t('listImport.otherEncodingMessage') });
  }
  notices.push(...remarks.map((remark) => ({ title: t(`listImport.remark.${remark}`) })));

  if (notices.length === 0) return null;
  return (
    <Column gap="s" pad="s">
      {notices.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
    </Column>
  );
}
