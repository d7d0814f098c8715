import { PDFDocument, PDFHexString, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import type { Language } from '../../domain/settings';
import type { DisplayUnit } from '../../domain/sizes/format';
import { wordingFor } from '../../i18n/wording';
import type { JobTools } from '../../jobs/tools';
import type { Bytes } from '../../ports';
import { createTypesetter } from './typesetter';

/** In which words, and as of when, a PDF is written. */
export interface Edition {
  language: Language;
  unit: DisplayUnit;
  at: number;
}

interface Bookmark {
  title: string;
  page: PDFPage;
}

function addOutline({ context, catalog }: PDFDocument, bookmarks: Bookmark[]): void {
  const Parent = context.nextRef();
  const items = bookmarks.map((bookmark) => ({ ...bookmark, ref: context.nextRef() }));
  items.forEach(({ title, page, ref }, index) => {
    const neighbours = { Parent, Prev: items[index - 1]?.ref, Next: items[index + 1]?.ref };
    context.assign(ref, context.obj({ Title: PDFHexString.fromText(title), Dest: [page.ref, 'Fit'], ...neighbours }));
  });
  const ends = { First: items[0]?.ref, Last: items.at(-1)?.ref };
  context.assign(Parent, context.obj({ Type: 'Outlines', Count: items.length, ...ends }));
  catalog.set(PDFName.of('Outlines'), Parent);
}

/** An empty PDF. Its metadata will be a title and a language, and name nobody. */
export async function createDocument({ readFont }: Pick<JobTools, 'readFont'>, { language, unit, at }: Edition) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const wording = wordingFor(language, unit);
  const bookmarks: Bookmark[] = [];
  return {
    pdf,
    wording,
    bookmarks,
    date: wording.date(at),
    type: await createTypesetter(pdf, readFont),
    save: async (title: string): Promise<Bytes> => {
      pdf.setTitle(title);
      pdf.setLanguage(language);
      addOutline(pdf, bookmarks);
      // Packing objects, and pausing for a screen that the worker does not have, take ten times as long.
      return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
    },
  };
}

export type Document = Awaited<ReturnType<typeof createDocument>>;
