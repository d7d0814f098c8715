import { readFile } from 'node:fs/promises';
import { download } from '../../adapters/http/download';
import type { Network, Reply } from '../../src/handover/network';

async function send(url: string, request: RequestInit): Promise<Reply> {
  const response = await fetch(url, request);
  return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
}

/** For a server on this computer: uploads tell of no progress. */
export const nodeNetwork: Network = {
  get: download,
  postJson: (url, body, { signal }) =>
    send(url, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body, signal }),
  putFile: async (url, { uri }, { signal }) => send(url, { method: 'PUT', body: await readFile(uri), signal }),
};
