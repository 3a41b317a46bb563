import {MINUTE} from '@carpool/core';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {tooFast} from './errors';

export const REQUESTS_PER_STUDENT = 1200;
export const SIGNED_OUT_REQUESTS_PER_NETWORK = 12_000;
const CALLERS_REMEMBERED = 100_000;

/** An IPv6 host can take any address of its /64. A connection that has gone has no address. */
export const networkOf = (ip = ''): string => normalizeIP(ip);

/**
 * Counts requests by the minute, in this process. A signed-in student is counted alone, so that a
 * campus behind one address has no ceiling and one flood shuts nobody else out.
 */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    cache: CALLERS_REMEMBERED,
    keyGenerator: ({viewer, ip}) => viewer?.id ?? networkOf(ip),
    max: ({viewer}) => (viewer ? REQUESTS_PER_STUDENT : SIGNED_OUT_REQUESTS_PER_NETWORK),
    allowList: ({routeOptions}) => routeOptions.url === '/app/*',
    errorResponseBuilder: ({viewer}, {ttl}) =>
      tooFast(`Too many requests${viewer ? '' : ' from your network'}. Wait a minute.`, ttl),
  });
  // The plugin's own hooks would run after the session check, and so miss every 401.
  app.addHook('onRequest', app.rateLimit());
}
