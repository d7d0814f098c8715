import type { Camera } from '../../src/photos/camera';

export function createDeviceCamera(): Camera {
  return {};
}
