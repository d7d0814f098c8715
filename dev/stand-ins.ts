import Constants from 'expo-constants';
import type { Ports } from '../src/ports';
import { createStandInMeter } from './meter/stand-in';
import { LoadSample } from './sample/LoadSample';

/** The launcher's server runs on the computer that serves this bundle. */
function launchedServerUrl(): string | undefined {
  const port = Constants.expoConfig?.extra?.devServerPort as string | undefined;
  const host = typeof document === 'undefined' ? Constants.expoConfig?.hostUri?.split(':')[0] : location.hostname;
  return port && host && `http://${host}:${port}`;
}

export function withStandIns(ports: Ports): Ports {
  const { meter, Panel } = createStandInMeter(ports.meter);
  return {
    ...ports,
    meter,
    companions: [...ports.companions, Panel],
    OrdersActions: LoadSample,
    config: { ...ports.config, serverUrl: launchedServerUrl() ?? ports.config.serverUrl },
  };
}
