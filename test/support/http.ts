import { createHash } from 'node:crypto';
import { request } from 'node:http';

/** A file as a POST declares it. */
export function entry(name, content) {
  return { name, size: Buffer.byteLength(content), sha256: createHash('sha256').update(content).digest('hex') };
}

const JSON_TYPE = { 'Content-Type': 'application/json' };

/** A plain HTTP client of the handover routes, which asks the given instances in turn. */
export function clientOf(...instances) {
  let turn = 0;
  const urlOf = (path) => instances[turn++ % instances.length].url + path;

  async function send(method, path, body, headers) {
    const response = await fetch(urlOf(path), { method, body, headers, duplex: 'half' });
    const text = await response.text();
    const json = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: response.status, headers: Object.fromEntries(response.headers), text, json };
  }
  const post = (body) => send('POST', '/handover', typeof body === 'string' ? body : JSON.stringify(body), JSON_TYPE);

  return {
    send,
    post,
    create: async (files) => (await post({ payload: {}, files })).json.code,
    put: (code, name, body) => send('PUT', `/handover/${code}/files/${name}`, body),
    get: (code, name) => send('GET', `/handover/${code}${name ? `/files/${name}` : ''}`),

    /** Sends only a request's head. Its `status` is null if the connection breaks. */
    announce(method, path, size) {
      const body = request(urlOf(path), { method, headers: { ...JSON_TYPE, 'Content-Length': size } });
      const status = new Promise((resolve) =>
        body.on('response', ({ statusCode }) => resolve(statusCode)).on('error', () => resolve(null)),
      );
      body.flushHeaders();
      return { body, status: status.finally(() => body.destroy()) };
    },
  };
}
