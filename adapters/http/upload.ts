import type { Reply, Watch } from '../../src/handover/network';

export function textReply(status: number, text: string): Reply {
  return { status, body: new TextEncoder().encode(text) };
}

/** Over XMLHttpRequest, because `fetch` does not tell how much it has sent. */
export function upload(
  method: 'POST' | 'PUT',
  url: string,
  body: string | Blob,
  { signal, onProgress }: Watch,
): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new Error('The upload got no reply.'));
    request.upload.addEventListener('progress', ({ loaded }) => onProgress(loaded));
    request.addEventListener('load', () => resolve(textReply(request.status, request.responseText)));
    for (const failure of ['error', 'abort', 'timeout']) request.addEventListener(failure, fail);
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    request.setRequestHeader('Content-Type', method === 'POST' ? 'application/json' : 'application/octet-stream');
    if (signal.aborted) fail();
    else request.send(body);
  });
}
