import { requireFile } from '../data/order-files';
import { sha256Of } from '../domain/order/files';
import type { Plan } from '../domain/plans/plan';
import { overviewWidthPx, pageSizeOf, WHOLE_PAGE } from '../domain/viewer/page';
import type { LocalFile, Ports } from '../ports';

/** A whole page as an image. It is drawn when it is first wanted, and kept beside its plan. */
export async function overviewOf(
  { files, planRenderer }: Pick<Ports, 'files' | 'planRenderer'>,
  orderId: string,
  plan: Plan,
  page: number,
  signal?: AbortSignal,
): Promise<LocalFile> {
  const name = `${sha256Of(plan.file)}.page-${page}.png`;
  const stored = await files.find(orderId, name);
  if (stored) return stored;
  const { uri } = await requireFile(files, orderId, plan.file);
  const widthPx = overviewWidthPx(pageSizeOf(plan, page));
  const image = await planRenderer.render({ uri, page, region: WHOLE_PAGE, widthPx, format: 'png' }, signal);
  return (await files.find(orderId, name)) ?? files.write(orderId, name, image);
}
