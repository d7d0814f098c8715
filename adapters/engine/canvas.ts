import type { Bytes } from '../../src/ports';
import type { EngineHost } from './host';

const PLAN_JPEG_QUALITY = 0.8;

/** Keeps the pixels off the graphics card, from which encoding would only fetch them back. */
const IN_MEMORY = { willReadFrequently: true };

async function encodeCanvas(canvas: OffscreenCanvas, type: string, quality: number): Promise<Bytes> {
  return new Uint8Array(await (await canvas.convertToBlob({ type, quality })).arrayBuffer());
}

/** The engine's image work where there is a canvas. */
export function canvasImages(readFile: EngineHost['readFile']): Pick<EngineHost, 'encode' | 'shrinkPhoto'> {
  return {
    encode({ rgba, widthPx, heightPx }, format) {
      const canvas = new OffscreenCanvas(widthPx, heightPx);
      canvas.getContext('2d', IN_MEMORY)?.putImageData(new ImageData(rgba, widthPx, heightPx), 0, 0);
      return encodeCanvas(canvas, `image/${format}`, PLAN_JPEG_QUALITY);
    },
    async shrinkPhoto(uri, maxPx, quality) {
      const photo = await createImageBitmap(new Blob([await readFile(uri)]));
      const scale = Math.min(1, maxPx / Math.max(photo.width, photo.height));
      const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
      const context = canvas.getContext('2d', IN_MEMORY);
      // Down to a half, the quick filter already takes in every pixel.
      if (context && scale < 0.5) context.imageSmoothingQuality = 'high';
      context?.drawImage(photo, 0, 0, canvas.width, canvas.height);
      photo.close();
      return encodeCanvas(canvas, 'image/jpeg', quality);
    },
  };
}
