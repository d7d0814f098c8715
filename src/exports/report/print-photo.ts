import type { JobTools } from '../../jobs/tools';
import type { Bytes } from '../../ports';

/** With the plan's crops, 800 photos then stay under 80 MB. */
const LARGEST_BYTES = 72_000;

/** 800 pixels print at 230 dpi. Gravel and raw concrete compress badly, and take the later steps. */
const STEPS = [
  { maxPx: 800, quality: 0.5 },
  { maxPx: 640, quality: 0.45 },
  { maxPx: 480, quality: 0.4 },
];

/** A photo as the report holds it. */
export async function printPhoto({ shrinkPhoto }: JobTools, uri: string): Promise<Bytes> {
  let jpeg = await shrinkPhoto(uri, 800, 0.72);
  for (const { maxPx, quality } of STEPS)
    if (jpeg.length > LARGEST_BYTES) jpeg = await shrinkPhoto(uri, maxPx, quality);
  return jpeg;
}
