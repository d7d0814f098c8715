import type { RequestHandler } from 'express';
import { pino } from 'pino';

// A code is the only secret, and it is in every URL, in file paths and in the database's messages.
// So the log takes route patterns, and of an error only its kind and where it was thrown.

export const log = pino();

export function logFailure(what: string, error: unknown): void {
  const { name, code, syscall, stack }: Partial<NodeJS.ErrnoException> = error instanceof Error ? error : {};
  log.error({ error: { name, code, syscall, at: stack?.match(/(?<=^ +at ).+/gm) } }, what);
}

export const logRequest: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.on('close', () => {
    const route = (request.route as { path: string } | undefined)?.path;
    const status = response.headersSent ? response.statusCode : 'aborted';
    log.info({ method: request.method, route, status, ms: Math.round(performance.now() - start) });
  });
  next();
};
