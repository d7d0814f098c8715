import type { Network } from '../../src/handover/network';
import { download } from '../http/download';
import { upload } from '../http/upload';

export function createBrowserNetwork(): Network {
  return {
    get: download,
    async postJson(url, json, watch) {
      // Megabytes are written, encoded and sent in three steps, with room for a frame between them.
      await new Promise((resolve) => setTimeout(resolve));
      return upload('POST', url, new Blob([json]), watch);
    },
    // The blob only refers to the stored file, which the browser streams from disk.
    putFile: async (url, { uri }, watch) => upload('PUT', url, await (await fetch(uri)).blob(), watch),
  };
}
