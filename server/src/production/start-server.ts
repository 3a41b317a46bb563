import {MINUTE, SECOND} from '@carpool/core';
import rateLimit from '@fastify/rate-limit';
import type {Logger} from 'pino';
import {buildApp} from '../app';
import {createWorkers} from '../deadlines/workers';
import {tooFast} from '../http/errors';
import type {Api} from '../http/feature';
import {addAppLinks} from './app-links';
import {closingOnFailure, openServices} from './open-services';
import type {ProductionSettings} from './settings';
import {createSmtpMailer} from './smtp-mailer';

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

function warnOfRisks({PUBLIC_URL, TRUST_PROXY}: ProductionSettings, log: Logger) {
  if (!PUBLIC_URL.startsWith('https:')) {
    log.warn('PUBLIC_URL is not https, so passwords travel in the clear');
  } else if (!TRUST_PROXY) {
    log.warn('TRUST_PROXY is not set, so all students count as the address of the proxy');
  }
}

/** Listens and runs the deadlines. `close` lets the work in hand finish. */
export async function startServer(settings: ProductionSettings, log: Logger, webRoot?: string) {
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const services = await openServices(settings, mailer, log);
  return closingOnFailure(services.database, async () => {
    const app = await buildApp(services, {
      webRoot,
      trustProxy: settings.TRUST_PROXY,
      async extend(api) {
        await limitByAddress(api);
        addAppLinks(api, settings);
      },
    });
    const address = await app.listen({host: settings.HOST, port: settings.PORT});
    const workers = createWorkers(services);
    workers.start();
    warnOfRisks(settings, log);
    // Rides and payments must not wait for a mail server, so this only warns.
    mailer.check().catch(err => log.warn({err}, 'Cannot use SMTP_URL. Mail waits in the outbox'));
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
  });
}
