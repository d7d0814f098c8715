import type { ErrorRequestHandler } from 'express';
import { REFUSALS, type Reason, type RefusalBody } from '../contract/messages';
import { logFailure } from './log';

export class Refusal extends Error {
  readonly body: RefusalBody & { error: Reason };

  constructor(reason: Reason, details?: Omit<RefusalBody, 'error'>) {
    super(reason);
    this.body = { error: reason, ...details };
  }
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // express and its body parser mark what is the client's fault with a status.
  const { status = 500, code } = error as { status?: number; code?: string };
  if (status < 500) return new Refusal(status === REFUSALS.tooLarge ? 'tooLarge' : 'badRequest');
  logFailure('A request failed', error);
  return new Refusal(code === 'ENOSPC' || code === 'EDQUOT' ? 'storageFull' : 'failed');
}

export const answerFailure: ErrorRequestHandler = (error, request, response, _next) => {
  if (response.headersSent || response.destroyed) {
    response.destroy();
    return;
  }
  const { body } = asRefusal(error);
  // Many clients read no answer until they have sent their whole body.
  request.resume();
  response.status(REFUSALS[body.error]).json(body);
};
