import type { Network } from '../../src/handover/network';
import { download } from '../http/download';
import { upload } from '../http/upload';

export function createBrowserNetwork(): Network {
  return {
    get: download,
    // A blob is sent without holding up the UI thread, which a long string is not.
    postJson: (url, json, watch) => upload('POST', url, new Blob([json]), watch),
    // The blob only refers to the stored file, which the browser streams from disk.
    putFile: async (url, { uri }, watch) => upload('PUT', url, await (await fetch(uri)).blob(), watch),
  };
}
