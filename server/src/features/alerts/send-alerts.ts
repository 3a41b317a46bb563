import {addDays, CLOSE_MILES, MAX_ALERT_DAYS, shownRating} from '@carpool/core';
import {sql} from 'kysely';
import {setImmediate} from 'node:timers/promises';
import type {RouteStop} from '../../geo/geography';
import type {TripTerms} from '../../platform/db/tables/alerts';
import type {Services} from '../../platform/services';
import {selectPeople, unavailableTo} from '../members';
import {notify} from '../notices';
import {legFor, rideFor, type Journey, type Leg} from '../search';
import {mailOrHold} from './alert-mail';
import {alertNotice, type AlertedRide} from './alert-notice';
import {liesAlong, nearestOf, pickupDays, withPlaces} from './locations';
import {termsOf} from './subscriptions';

/** Other work gets its turn after each batch. */
const BATCH = 200;

const stopsOfRoute = (id: unknown) => sql<RouteStop[]>`(select stops from routes where id = ${id})`;

const loadAnnounced = ({db, clock}: Services, id: string) =>
  db
    .selectFrom('tripAnnouncements as announced')
    .innerJoin('trips', 'trips.id', 'tripId')
    .selectAll('trips')
    .select([
      'before',
      'onlyUserId',
      stopsOfRoute(sql.ref('route_id')).as('stops'),
      stopsOfRoute(sql`(before ->> 'routeId')::int`).as('stopsBefore'),
    ])
    .where('announced.id', '=', id)
    .where('status', '=', 'open')
    .where('departAt', '>', clock.now())
    .executeTakeFirst();

type Announced = NonNullable<Awaited<ReturnType<typeof loadAnnounced>>>;

/** The alerts that the trip might answer, of students who could book it and never have. */
function alertsAlong({db}: Services, trip: Announced) {
  const [first, last] = pickupDays(trip.departAt, trip.stops);
  return db
    .selectFrom('alerts')
    .select(['id', 'userId', 'originId', 'destId', 'date', 'lastDate', 'seats', 'filters'])
    .select(sql<string>`(select school_id from users where id = user_id)`.as('schoolId'))
    .where('date', '>', addDays(first, -MAX_ALERT_DAYS))
    .where('date', '<=', last)
    .where('lastDate', '>=', first)
    .where(liesAlong(trip.stops, CLOSE_MILES))
    .where('seats', '<=', trip.seatsFree)
    .where('userId', '<>', trip.driverId)
    .$if(trip.onlyUserId !== null, query => query.where('userId', '=', trip.onlyUserId))
    .where(sql<boolean>`not ${unavailableTo(trip.driverId, sql.ref<string>('alerts.user_id'))}`)
    .where(sql<boolean>`user_id not in (select rider_id from bookings where trip_id = ${trip.id})`)
    .execute();
}

type Alert = Awaited<ReturnType<typeof alertsAlong>>[number] & Journey;

/** Gives the ride that an alert's search would list on a trip with these terms. */
function rideFinder(
  {geography}: Services,
  stops: RouteStop[],
  trip: TripTerms & {driverSchoolId: string; driverRating: number},
) {
  const legs = new Map<string, Leg | undefined>();
  const nearest = nearestOf(stops);
  const isInReach = ({origin, dest}: Journey) =>
    [origin, dest].every(place => nearest(place).miles <= CLOSE_MILES);
  return (alert: Alert) => {
    const key = `${alert.originId} ${alert.destId}`;
    if (!legs.has(key))
      legs.set(key, isInReach(alert) ? legFor(geography, stops, alert) : undefined);
    const leg = legs.get(key);
    return leg && rideFor(trip, leg, {...alert, ...alert.filters}, alert);
  };
}

/** Tells those whose search lists the trip now and didn't before. A second run tells nobody twice. */
export async function sendAlerts(services: Services, announcementId: string): Promise<void> {
  const trip = await loadAnnounced(services, announcementId);
  if (trip) await tellAlong(services, trip);
  await services.db.deleteFrom('tripAnnouncements').where('id', '=', announcementId).execute();
}

async function tellAlong(services: Services, trip: Announced): Promise<void> {
  const alerts = withPlaces(services.geography, await alertsAlong(services, trip));
  if (alerts.length === 0) return;
  const driver = await selectPeople(services.db)
    .select('users.schoolId')
    .where('users.id', '=', trip.driverId)
    .executeTakeFirstOrThrow();
  const card = {driverSchoolId: driver.schoolId, driverRating: shownRating(driver.driverRatingAvg)};
  const listedNow = rideFinder(services, trip.stops, {...card, ...termsOf(trip)});
  const listedBefore =
    trip.before && rideFinder(services, trip.stopsBefore, {...card, ...trip.before});

  // One ride for each student: the match, where one alert finds it a match and another only close.
  const matches = new Map<string, AlertMatch>();
  for (const [at, alert] of alerts.entries()) {
    if (at % BATCH === 0) await setImmediate();
    const ride = listedNow(alert);
    if (!ride || matches.get(alert.userId)?.ride.isClose === false) continue;
    const seen = listedBefore?.(alert);
    if (seen?.date === ride.date && (ride.isClose || !seen.isClose)) continue;
    matches.set(alert.userId, {alert, ride: {...ride, trip, driver}});
  }
  const waiting = [...matches.values()];
  while (waiting.length > 0) await tellOnce(services, trip, waiting.splice(0, BATCH));
}

interface AlertMatch {
  alert: Alert;
  ride: AlertedRide;
}

function tellOnce(services: Services, trip: Announced, matches: AlertMatch[]): Promise<void> {
  const given = matches.map(({alert, ride}) => ({
    id: alert.id,
    day: ride.date,
    close: ride.isClose,
  }));
  return services.db.transaction().execute(async trx => {
    // Since they were read, an alert may have been removed, or the trip cancelled with its driver's account.
    const {rows} = await sql<{userId: string}>`
      insert into alerted_trips (trip_id, user_id, date, is_close, alert_id)
      select ${trip.id}, user_id, day, close, id
      from json_to_recordset(${JSON.stringify(given)}::text::json) given (id uuid, day date, close boolean)
      join alerts using (id) where (select status <> 'cancelled' from trips where id = ${trip.id})
      for key share of alerts
      on conflict do nothing returning user_id`.execute(trx);
    const untold = new Set(rows.map(({userId}) => userId));
    const notices = matches
      .filter(({alert}) => untold.has(alert.userId))
      .map(({alert, ride}) => alertNotice(alert, ride));
    await mailOrHold(services, trx, trip, await notify(services, trx, ...notices));
  });
}
