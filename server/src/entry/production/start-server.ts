import type {Logger} from 'pino';
import {watchClock} from '../../platform/db/clock-check';
import {SHUTDOWN_GRACE} from '../../platform/http/drain';
import {unavailable} from '../../platform/http/errors';
import {createServer} from '../server';
import {addAppLinks} from './app-links';
import {closingOnFailure, openServices} from './open-services';
import {trustedProxies, type ProductionSettings} from './settings';
import {addressOf, createSmtpMailer} from './smtp-mailer';

/** In each process. Mail servers limit a sender's connections, so these stay small. */
export const MAILS_AT_ONCE = {ordinary: 5, bulk: 2};

/** Listens and runs the deadlines. */
export async function startServer(settings: ProductionSettings, log: Logger, webRoot?: string) {
  const trustProxy = trustedProxies(settings);
  const mailer = createSmtpMailer(settings.SMTP_URL, {
    from: settings.MAIL_FROM,
    replyTo: settings.SUPPORT_EMAIL,
  });
  const {SUPPORT_EMAIL = addressOf(settings.MAIL_FROM)} = settings;
  const services = await openServices({...settings, SUPPORT_EMAIL}, mailer, log);
  return closingOnFailure(services.db, async () => {
    // With a wrong clock it would end trips early and take the wrong fees.
    const clockWatch = await watchClock(services);
    const {listen, close, workers} = await createServer(services, {
      webRoot,
      host: settings.HOST,
      trustProxy,
      limitRates: true,
      mailsAtOnce: MAILS_AT_ONCE,
      grace: SHUTDOWN_GRACE,
      isPaused: clockWatch.isWrong,
      extend(api) {
        api.addHook('onRequest', (_request, reply, done) => {
          if (!clockWatch.isWrong()) return done();
          // The app sets its clock by this header.
          reply.removeHeader('date').raw.sendDate = false;
          done(unavailable());
        });
        api.addHook('onClose', async () => clockWatch.stop());
        addAppLinks(api, settings);
      },
    });
    const address = await listen(settings.PORT);
    if (!settings.PUBLIC_URL.startsWith('https:')) {
      log.warn('PUBLIC_URL is not https, so passwords travel in the clear');
    }
    // Rides and payments must not wait for a mail server, so this only warns.
    mailer.check().catch(err => log.warn({err}, 'Cannot use SMTP_URL. Mail waits in the outbox'));
    return {address, services, workers, close};
  });
}
