import {
  addDays,
  DAY,
  MAX_ALERT_DAYS,
  MAX_ALERTS,
  MAX_POSTING_LEAD,
  type Alert,
  type NewAlert,
} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {schedule} from '../../platform/deadlines/schedule';
import {conflict, invalid, notFound} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {lockUser} from '../members';
import {findRoute} from '../rides';
import {checkWantedRide} from '../search';
import {pruneAlertChanges} from './alert-changes';
import {boxOf, withPlaces} from './locations';

const runningAlerts = (db: Db, userId: string, now: Date) =>
  db
    .selectFrom('alerts')
    .select(['id', 'originId', 'destId', 'date', 'lastDate', 'seats', 'filters'])
    .where('userId', '=', userId)
    .where('endsAt', '>', now);

function checkAlert(services: Services, wanted: NewAlert) {
  const {date, lastDate = date} = wanted;
  const {origin, dest} = checkWantedRide(services, wanted);
  if (lastDate < date) throw invalid({lastDate: 'Choose a last day that is not before the first'});
  if (lastDate >= addDays(date, MAX_ALERT_DAYS)) {
    throw invalid({lastDate: `An alert covers up to ${MAX_ALERT_DAYS} days`});
  }
  if (Date.parse(date) - services.clock.now().getTime() > MAX_POSTING_LEAD + DAY) {
    throw invalid({date: 'Choose a date within the next year'});
  }
  findRoute(services, origin, dest, 'dest');
  const {endsAt} = checkWantedRide(services, {...wanted, date: lastDate});
  return {origin, dest, lastDate, endsAt};
}

/** Asking again for the very same thing gives the same alert. */
export async function addAlert(services: Services, userId: string, wanted: NewAlert) {
  const {origin, dest, lastDate, endsAt} = checkAlert(services, wanted);
  const {origin: originId, dest: destId, date, lastDate: _, seats, ...given} = wanted;
  const filters = Object.fromEntries(Object.entries(given).filter(([, value]) => value !== false));
  const asked = {userId, originId, destId, date, lastDate, seats, filters: JSON.stringify(filters)};

  return services.db.transaction().execute(async (trx): Promise<Alert> => {
    // A student's requests take turns, so that two at once can't both pass the limit.
    await lockUser(trx, userId);
    const {id} = await trx
      .insertInto('alerts')
      .values({...asked, originBox: boxOf([origin]), destBox: boxOf([dest]), endsAt})
      .onConflict(same =>
        same.columns(Object.keys(asked) as (keyof typeof asked)[]).doUpdateSet({endsAt}),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if ((await runningAlerts(trx, userId, services.clock.now()).execute()).length > MAX_ALERTS) {
      throw conflict('too_many_alerts', `You can have ${MAX_ALERTS} alerts. Remove one first.`);
    }
    await schedule(trx, 'end-alert', id, endsAt);
    return {id, origin, dest, date, lastDate, seats, filters};
  });
}

export async function listAlerts({db, clock, geography}: Services, userId: string) {
  const rows = await runningAlerts(db, userId, clock.now()).orderBy('date').orderBy('id').execute();
  return withPlaces(geography, rows);
}

export async function removeAlert({db}: Services, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('alerts')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('alert'));
}

export async function removeAlertsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('alerts').where('userId', '=', userId).execute();
}

export async function endAlert({db}: Services, id: string): Promise<void> {
  await db.deleteFrom('alerts').where('id', '=', id).execute();
  await pruneAlertChanges(db);
}
