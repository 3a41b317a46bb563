import {MINUTE, SECOND} from '@carpool/core';
import rateLimit from '@fastify/rate-limit';
import type {Logger} from 'pino';
import {buildApp} from '../app';
import {createWorkers} from '../deadlines/workers';
import {tooFast} from '../http/errors';
import type {Api} from '../http/feature';
import {openServices} from './open-services';
import type {ProductionSettings} from './settings';

/** A whole campus may share one address. Passwords and mail have tighter limits of their own. */
const REQUESTS_PER_MINUTE = 12_000;
const SHUTDOWN_GRACE = 10 * SECOND;

async function limitByAddress(app: Api) {
  await app.register(rateLimit, {
    global: false,
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    errorResponseBuilder: () => tooFast('Too many requests from your network. Wait a minute.'),
  });
  // The plugin's own hooks would run after the session check, and so miss every 401.
  app.addHook('onRequest', app.rateLimit());
}

/** Listens and runs the deadlines. `close` lets the work in hand finish. */
export async function startServer(settings: ProductionSettings, log: Logger, webRoot?: string) {
  const services = await openServices(settings, log);
  try {
    const app = await buildApp(services, {
      webRoot,
      trustProxy: settings.TRUST_PROXY,
      extend: limitByAddress,
    });
    const address = await app.listen({host: settings.HOST, port: settings.PORT});
    const workers = createWorkers(services);
    workers.start();
    return {
      address,
      services,
      async close(): Promise<void> {
        const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
        await Promise.all([app.close(), workers.stop()]);
        clearTimeout(cutOff);
        await services.database.close();
      },
    };
  } catch (error) {
    await services.database.close();
    throw error;
  }
}
