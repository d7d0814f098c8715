import type { PartNumber } from '../../domain/report/parts';
import type { Wording } from '../../i18n/wording';

/** "Site report", or "Site report, part 2 of 3". */
export function partTitle(title: string, { part, parts }: PartNumber, { t }: Wording): string {
  return parts > 1 ? t('pdf.partTitle', { title, part, parts }) : title;
}
