import { File } from 'expo-file-system';
import type { Network } from '../../src/handover/network';
import { download } from '../http/download';
import { textReply, upload } from '../http/upload';

export function createDeviceNetwork(): Network {
  return {
    get: download,
    postJson: (url, json, watch) => upload('POST', url, json, watch),
    async putFile(url, { uri }, { signal, onProgress }) {
      const { status, body } = await new File(uri).upload(url, {
        httpMethod: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        // An iOS background session waits for a connection instead of failing.
        sessionType: 'foreground',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return textReply(status, body);
    },
  };
}
