import { json, Router, type Request, type RequestHandler } from 'express';
import { readCode } from '../contract/code';
import { LIMITS } from '../contract/limits';
import { FILE_NAME_PATTERN, newHandoverSchema } from '../contract/messages';
import { createHandover, publishFile, type Storage } from './handovers';
import { findFile, findHandover, listFiles, missingFiles, readPayload, type Handover } from './queries';
import { rateLimit } from './rate-limits';
import { Refusal } from './refusal';

function readNewHandover(body: { files?: { length?: number } } | undefined) {
  // Before the schema, which would look at every one of millions.
  if (Number(body?.files?.length) > LIMITS.files) throw new Refusal('tooLarge');
  const { data, error } = newHandoverSchema.safeParse(body);
  if (error) {
    const [message] = error.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new Refusal('badRequest', { message });
  }
  try {
    return { ...data, payload: JSON.stringify(data.payload) };
  } catch {
    throw new Refusal('badRequest', { message: 'payload: Nested too deeply' });
  }
}

/** Without waiting for the body. One that states no length is measured as it comes. */
function refuseAbove(maxBytes: number, request: Request): void {
  if (Number(request.get('Content-Length')) > maxBytes) throw new Refusal('tooLarge');
}

export function handoverRoutes(storage: Storage): Router {
  const { pool, volume } = storage;
  const wrongCodes = rateLimit(pool, 'wrongCodes');
  const newHandovers = rateLimit(pool, 'newHandovers');

  /** Past the limit a right code is refused too, or the answer would still tell right from wrong. */
  async function lookUp(request: Request, typed: string): Promise<Handover | undefined> {
    const code = readCode(typed);
    const handover = code ? await findHandover(pool, code) : undefined;
    await (handover ? wrongCodes.check(request) : wrongCodes.count(request));
    return handover;
  }

  async function handoverOf(request: Request<{ code: string }>): Promise<Handover> {
    const handover = await lookUp(request, request.params.code);
    if (!handover) throw new Refusal('notFound');
    return handover;
  }

  async function fileOf(request: Request<{ code: string; file: string }>) {
    const handover = await handoverOf(request);
    const name = request.params.file;
    if (!FILE_NAME_PATTERN.test(name)) throw new Refusal('badRequest', { message: 'Not a valid file name' });
    return { ...handover, name, file: await findFile(pool, handover.code, name) };
  }

  const admitNew: RequestHandler = async (request, _response, next) => {
    await newHandovers.count(request);
    refuseAbove(LIMITS.payloadBytes, request);
    next();
  };

  return Router()
    .post('/handover', admitNew, json({ limit: LIMITS.payloadBytes, type: () => true }), async (request, response) => {
      const { payload, files, reuse = [] } = readNewHandover(request.body as object | undefined);
      const earlier = await Promise.all(reuse.map((code) => lookUp(request, code)));
      const reusedCodes = earlier.flatMap((handover) => handover?.code ?? []);
      response.status(201).json(await createHandover(storage, payload, files, reusedCodes));
    })

    .put('/handover/:code/files/:file', async (request, response) => {
      const { code, filesDeclared, name, file } = await fileOf(request);
      if (filesDeclared && !file) throw new Refusal('noSuchFile');
      const maxBytes = filesDeclared && file ? file.size : LIMITS.fileBytes;
      refuseAbove(maxBytes, request);
      await volume.withUpload(request, maxBytes, (upload) => publishFile(storage, code, name, upload));
      response.status(204).end();
    })

    .get('/handover/:code', async (request, response) => {
      const { code, expiresAt } = await handoverOf(request);
      const missing = await missingFiles(pool, code);
      if (missing.length > 0) throw new Refusal('incomplete', { missing });
      const payload = await readPayload(pool, code);
      if (!payload) throw new Refusal('notFound');
      const files = JSON.stringify(await listFiles(pool, code));
      // The payload is JSON already, and too large to parse for nothing.
      response.type('json').send(`{"payload":${payload},"expiresAt":"${expiresAt.toISOString()}","files":${files}}`);
    })

    .get('/handover/:code/files/:file', async (request, response) => {
      const { code, name, file } = await fileOf(request);
      if (!file?.arrived) throw new Refusal('noSuchFile');
      response.download(name, name, {
        root: volume.folderOf(code),
        headers: { 'Content-Type': 'application/octet-stream' },
      });
    });
}
