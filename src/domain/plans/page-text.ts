import type { Frame } from './geometry';
import type { PageSize } from './plan';

/** The closed figure that is drawn around a short phrase. */
export interface Outline {
  shape: 'pill' | 'circle' | 'box' | 'hexagon' | 'diamond';
  /** How far it reaches towards the corners of its box: 1 for a box, 0.71 for a circle, 0.5 for a diamond. */
  fullness: number;
  heightPt: number;
}

/** The pen of text that comes from an annotation, which names no font. */
export const NO_PEN = -1;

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
