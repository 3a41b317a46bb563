import type {Logger} from 'pino';
import {systemClock} from '../clock';
import {createServices} from '../create-services';
import {openPostgres} from '../db/postgres';
import type {Services} from '../services';
import type {ProductionSettings} from './settings';
import {createSmtpMailer} from './smtp-mailer';

/** Connects and migrates. The caller closes `database`. */
export async function openServices(settings: ProductionSettings, log: Logger): Promise<Services> {
  const database = openPostgres(settings.DATABASE_URL, log);
  try {
    const services = await createServices({
      settings: {
        mode: 'production',
        publicUrl: settings.PUBLIC_URL,
        centsPerMile: settings.CENTS_PER_MILE,
      },
      database,
      secret: settings.SECRET,
      clock: systemClock,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      log,
    });
    const sample = await services.db
      .selectFrom('users')
      .select('id')
      .where('isSample', '=', true)
      .limit(1)
      .executeTakeFirst();
    if (sample) throw new Error('It holds sample users. Give production a database of its own.');
    return services;
  } catch (cause) {
    await database.close();
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot use the database at DATABASE_URL: ${message || code}`, {cause});
  }
}
