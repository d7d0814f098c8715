import type { PageSize } from './plan';

/** A word on a page: its centre from 0 to 1 from the displayed top left, and how it is set. */
export interface Word {
  text: string;
  x: number;
  y: number;
  sizePt: number;
  angleDeg: number;
}

export interface PageText extends PageSize {
  page: number;
  words: Word[];
}
