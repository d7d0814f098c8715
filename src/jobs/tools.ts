import type { Bytes, PlanRenderer, PlanTextReader } from '../ports';

/** What a job can use where it runs. Any worker may get the next call, so a job keeps no state between calls. */
export interface JobTools extends PlanTextReader, Pick<PlanRenderer, 'render'> {
  readFile: (uri: string) => Promise<Bytes>;
  readFont: (face: 'regular' | 'bold' | 'mono') => Promise<Bytes>;
  /** A photo as a JPEG whose longer side is at most `maxPx`. Quality runs from 0 to 1. */
  shrinkPhoto: (uri: string, maxPx: number, quality: number) => Promise<Bytes>;
}
