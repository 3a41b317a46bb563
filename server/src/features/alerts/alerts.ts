import {DAY, MAX_ALERTS, MAX_POSTING_LEAD, type Alert, type WantedRide} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {conflict, invalid, notFound} from '../../platform/http/errors';
import {checkWantedRide} from '../search';
import type {Services} from '../../platform/services';

export const END_ALERT = 'end-alert';

const runningAlerts = (db: Db, userId: string, now: Date) =>
  db.selectFrom('alerts').selectAll().where('userId', '=', userId).where('endsAt', '>', now);

/** Asking again for the same places and date keeps the one alert and takes the new seats. */
export async function addAlert(services: Services, userId: string, wanted: WantedRide) {
  const {origin, dest, endsAt} = checkWantedRide(services, wanted);
  const {date, seats} = wanted;
  const now = services.clock.now();
  if (endsAt.getTime() - now.getTime() > MAX_POSTING_LEAD + DAY) {
    throw invalid({date: 'Choose a date within the next year'});
  }
  return services.db.transaction().execute(async (trx): Promise<Alert> => {
    // A student's requests take turns, so that two at once can't both pass the limit.
    await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const {id} = await trx
      .insertInto('alerts')
      .values({userId, originId: origin.id, destId: dest.id, date, seats, endsAt})
      .onConflict(same =>
        same.columns(['userId', 'date', 'originId', 'destId']).doUpdateSet({seats}),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if ((await runningAlerts(trx, userId, now).execute()).length > MAX_ALERTS) {
      throw conflict('too_many_alerts', `You can have ${MAX_ALERTS} alerts. Remove one first.`);
    }
    await schedule(trx, END_ALERT, id, endsAt);
    return {id, origin, dest, date, seats};
  });
}

export async function listAlerts({db, clock, geography}: Services, userId: string) {
  const rows = await runningAlerts(db, userId, clock.now()).orderBy('date').orderBy('id').execute();
  return rows.flatMap(({id, originId, destId, date, seats}): Alert[] => {
    const [origin, dest] = [geography.place(originId), geography.place(destId)];
    return origin && dest ? [{id, origin, dest, date, seats}] : [];
  });
}

export async function removeAlert({db}: Services, userId: string, id: string): Promise<void> {
  const removed = await db
    .deleteFrom('alerts')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('alert');
}

export async function endAlert({db}: Services, id: string): Promise<void> {
  await db.deleteFrom('alerts').where('id', '=', id).execute();
}
