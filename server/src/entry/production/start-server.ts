import type {Logger} from 'pino';
import {buildApp} from '../app';
import {createWorkers} from '../workers';
import {SHUTDOWN_GRACE} from '../../platform/http/drain';
import {addAppLinks} from './app-links';
import {closingOnFailure, openServices} from './open-services';
import type {ProductionSettings} from './settings';
import {createSmtpMailer, SMTP_CONNECTIONS} from './smtp-mailer';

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
  return closingOnFailure(services.db, async () => {
    const app = await buildApp(services, {
      webRoot,
      trustProxy: settings.TRUST_PROXY,
      limitRates: true,
      extend: api => addAppLinks(api, settings),
    });
    const address = await app.listen({host: settings.HOST, port: settings.PORT});
    const workers = createWorkers(services, {mailsAtOnce: SMTP_CONNECTIONS});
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
        await services.db.close();
      },
    };
  });
}
