import type { JobTools } from '../../jobs/tools';
import type { Bytes } from '../../ports';

/** With the plan's crops, 800 photos then stay under 80 MB. */
const LARGEST_BYTES = 72_000;

/** A photo as the report holds it. 800 pixels print at 230 dpi; gravel and raw concrete pack badly, and get fewer. */
export async function printPhoto({ shrinkPhoto }: JobTools, uri: string): Promise<Bytes> {
  let jpeg = await shrinkPhoto(uri, 800, 0.6);
  for (const maxPx of [720, 560, 400]) if (jpeg.length > LARGEST_BYTES) jpeg = await shrinkPhoto(uri, maxPx, 0.5);
  return jpeg;
}
