import {systemClock} from '../../platform/clock';
import type {Database} from '../../platform/db/database';
import type {Mailer} from '../../platform/mail/mailer';
import {createLog} from '../production/log';
import {openDatabase, openServices} from '../production/open-services';
import {databaseSettings, ledgerSettings, readSettings} from '../production/settings';
import type {Services} from '../../platform/services';

type Work<Parts> = (parts: Parts) => Promise<string>;

const noMailer: Mailer = {
  send: () => Promise.reject(new Error('A command only queues mail, for a server to send')),
};

async function printAnswer(answer: Promise<string>, db: Database) {
  try {
    console.log(await answer);
  } finally {
    await db.close();
  }
}

/** Runs a command that needs nothing but the database. */
export async function withDatabase(work: Work<Pick<Services, 'db' | 'clock'>>): Promise<void> {
  const log = createLog(process.stderr);
  const db = await openDatabase(readSettings(databaseSettings).DATABASE_URL, log);
  await printAnswer(work({db, clock: systemClock}), db);
}

/** Runs a command that moves money or queues mail. */
export async function withServices(work: Work<Services>): Promise<void> {
  const log = createLog(process.stderr);
  const services = await openServices(readSettings(ledgerSettings), noMailer, log);
  await printAnswer(work(services), services.db);
}
