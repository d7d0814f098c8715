import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';

const channelsOf = (hex) => [...Buffer.from(hex.slice(1), 'hex')];
const isNear = (colour, pixel) => channelsOf(colour).every((value, channel) => Math.abs(value - pixel[channel]) < 12);

/** Every picture among the PDF's own objects, whether or not a page draws it. */
export async function embeddedImages(bytes) {
  const { context } = await PDFDocument.load(bytes, { parseSpeed: Infinity });
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(
      (object) => object instanceof PDFRawStream && object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
    )
    .map((stream) => stream.getContents());
}

/** Those of the colours of which the PDF holds a plain photo. */
export async function embeddedColours(bytes, colours) {
  const averages = await Promise.all(
    (await embeddedImages(bytes)).map((jpeg) => sharp(jpeg).resize(1, 1).raw().toBuffer()),
  );
  return colours.filter((colour) => averages.some((average) => isNear(colour, average)));
}

/** A page as PDFium draws it, with `scale` pixels to the point. `find` gives where a colour is, in points. */
export async function renderedPage({ planText, planRenderer }, { uri }, page, scale = 1) {
  const { widthPt, heightPt } = (await planText.pageSizes(uri))[page - 1];
  const region = { x: 0, y: 0, width: 1, height: 1 };
  const png = await planRenderer.render({ uri, page, region, widthPx: Math.round(widthPt * scale), format: 'png' });
  const { data, info } = await sharp(png)
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  function find(colour) {
    const [red, green, blue] = channelsOf(colour);
    const { abs } = Math;
    const count = info.width * info.height;
    const places = [];
    for (let pixel = 0; pixel < count; pixel++)
      if (abs(data[3 * pixel] - red) + abs(data[3 * pixel + 1] - green) + abs(data[3 * pixel + 2] - blue) < 18)
        places.push({ x: ((pixel % info.width) + 0.5) / scale, y: (Math.floor(pixel / info.width) + 0.5) / scale });
    return places;
  }
  return { widthPt, heightPt, find };
}

/** Each page's words as PDFium reads them, with no spaces, so that line breaks do not matter. */
export async function pageTexts({ planText }, { uri }) {
  const texts = [];
  for (const index of (await planText.pageSizes(uri)).keys()) {
    const { phrases } = await planText.readPage(uri, index + 1);
    texts.push(squeezed(phrases.map(({ text }) => text).join('')));
  }
  return texts;
}

export const squeezed = (text) => text.replace(/\s/g, '');
