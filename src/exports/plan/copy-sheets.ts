import * as pdf from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import type { Bytes } from '../../ports';
import { copyMarkup } from './copy-markup';
import { sheetSpaceOf, type Bounds, type SheetSpace } from './sheet-space';

/** Scale and blending. The rest of a page, such as its scripts and metadata, stays behind. */
const KEPT_ENTRIES = ['UserUnit', 'Group', 'VP'];

export interface Layer {
  ref: pdf.PDFRef;
  visible: boolean;
}

/** The page's content in one stream. A single stream, the usual case, need not even be unpacked. */
function contentOf({ node, doc }: pdf.PDFPage): pdf.PDFStream {
  const contents = node.Contents();
  const streams = (contents instanceof pdf.PDFArray ? contents.asArray() : [contents])
    .map((entry) => doc.context.lookup(entry))
    .filter((stream) => stream instanceof pdf.PDFRawStream)
    .filter((stream) => stream.getContentsSize() > 0);
  if (streams[0] && streams.length === 1) return streams[0].clone();
  const pieces = streams.flatMap((stream) => [pdf.decodePDFRawStream(stream).decode(), pdf.typedArrayFor('\n')]);
  return doc.context.flateStream(pdf.mergeUint8Arrays(pieces));
}

/** As a form, the drawing keeps its graphics state to itself, however many `q` it leaves open, and stays cropped. */
function drawingOf(page: pdf.PDFPage, BBox: Bounds): pdf.PDFStream {
  const form = contentOf(page);
  const entries = page.doc.context.obj({ Type: 'XObject', Subtype: 'Form', BBox, Resources: page.node.Resources() });
  for (const [key, value] of entries.entries()) form.dict.set(key, value);
  return form;
}

/** Opens a plan, an owner-locked one too, so that its sheets can be added to `target` as the vectors they are. */
export async function openPlan(bytes: Bytes, target: pdf.PDFDocument) {
  const source = await pdf.PDFDocument.load(bytes, {
    password: '',
    updateMetadata: false,
    parseSpeed: pdf.ParseSpeeds.Fastest,
  }).catch((cause: unknown) => Promise.reject(new AppError('planDamaged', { cause })));
  const copier = pdf.PDFObjectCopier.for(source.context, target.context);
  return {
    layers: source.getOptionalContentGroups().map(({ ref, visible }): Layer => ({ ref: copier.copy(ref), visible })),
    addSheet(pageNumber: number): { page: pdf.PDFPage; space: SheetSpace } {
      const original = source.getPage(pageNumber - 1);
      const space = sheetSpaceOf(original);
      const page = target.addPage();
      page.node.set(pdf.PDFName.Rotate, pdf.PDFNumber.of(original.getRotation().angle));
      for (const [key, value] of original.node.entries())
        if (KEPT_ENTRIES.includes(key.decodeText())) page.node.set(key, copier.copy(value));
      const drawing = target.context.register(copier.copy(drawingOf(original, space.visible)));
      page.pushOperators(pdf.drawObject(page.node.newXObject('Plan', drawing)));
      copyMarkup(original, page, copier);
      return { page, space };
    },
  };
}

/** Without this list, a viewer shows the layers that the architect hid. */
export function listLayers({ catalog, context }: pdf.PDFDocument, layers: Layer[]): void {
  if (layers.length === 0) return;
  const OCGs = layers.map(({ ref }) => ref);
  const OFF = layers.flatMap(({ ref, visible }) => (visible ? [] : ref));
  catalog.set(pdf.PDFName.of('OCProperties'), context.obj({ OCGs, D: { Order: OCGs, OFF } }));
}
