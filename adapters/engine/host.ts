import type { JobTools } from '../../src/jobs/tools';
import type { Bytes, RenderRequest } from '../../src/ports';

/** The engine's static files, and where each comes from. */
export const ENGINE_ASSETS = {
  'pdfium.wasm': '@embedpdf/pdfium/pdfium.wasm',
  'regular.ttf': '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  'bold.ttf': '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
  'mono.ttf': '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
};
export type EngineAsset = keyof typeof ENGINE_ASSETS;

export interface Pixels {
  rgba: Uint8ClampedArray<ArrayBuffer>;
  widthPx: number;
  heightPx: number;
}

/** What the engine needs from the place where it runs: a worker, a WebView or Node. */
export interface EngineHost extends Pick<JobTools, 'readFile' | 'shrinkPhoto'> {
  readAsset: (name: EngineAsset) => Promise<Bytes>;
  encode: (pixels: Pixels, format: RenderRequest['format']) => Promise<Bytes>;
}
