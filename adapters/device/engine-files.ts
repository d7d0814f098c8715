import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { EngineAsset } from '../engine/host';
import bold from './build/bold.ttf';
import page from './build/engine.html';
import mono from './build/mono.ttf';
import pdfium from './build/pdfium.wasm';
import regular from './build/regular.ttf';

const PAGE = 'engine.html';

const BUNDLED: Record<EngineAsset | typeof PAGE, number> = {
  [PAGE]: page,
  'pdfium.wasm': pdfium,
  'regular.ttf': regular,
  'bold.ttf': bold,
  'mono.ttf': mono,
};

/** Copies the engine's static files out of the app's package, to where a WebView can read them. Gives the page's address. */
export async function installEngine(): Promise<string> {
  const folder = new Directory(Paths.document, 'engine');
  folder.create({ idempotent: true });
  for (const [name, bundled] of Object.entries(BUNDLED)) {
    const { localUri, uri } = await Asset.fromModule(bundled).downloadAsync();
    await new File(localUri ?? uri).copy(new File(folder, name), { overwrite: true });
  }
  return new File(folder, PAGE).uri;
}

/** iOS lets a page read one folder. This one holds the engine, the stored files and the picked ones. */
export function readableFolder(): string {
  return Paths.document.uri;
}
