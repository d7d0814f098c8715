import type { Camera } from '../../src/photos/camera';

export function createBrowserCamera(): Camera {
  return {};
}
