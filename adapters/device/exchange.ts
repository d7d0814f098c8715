import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppError } from '../../src/domain/errors';
import type { FileExchange } from '../../src/ports';

/**
 * A picked file leaves the cache, which the system may empty during an import and the engine cannot read.
 * It is kept until the next of its kind is picked, or the app starts again.
 */
export function createDeviceExchange(): FileExchange {
  const inbox = new Directory(Paths.document, 'picked');
  const emptied = deleteAsync(inbox.uri, { idempotent: true }).catch(console.error);

  return {
    async pick(kind) {
      // Android's providers give lists all manner of types, and grey CSV files out under `text/csv`.
      const { assets } = await getDocumentAsync({ type: kind === 'plan' ? 'application/pdf' : '*/*' });
      const picked = assets?.[0];
      if (!picked) return null;
      await emptied;
      const folder = new Directory(inbox, kind);
      if (folder.exists) folder.delete();
      folder.create({ intermediates: true });
      const kept = new File(folder, randomUUID());
      await new File(picked.uri).move(kept);
      return { uri: kept.uri, name: picked.name, size: kept.size };
    },

    async share({ uri, name }, mimeType) {
      if (!(await isAvailableAsync())) throw new AppError('sharingUnavailable');
      await shareAsync(uri, { mimeType, dialogTitle: name });
    },
  };
}
