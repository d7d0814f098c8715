import type { Network } from '../../src/handover/network';
import { download } from '../http/download';
import { postJson, upload } from '../http/upload';

export function createBrowserNetwork(): Network {
  return {
    get: download,
    postJson,
    // The blob only refers to the stored file, which the browser streams from disk.
    putFile: async (url, { uri }, watch) => upload('PUT', url, await (await fetch(uri)).blob(), watch),
  };
}
