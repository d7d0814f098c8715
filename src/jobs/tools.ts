import type { Bytes, PlanRenderer, PlanTextReader } from '../ports';

/** What a job can use where it runs. */
export interface JobTools extends PlanTextReader, Pick<PlanRenderer, 'render'> {
  readFile: (uri: string) => Promise<Bytes>;
  readFont: (weight: 'regular' | 'bold') => Promise<Bytes>;
  /** A photo as a JPEG whose longer side is at most `maxPx`. Quality runs from 0 to 1. */
  shrinkPhoto: (uri: string, maxPx: number, quality: number) => Promise<Bytes>;
}
