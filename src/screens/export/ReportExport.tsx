import { photoCount, siteReportParts } from '../../domain/report/site-report';
import type { Task } from '../../domain/task';
import { exportSiteReport } from '../../exports/report/export-site-report';
import { useServices } from '../../hooks/services';
import { useWording } from '../../hooks/settings';
import { wordingFor } from '../../i18n/wording';
import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { ExportPage } from './ExportPage';
import { PdfActions } from './PdfActions';
import { FloorsOption, LanguageOption, type OutputProps } from './SharedOptions';

export function ReportExport(props: OutputProps) {
  const { t, unit } = useWording();
  const services = useServices();
  const toast = useToast();
  const { state, options, onChange } = props;
  const { floors, language } = options;
  const parts = siteReportParts(state, options);
  const entries = parts.flatMap((part) => part.entries);

  async function create(task: Task) {
    const { files, missingPictures } = await exportSiteReport(
      services,
      state,
      options,
      wordingFor(language, unit),
      task,
    );
    if (missingPictures > 0) toast(t('exports.missingPictures', { count: missingPictures }), 'failure');
    return files;
  }

  return (
    <>
      <ExportPage
        state={state}
        output="report"
        counts={[
          ['openIssues', parts.flatMap(({ open }) => open).length],
          ['reported', entries.filter(({ surveyed }) => surveyed).length],
          ['photos', entries.reduce((sum, entry) => sum + photoCount(entry), 0)],
          ['files', parts.length],
        ]}
        notice={
          parts.length > 1 && (
            <Notice title={t('exports.inParts', { count: parts.length })} message={t('exports.inPartsHint')} />
          )
        }
      >
        <Toggle
          label={t('exports.includeGeneral')}
          value={options.includeGeneral}
          onChange={(includeGeneral) => onChange({ ...options, includeGeneral })}
        />
        <FloorsOption {...props} />
        <LanguageOption {...props} />
      </ExportPage>
      <PdfActions title={t('exports.output.report')} disabled={floors?.length === 0} create={create} />
    </>
  );
}
