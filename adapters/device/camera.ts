import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '../../src/domain/attachments/fit';
import { JPEG_QUALITY, type Camera } from '../../src/photos/camera';
import { picker, unreadable } from '../expo/picker';

/** The picker's copy still holds the location. What lies outside the app's cache is the user's own. */
function removeFromCache(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export function createDeviceCamera(): Camera {
  return {
    ...picker,
    async encode(uri, maxPx) {
      const context = ImageManipulator.manipulate(uri);
      // Bitmaps are large and out of the garbage collector's sight.
      const held: { release: () => void }[] = [context];
      try {
        const upright = await context.renderAsync().catch(unreadable);
        held.push(upright);
        const small = await context.resize(fitWithin(upright, { width: maxPx, height: maxPx })).renderAsync();
        held.push(small);
        const jpeg = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        const bytes = await new File(jpeg.uri).bytes();
        [uri, jpeg.uri].forEach(removeFromCache);
        return { bytes, widthPx: jpeg.width, heightPx: jpeg.height };
      } finally {
        for (const shared of held) shared.release();
      }
    },
  };
}
