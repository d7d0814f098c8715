import type { Network } from '../../src/handover/network';

/** Over `fetch`, which streams its response in browsers, in Expo and in Node. */
export const download: Network['get'] = async (url, { signal, onProgress }) => {
  const response = await fetch(url, { signal });
  const reader = response.body?.getReader();
  const chunks: [chunk: Uint8Array, offset: number][] = [];
  let size = 0;
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    chunks.push([next.value, size]);
    size += next.value.length;
    onProgress(size);
  }
  const body = new Uint8Array(size);
  for (const [chunk, offset] of chunks) body.set(chunk, offset);
  return { status: response.status, body };
};
