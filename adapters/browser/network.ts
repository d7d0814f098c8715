import type { Network } from '../../src/handover/network';

export function createBrowserNetwork(): Network {
  return {};
}
