import { caption, FRAME, words } from '../pdf/styles';
import { LEFT, WIDTH } from './flow';
import { drawChapter, type Report } from './report';
import { drawTable } from './rows';

export function drawPlanVersions(report: Report): void {
  const { t, date } = report.wording;
  const columns = [
    { title: t('door.field.floor'), width: 120 },
    { title: t('pdf.version'), width: 70 },
    { title: t('pdf.file'), width: WIDTH - 120 - 70 - 50 - 80 },
    { title: t('pdf.sheets'), width: 50, align: 'right' as const },
    { title: t('pdf.imported'), width: 80, align: 'right' as const },
  ];
  drawChapter(report, t('pdf.planVersions'));
  drawTable(report.flow, columns, (addRow) => {
    for (const { floorLabel, versionLabel, title, pages, importedAt } of report.plans)
      addRow(
        [words(floorLabel)],
        [words(versionLabel, 'figure')],
        [words(title)],
        [words(String(pages.length), 'figure')],
        [words(date(importedAt))],
      );
  });
}

export function drawSignatures(report: Report): void {
  const { t } = report.wording;
  const width = (WIDTH - 28) / 2;
  drawChapter(report, t('pdf.signatures'), 104);
  const { pen, y } = report.flow;
  [t('pdf.surveyor'), t('pdf.siteManagement')].forEach((role, column) => {
    const x = LEFT + column * (WIDTH - width);
    pen.text(words(role, 'strong'), { x, y: y + 2 });
    [t('pdf.placeAndDate'), t('pdf.nameAndSignature')].forEach((label, line) => {
      const lineY = y + 44 + line * 46;
      pen.line({ x, y: lineY }, { x: x + width, y: lineY }, FRAME);
      pen.text(caption(label), { x, y: lineY + 2 });
    });
  });
}
