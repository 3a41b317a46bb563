import {hasRoomFor, LUGGAGE, shownRating, type KnownTerms} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../../platform/services';
import {blockedBetween, type Viewer} from '../members';

/**
 * The open alerts that a driver may count: not her own, those of anyone blocked either way, or
 * those whose filters rule out her or her car. Wrapped, since a query must not be awaited.
 */
export async function countableAlerts(
  {db, clock}: Services,
  driver: Viewer,
  {seats, luggage}: KnownTerms = {},
) {
  const {driverRatingAvg} = await db
    .selectFrom('users')
    .select('driverRatingAvg')
    .where('id', '=', driver.id)
    .executeTakeFirstOrThrow();
  const tooLarge = LUGGAGE.filter(
    size => luggage && (luggage === 'unstated' || !hasRoomFor(luggage, size)),
  );
  const isRuledOut = sql<boolean>`
    (filters -> 'minRating')::float > ${shownRating(driverRatingAvg)}
    or filters ->> 'luggage' = any(${tooLarge}::text[])
    or filters ? 'mySchool' and (select school_id from users where id = user_id) <> ${driver.schoolId}`;
  const alerts = db
    .selectFrom('alerts')
    .where('endsAt', '>', clock.now())
    .where('userId', '<>', driver.id)
    .$if(seats !== undefined, query => query.where('seats', '<=', seats!))
    .where(sql<boolean>`(${isRuledOut}) is not true`)
    .where(sql<boolean>`not ${blockedBetween(driver.id, sql.ref<string>('alerts.user_id'))}`);
  return {alerts};
}
