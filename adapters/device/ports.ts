import type { Ports } from '../../src/ports';
import { buildConfig, configuredTextReader } from '../expo/config';
import { cryptoPorts } from '../expo/crypto';
import { openSql } from '../expo/sql';
import { createDeviceCamera } from './camera';
import { createDeviceEngine } from './engine';
import { createDeviceExchange } from './exchange';
import { deviceFiles } from './files';
import { createDeviceMeter } from './meter';
import { createDeviceNetwork } from './network';
import { PdfView } from './PdfView';

export function createDevicePorts(): Ports {
  const { version, extra } = buildConfig();
  const { planText, planRenderer, background, Host } = createDeviceEngine();
  return {
    ...cryptoPorts,
    openSql,
    files: deviceFiles,
    exchange: createDeviceExchange(),
    network: createDeviceNetwork(),
    meter: createDeviceMeter(),
    camera: createDeviceCamera(),
    planText: configuredTextReader({ pdfium: planText }),
    planRenderer,
    background,
    PdfView,
    companions: [Host],
    config: { version, serverUrl: extra.serverUrl ?? null },
  };
}
