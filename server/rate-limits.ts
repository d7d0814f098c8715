import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** How many from one address, in how many seconds. */
const ALLOWANCES = {
  wrongCodes: { points: 20, duration: 15 * 60 },
  newHandovers: { points: 60, duration: 15 * 60 },
};

/** One IPv6 connection has a whole /64 of addresses to itself. */
function addressOf({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return Buffer.from(ipaddr.process(ip).toByteArray().slice(0, 8)).toString('hex');
}

type Asker = Pick<Request, 'ip' | 'res'>;

/** Counted in PostgreSQL, so that it holds across instances and restarts. */
export function rateLimit(pool: pg.Pool, name: keyof typeof ALLOWANCES) {
  const counter = new RateLimiterPostgres({
    ...ALLOWANCES[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limit',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });

  function refuseIfOver({ res }: Asker, used: RateLimiterRes | null): void {
    if (!used || used.consumedPoints <= counter.points) return;
    res?.set('Retry-After', String(Math.ceil(used.msBeforeNext / 1000)));
    throw new Refusal('tooManyTries');
  }

  return {
    count: async (request: Asker) => refuseIfOver(request, await counter.penalty(addressOf(request))),
    check: async (request: Asker) => refuseIfOver(request, await counter.get(addressOf(request))),
  };
}
