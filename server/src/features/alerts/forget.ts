import type {Db} from '../../platform/db/database';

/** Alerts say where someone means to travel, so they go with the account. */
export async function forgetAlerts(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('alerts').where('userId', '=', userId).execute();
}
