import type { JobTools } from '../../jobs/tools';
import { palettes } from '../../ui/palettes';

/** Paper is always light. */
export const INKS = palettes.light;

export const HAIRLINE = { stroke: INKS.line, weight: 0.5 };
export const FRAME = { stroke: INKS.ink, weight: 0.75 };
export const RULE = { stroke: INKS.ink, weight: 1.5 };

export type Face = Parameters<JobTools['readFont']>[0];

export interface TextStyle {
  face: Face;
  size: number;
  colour: string;
}

export const TYPE = {
  title: { face: 'bold', size: 22, colour: INKS.ink },
  heading: { face: 'bold', size: 12.5, colour: INKS.ink },
  body: { face: 'regular', size: 9, colour: INKS.ink },
  strong: { face: 'bold', size: 9, colour: INKS.ink },
  small: { face: 'regular', size: 7.5, colour: INKS.muted },
  caption: { face: 'mono', size: 6.5, colour: INKS.muted },
  figure: { face: 'mono', size: 9, colour: INKS.ink },
  largeFigure: { face: 'mono', size: 15, colour: INKS.ink },
} satisfies Record<string, TextStyle>;

/** Text with its style. */
export interface Words extends TextStyle {
  text: string;
}

export function words(text: string, style: keyof typeof TYPE = 'body', colour = TYPE[style].colour): Words {
  return { ...TYPE[style], text, colour };
}

export function caption(text: string, colour?: string): Words {
  return words(text.replaceAll('ß', 'ẞ').toUpperCase(), 'caption', colour);
}

export function lineHeight({ size }: TextStyle): number {
  return size * 1.35;
}
