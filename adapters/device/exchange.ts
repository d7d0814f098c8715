import { getDocumentAsync } from 'expo-document-picker';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppError } from '../../src/domain/errors';
import type { FileExchange } from '../../src/ports';
import { File } from 'expo-file-system';

export const deviceExchange: FileExchange = {
  async pick(kind) {
    // Android's providers give lists all manner of types, and grey CSV files out under `text/csv`.
    const { assets } = await getDocumentAsync({ type: kind === 'plan' ? 'application/pdf' : '*/*' });
    const picked = assets?.[0];
    return picked ? { uri: picked.uri, name: picked.name, size: new File(picked.uri).size } : null;
  },

  async share({ uri, name }, mimeType) {
    if (!(await isAvailableAsync())) throw new AppError('sharingUnavailable');
    await shareAsync(uri, { mimeType, dialogTitle: name });
  },
};
