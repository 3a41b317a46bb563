import type {Logger} from 'pino';
import {systemClock} from '../../platform/clock';
import {createServices} from '../create-services';
import type {Database, Db} from '../../platform/db/database';
import {compareClocks} from '../../platform/db/clock-check';
import {DATABASE_LIMITS} from '../../platform/db/limits';
import {keepsSessions} from '../../platform/db/pooler-check';
import {migrate} from '../../platform/db/migrate';
import {openPostgres} from '../../platform/db/postgres';
import type {Mailer} from '../../platform/mail/mailer';
import {DEFAULT_CENTS_PER_MILE, type Services} from '../../platform/services';
import {ownsSecret} from './secret-check';
import type {LedgerSettings} from './settings';

export const holdsSamples = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('users').select('id').where('isSample', '=', true).limit(1).execute())
    .length > 0;

/** Closes the database if the work fails, so that the process can end. */
export async function closingOnFailure<Result>(db: Database, work: () => Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** On connections of its own, since a migration may take long. */
async function prepareDatabase(url: string, log: Logger) {
  if (!(await keepsSessions(url))) {
    throw new Error(
      'It is behind a pooler in transaction mode. Use its direct address, or a pooler in session mode (pool_mode = session in PgBouncer).',
    );
  }
  const db = openPostgres(url, log);
  try {
    const clockProblem = (await compareClocks({db, clock: systemClock}))();
    if (clockProblem) throw new Error(clockProblem);
    await migrate(db);
    if (await holdsSamples(db)) {
      throw new Error('It holds sample users. Give production a database of its own.');
    }
  } finally {
    await db.close();
  }
}

/** Checks, migrates and connects. The caller closes it. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  await prepareDatabase(url, log).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot use the database at DATABASE_URL: ${reason}`, {cause});
  });
  return openPostgres(url, log, DATABASE_LIMITS);
}

/** The caller closes `db`. */
export async function openServices(
  settings: LedgerSettings & {CENTS_PER_MILE?: number; SUPPORT_EMAIL?: string},
  mailer: Mailer,
  log: Logger,
): Promise<Services> {
  const db = await openDatabase(settings.DATABASE_URL, log);
  return closingOnFailure(db, async () => {
    const services = await createServices({
      settings: {
        mode: 'production',
        publicUrl: settings.PUBLIC_URL,
        centsPerMile: settings.CENTS_PER_MILE ?? DEFAULT_CENTS_PER_MILE,
        supportEmail: settings.SUPPORT_EMAIL,
      },
      db,
      secret: settings.SECRET,
      clock: systemClock,
      mailer,
      log,
    });
    if (await ownsSecret(services)) return services;
    throw new Error(
      'SECRET is not the one this database was first used with, so it cannot read pickup codes, cards or waiting mail.',
    );
  });
}
