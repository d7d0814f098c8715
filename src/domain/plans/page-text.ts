import type { Frame } from './geometry';
import type { PageSize } from './plan';

/** The closed figure that is drawn around a short phrase. */
export interface Outline {
  shape: 'pill' | 'circle' | 'box' | 'hexagon' | 'diamond';
  heightPt: number;
}

/** Words that follow each other on one baseline. */
export interface Phrase extends Frame {
  text: string;
  /** Stands for its font and colour. */
  pen: number;
  outline?: Outline;
  /** How it reads if the shorter text that was printed onto it hides what lies beneath. */
  patched?: string;
}

/** A page's phrases in the order in which they are painted, in points from its displayed top left. */
export interface PageText extends PageSize {
  page: number;
  phrases: Phrase[];
}
