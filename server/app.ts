import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { HEALTHY } from '../contract/messages';
import type { Config } from './config';
import type { Storage } from './handovers';
import { logFailure, logRequest } from './log';
import { answerFailure, Refusal } from './refusal';
import { handoverRoutes } from './routes';
import { webApp } from './web-app';

function withHeaders(headers: Record<string, string>): RequestHandler {
  return (_request, response, next) => {
    response.set(headers);
    next();
  };
}

function health({ pool, volume }: Storage): RequestHandler {
  return async (_request, response) => {
    await Promise.all([pool.query('select'), volume.check()]).catch((error: unknown) => {
      logFailure('The database or the volume is out of reach', error);
      throw new Refusal('unavailable');
    });
    response.json(HEALTHY);
  };
}

function noSuchRoute(): never {
  throw new Refusal('noSuchRoute');
}

export function createApp(
  storage: Storage,
  { trustedProxies, webDir }: Pick<Config, 'trustedProxies' | 'webDir'>,
): Express {
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', trustedProxies);
  app.use(withHeaders({ 'X-Content-Type-Options': 'nosniff', 'Referrer-Policy': 'no-referrer' }));
  // Plans and photos are compressed already.
  app.use(
    compression({
      filter: (request, response) => !response.get('Content-Disposition') && compression.filter(request, response),
    }),
  );
  // Any origin may ask: there are no cookies, and the code is the only key.
  app.use(['/handover', '/health'], cors({ maxAge: 7200 }), withHeaders({ 'Cache-Control': 'no-store' }));
  app.get('/health', health(storage));
  app.use('/handover', logRequest).use(handoverRoutes(storage)).use('/handover', noSuchRoute);
  if (webDir) app.use(webApp(webDir));
  return app.use(noSuchRoute).use(answerFailure);
}
