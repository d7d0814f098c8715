import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { JobTools } from '../../jobs/tools';
import type { Face, TextStyle } from './styles';

/** Stands for a character that the fonts lack, such as Chinese or an emoji. */
const REPLACEMENT_MARK = '\uFFFD';

/** Joiners, soft hyphens and skin tones have no ink of their own. */
const INKLESS = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;

interface Glyph {
  character: string;
  font: PDFFont;
  hex: string;
  widthEm: number;
}

/** Measures and breaks any text, and embeds the glyphs that it meets. */
export async function createTypesetter(pdf: PDFDocument, readFont: JobTools['readFont']) {
  pdf.registerFontkit(fontkit);
  async function embed(face: Face) {
    const font = await pdf.embedFont(await readFont(face), { subset: true });
    const characters = new Set(String.fromCodePoint(...font.getCharacterSet()));
    return { font, characters, known: new Map<string, Glyph>() };
  }
  const faces = { regular: await embed('regular'), bold: await embed('bold'), mono: await embed('mono') };

  function shape(character: string, face: Face): Glyph {
    const { font, characters } = faces[face];
    if (characters.has(character) && !/\p{C}/u.test(character))
      return {
        character,
        font,
        hex: font.encodeText(character).asString(),
        widthEm: font.widthOfTextAtSize(character, 1),
      };
    if (/\s/.test(character)) return shape(' ', face);
    // Plex Mono has no Greek.
    return shape(face === 'mono' ? character : REPLACEMENT_MARK, 'regular');
  }

  // fontkit takes as long over a word as all the rest of the drawing, so it sees each character once.
  function glyphsOf(text: string, { face }: TextStyle): Glyph[] {
    const { known } = faces[face];
    return Array.from(text.normalize('NFC').replace(INKLESS, ''), (character) => {
      const glyph = known.get(character) ?? shape(character, face);
      known.set(character, glyph);
      return glyph;
    });
  }

  function widthOf(text: string, style: TextStyle): number {
    return glyphsOf(text, style).reduce((sum, glyph) => sum + glyph.widthEm, 0) * style.size;
  }

  function wrapParagraph(paragraph: string, style: TextStyle, width: number): string[] {
    const lines: string[] = [];
    let [line, used] = ['', 0];
    for (const { character, widthEm } of glyphsOf(paragraph, style)) {
      if (line && character !== ' ' && used + widthEm * style.size > width + 0.01) {
        const cut = line.lastIndexOf(' ') + 1 || line.lastIndexOf('-') + 1 || line.length;
        lines.push(line.slice(0, cut).trimEnd());
        line = line.slice(cut);
        used = widthOf(line, style);
      }
      line += character;
      used += widthEm * style.size;
    }
    return [...lines, line.trimEnd()];
  }

  return {
    fonts: Object.values(faces).map(({ font }) => font),
    glyphsOf,
    widthOf,
    /** Breaks between words where it can, and within a word that is longer than a line. */
    wrap: (text: string, style: TextStyle, width: number): string[] =>
      text.split(/\r\n|[\r\n]/).flatMap((paragraph) => wrapParagraph(paragraph, style, width)),
    /** One line, cut short with an ellipsis. */
    fit(text: string, style: TextStyle, width: number): string {
      if (widthOf(text, style) <= width) return text;
      let room = width - widthOf('…', style);
      const kept = glyphsOf(text, style).filter(({ widthEm }) => (room -= widthEm * style.size) >= 0);
      return `${kept.map(({ character }) => character).join('')}…`;
    },
  };
}

export type Typesetter = Awaited<ReturnType<typeof createTypesetter>>;
