import type {Logger} from 'pino';
import {SHUTDOWN_GRACE} from '../../platform/http/drain';
import {createServer} from '../server';
import {addAppLinks} from './app-links';
import {closingOnFailure, openServices} from './open-services';
import {trustedProxies, type ProductionSettings} from './settings';
import {createSmtpMailer} from './smtp-mailer';

/** In each process. Mail servers limit a sender's connections, so these stay small. */
export const MAILS_AT_ONCE = {ordinary: 5, bulk: 2};

/** Listens and runs the deadlines. */
export async function startServer(settings: ProductionSettings, log: Logger, webRoot?: string) {
  const trustProxy = trustedProxies(settings);
  const mailer = createSmtpMailer(settings.SMTP_URL, {from: settings.MAIL_FROM});
  const services = await openServices(settings, mailer, log);
  return closingOnFailure(services.db, async () => {
    const {listen, close} = await createServer(services, {
      webRoot,
      host: settings.HOST,
      trustProxy,
      limitRates: true,
      mailsAtOnce: MAILS_AT_ONCE,
      grace: SHUTDOWN_GRACE,
      extend: api => addAppLinks(api, settings),
    });
    const address = await listen(settings.PORT);
    if (!settings.PUBLIC_URL.startsWith('https:')) {
      log.warn('PUBLIC_URL is not https, so passwords travel in the clear');
    }
    // Rides and payments must not wait for a mail server, so this only warns.
    mailer.check().catch(err => log.warn({err}, 'Cannot use SMTP_URL. Mail waits in the outbox'));
    return {address, services, close};
  });
}
