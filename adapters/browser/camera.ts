import { fitWithin } from '../../src/domain/attachments/fit';
import { JPEG_QUALITY, type Camera } from '../../src/photos/camera';
import { picker, unreadable } from '../expo/picker';

export function createBrowserCamera(): Camera {
  return {
    ...picker,
    // A browser's picker fails only when it is given a file that is no picture.
    pick: (source) => picker.pick(source).catch(unreadable),

    // expo-image-manipulator would resample pixel by pixel on the UI thread.
    async encode(uri, maxPx) {
      const blob = await (await fetch(uri)).blob();
      URL.revokeObjectURL(uri);
      const picture = await createImageBitmap(blob).catch(unreadable);
      const { width, height } = fitWithin(picture, { width: maxPx, height: maxPx });
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d') ?? unreadable('There is no canvas.');
      // JPEG would make a sketch's clear background black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(picture, 0, 0, width, height);
      picture.close();
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      return { bytes: new Uint8Array(await jpeg.arrayBuffer()), widthPx: width, heightPx: height };
    },
  };
}
