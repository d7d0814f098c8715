import type { Network } from '../../src/handover/network';

export function createDeviceNetwork(): Network {
  return {};
}
