import * as pdf from '@cantoo/pdf-lib';
import type { Matrix, Point } from '../../domain/plans/geometry';
import type { Box } from '../../domain/report/place-labels';
import type { Words } from './styles';
import type { Typesetter } from './typesetter';

export interface Paint {
  fill?: string;
  stroke?: string;
  weight?: number;
  dash?: number[];
}

type Operators = (pdf.PDFOperator | '' | undefined)[];

/** From the top of a line to its baseline, so that capitals sit in the line's middle. */
const BASELINE_EM = 1.02;

const SHARE_LEFT_OF = { left: 0, centre: 0.5, right: 1 };
export type Alignment = keyof typeof SHARE_LEFT_OF;

function rgbOf(hex: string): pdf.RGB {
  const channel = (start: number) => parseInt(hex.slice(start, start + 2), 16) / 255;
  return pdf.rgb(channel(1), channel(3), channel(5));
}

/** Draws on a page as a screen does, from the top left. `toPage` leads from there to the page's own space. */
export function createPen(page: pdf.PDFPage, type: Typesetter, toPage: Matrix) {
  for (const font of type.fonts) page.node.setFontDictionary(pdf.PDFName.of(font.name), font.ref);
  // Kept as text: as objects, the operators of a long report take more memory than its photos.
  const content: string[] = [];
  const write = (...operators: Operators) => content.push(operators.filter(Boolean).join('\n'));
  const isolated = (operators: Operators) => content.push('q', operators.filter(Boolean).join('\n'), 'Q');
  write(pdf.concatTransformationMatrix(...toPage));

  function shape(outline: pdf.PDFOperator[], { fill, stroke, weight = 1, dash }: Paint): void {
    isolated([
      fill && pdf.setFillingColor(rgbOf(fill)),
      stroke && pdf.setStrokingColor(rgbOf(stroke)),
      stroke && pdf.setLineWidth(weight),
      dash && pdf.setDashPattern(dash, 0),
      ...outline,
      fill && stroke ? pdf.fillAndStroke() : fill ? pdf.fill() : pdf.stroke(),
    ]);
  }

  /** An SVG path, with round ends and corners. */
  function path(outline: string, { fill, stroke, weight = 0, dash }: Paint): void {
    const paint = { color: fill ? rgbOf(fill) : undefined, borderColor: stroke ? rgbOf(stroke) : undefined };
    const border = { borderWidth: weight, borderDashArray: dash, borderLineCap: pdf.LineCapStyle.Round };
    isolated([
      // pdf-lib turns SVG's y axis over, which here already runs downwards.
      pdf.scale(1, -1),
      pdf.setLineJoin(pdf.LineJoinStyle.Round),
      ...pdf.drawSvgPath(outline, { x: 0, y: 0, scale: 1, ...paint, ...border }),
    ]);
  }

  return {
    page,
    type,
    path,
    line: (from: Point, to: Point, paint: Paint) => shape([pdf.moveTo(from.x, from.y), pdf.lineTo(to.x, to.y)], paint),
    box: ({ x, y, width, height }: Box, paint: Paint) => shape([pdf.rectangle(x, y, width, height)], paint),
    disc: ({ x, y }: Point, r: number, paint: Paint) =>
      path(`M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`, paint),

    /** One line, with its top at `y`. */
    text(words: Words, { x, y }: Point, align: Alignment = 'left'): void {
      const left = align === 'left' ? x : x - SHARE_LEFT_OF[align] * type.widthOf(words.text, words);
      const runs: { font: pdf.PDFFont; hex: string }[] = [];
      for (const { font, hex } of type.glyphsOf(words.text, words)) {
        const run = runs.at(-1);
        if (run?.font === font) run.hex += hex;
        else runs.push({ font, hex });
      }
      write(
        pdf.beginText(),
        pdf.setFillingColor(rgbOf(words.colour)),
        pdf.setTextMatrix(1, 0, 0, -1, left, y + BASELINE_EM * words.size),
        ...runs.flatMap(({ font, hex }) => [
          pdf.setFontAndSize(font.name, words.size),
          pdf.showText(pdf.PDFHexString.of(hex)),
        ]),
        pdf.endText(),
      );
    },

    image({ ref }: pdf.PDFImage, { x, y, width, height }: Box): void {
      const name = page.node.newXObject('Image', ref);
      isolated([pdf.concatTransformationMatrix(width, 0, 0, -height, x, y + height), pdf.drawObject(name)]);
    },

    /** What `draw` draws starts at the box's corner, is scaled, and stays inside the box. */
    within({ x, y, width, height }: Box, scale: number, draw: () => void): void {
      write(pdf.pushGraphicsState(), pdf.rectangle(x, y, width, height), pdf.clip(), pdf.endPath());
      write(pdf.concatTransformationMatrix(scale, 0, 0, scale, x, y));
      draw();
      write(pdf.popGraphicsState());
    },

    /** Adds all that was drawn to the page. */
    finish(): void {
      const { context } = page.doc;
      page.node.addContentStream(context.register(context.flateStream(content.join('\n'))));
    },
  };
}

export type Pen = ReturnType<typeof createPen>;
