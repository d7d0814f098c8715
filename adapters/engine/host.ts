import type { JobTools } from '../../src/jobs/tools';
import type { Bytes, RenderRequest } from '../../src/ports';

/** The engine's static files, and where each comes from. */
export const ENGINE_ASSETS = {
  'pdfium.wasm': '@embedpdf/pdfium/pdfium.wasm',
  'regular.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'bold.ttf': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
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
