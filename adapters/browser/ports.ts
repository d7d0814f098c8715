import type { Ports } from '../../src/ports';
import { buildConfig, configuredTextReader } from '../expo/config';
import { cryptoPorts } from '../expo/crypto';
import { createBrowserCamera } from './camera';
import { createBrowserEngine } from './engine';
import { browserExchange } from './exchange';
import { createBrowserFiles } from './files';
import { createBrowserMeter } from './meter';
import { createBrowserNetwork } from './network';
import { PdfView } from './PdfView';
import { openBrowserSql } from './sql';

export function createBrowserPorts(): Ports {
  const { version, extra } = buildConfig();
  const { planText, planRenderer, background } = createBrowserEngine();
  return {
    ...cryptoPorts,
    openSql: openBrowserSql,
    files: createBrowserFiles(),
    exchange: browserExchange,
    network: createBrowserNetwork(),
    meter: createBrowserMeter(),
    camera: createBrowserCamera(),
    planText: configuredTextReader({ pdfium: planText }),
    planRenderer,
    background,
    PdfView,
    companions: [],
    config: { version, serverUrl: extra.serverUrl ?? location.origin },
  };
}
