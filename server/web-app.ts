import express, { Router, type Response } from 'express';
import { extname } from 'node:path';

/** As Expo names its bundles and assets. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  // Settings can name a handover server at any address.
  'connect-src * blob: data:',
  // A PDF in a frame inherits this policy, and counts as an object.
  'frame-src blob:',
  'object-src blob:',
  "frame-ancestors 'self'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

function setHeaders(response: Response, path: string): Response {
  return response.set({
    'Cache-Control': HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    'Cross-Origin-Opener-Policy': 'same-origin',
  });
}

/** The browser app: its files, and its one page for every address of a screen. */
export function webApp(root: string): Router {
  return Router()
    .use(express.static(root, { setHeaders, redirect: false }))
    .get('/*screen', (request, response, next) => {
      if (extname(request.path) || !request.accepts('html')) next();
      else setHeaders(response, 'index.html').sendFile('index.html', { root });
    });
}
