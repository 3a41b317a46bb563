import {MINUTE} from '@carpool/core';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {hashToken} from '../secrets';
import {tooFast} from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** On a public route: whether its path can name something real. It must not ask the database. */
    isGenuine?(params: Record<string, string>): boolean;
  }
}

export const REQUESTS_PER_STUDENT = 1200;
export const SIGNED_OUT_REQUESTS_PER_NETWORK = 12_000;
const CALLERS_REMEMBERED = 100_000;

/** An IPv6 host can take any address of its /64. A connection that has gone has no address. */
export const networkOf = (ip = ''): string => normalizeIP(ip);

const studentOf = ({viewer, device}: FastifyRequest) => viewer?.id ?? device;

/**
 * Each public resource is counted apart, so that a flood of one stops no other on that network.
 * A route's made-up paths are counted as one.
 */
function resourceOf({routeOptions: {config, url}, params}: FastifyRequest) {
  if (!config.public) return 'refused';
  const isMadeUp = config.isGenuine?.(params as Record<string, string>) === false;
  return isMadeUp ? url : hashToken(`${url} ${JSON.stringify(params)}`);
}

/**
 * Counts requests by the minute, in this process. A student who is signed in, or has been on this
 * device, is counted alone, so that a campus behind one address has no ceiling and one
 * flood shuts nobody else out.
 */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    cache: CALLERS_REMEMBERED,
    keyGenerator: request =>
      studentOf(request) ?? `${networkOf(request.ip)} ${resourceOf(request)}`,
    max: request => (studentOf(request) ? REQUESTS_PER_STUDENT : SIGNED_OUT_REQUESTS_PER_NETWORK),
    allowList: ({routeOptions}) => routeOptions.url === '/app/*',
    errorResponseBuilder: (request, {ttl}) =>
      tooFast(
        `Too many requests${studentOf(request) ? '' : ' from your network'}. Wait a minute.`,
        ttl,
      ),
  });
  // The plugin's own hooks would run after the session check, and so miss every 401.
  app.addHook('onRequest', app.rateLimit());
}
