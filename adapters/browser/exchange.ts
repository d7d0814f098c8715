import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange, FileKind, LocalFile } from '../../src/ports';

const ACCEPTED: Record<FileKind, string[]> = {
  doorList: ['.csv', '.tsv', '.txt', '.xlsx', '.xlsm'],
  plan: ['.pdf'],
  order: ['*/*'],
};

const localFile = (file: File): LocalFile => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size });

export const browserExchange: FileExchange = {
  async pick(kind) {
    const { assets } = await getDocumentAsync({ type: ACCEPTED[kind], base64: false });
    const file = assets?.[0]?.file;
    return file ? localFile(file) : null;
  },

  share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },

  onDrop(listener) {
    const listening = new AbortController();
    const accept = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Left alone, the browser leaves the app to show the file.
      event.preventDefault();
      if (event.type === 'drop') listener(Array.from(event.dataTransfer.files, localFile));
    };
    window.addEventListener('dragover', accept, listening);
    window.addEventListener('drop', accept, listening);
    return () => listening.abort();
  },
};
