import {SECOND} from '@carpool/core';
import type {FastifyInstance} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';

export const SHUTDOWN_GRACE = 10 * SECOND;
const CHECK_INTERVAL = 20;

/**
 * Fastify's `close` waits for connections, but a request whose caller has left runs on without one,
 * and would find the database closed. This waits for every route, and for hooks passed through the result.
 */
export function drainOnClose(app: FastifyInstance) {
  let running = 0;
  let giveUpAt = 0;
  const ended = () => void (running -= 1);

  const track = <This, Args extends unknown[], Result>(
    step: (this: This, ...args: Args) => Result,
  ) =>
    function (this: This, ...args: Args): Result {
      const result = step.apply(this, args);
      if (result instanceof Promise) {
        running += 1;
        result.then(ended, ended);
      }
      return result;
    };

  app.addHook('onRoute', route => {
    route.handler = track(route.handler);
    if (typeof route.preHandler === 'function') route.preHandler = track(route.preHandler);
  });
  app.addHook('preClose', async () => void (giveUpAt = performance.now() + SHUTDOWN_GRACE));
  app.addHook('onClose', async () => {
    while (running > 0 && performance.now() < giveUpAt) await sleep(CHECK_INTERVAL);
  });
  return track;
}

export type Tracker = ReturnType<typeof drainOnClose>;
