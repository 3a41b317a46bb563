import {dayIn, shownRating} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {Db} from '../../platform/db/database';
import type {TripTerms} from '../../platform/db/tables/alerts';
import {writeTogether} from '../../platform/db/write-together';
import {AT_ONCE, scheduleWrite} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {accountDeleted, blockLifted} from '../members';
import {driverRated} from '../ratings';
import {
  bookingChanged,
  seatsFreed,
  timeAtStop,
  tripChanged,
  tripPosted,
  type LockedBooking,
  type TripRow,
} from '../rides';
import {legFor} from '../search';
import {eraseNoticesOfDriver} from './alert-notice';
import {withPlaces} from './locations';
import {removeAlertsOf} from './saved-alerts';

export const termsOf = (trip: TripRow): TripTerms => ({
  routeId: trip.routeId,
  departAt: trip.departAt.getTime(),
  priceCents: trip.priceCents,
  partWayFares: trip.partWayFares,
  seatsFree: trip.seatsFree,
  luggage: trip.luggage,
});

/** Alerts are matched once the change has been committed, in the lane for bulk work. */
function announce(trx: Db, tripId: string, before?: TripTerms, onlyUserId?: string) {
  const id = randomUUID();
  return writeTogether(trx, [
    trx
      .insertInto('tripAnnouncements')
      .values({id, tripId, before: before && JSON.stringify(before), onlyUserId}),
    scheduleWrite(trx, 'announce-trip', id, AT_ONCE),
  ]);
}

const openTripsOf = (trx: Db, driverId: string) =>
  trx
    .selectFrom('trips')
    .selectAll()
    .where('driverId', '=', driverId)
    .where('status', '=', 'open')
    .execute();

/** She has her ride, so the alerts that it answers are done. */
async function endAnswered({geography}: Services, trx: Db, booking: LockedBooking) {
  const {riderId, pickupId, dropoffId, departAt} = booking;
  const stops = booking.stops.filter(({place}) => [pickupId, dropoffId].includes(place.id));
  const day = dayIn(timeAtStop(departAt, stops[0]!), stops[0]!.place.timeZone);
  const thatDay = await trx
    .selectFrom('alerts')
    .select(['id', 'originId', 'destId'])
    .where('userId', '=', riderId)
    .where('date', '<=', day)
    .where('lastDate', '>=', day)
    .execute();
  const ids = withPlaces(geography, thatDay)
    .filter(journey => legFor(geography, stops, journey))
    .map(({id}) => id);
  if (ids.length > 0) await trx.deleteFrom('alerts').where('id', 'in', ids).execute();
}

export const subscriptions = [
  tripPosted.subscribe((_, trx, {trip}) => announce(trx, trip.id)),
  tripChanged.subscribe(async (_, trx, {trip, before}) => {
    if (isDeepStrictEqual(termsOf(trip), termsOf(before))) return;
    await announce(trx, trip.id, termsOf(before));
  }),
  seatsFreed.subscribe((_, trx, {trip}) =>
    announce(trx, trip.id, {...termsOf(trip), seatsFree: trip.seatsFree - 1}),
  ),
  driverRated.subscribe(async (_, trx, {driverId, averageBefore}) => {
    for (const trip of await openTripsOf(trx, driverId)) {
      await announce(trx, trip.id, {...termsOf(trip), driverRating: shownRating(averageBefore)});
    }
  }),
  blockLifted.subscribe(async (_, trx, {blockerId, blockedId}) => {
    for (const {id} of await openTripsOf(trx, blockerId))
      await announce(trx, id, undefined, blockedId);
    for (const {id} of await openTripsOf(trx, blockedId))
      await announce(trx, id, undefined, blockerId);
  }),
  bookingChanged.subscribe(async (services, trx, {action, booking}) => {
    if (action === 'confirm') await endAnswered(services, trx, booking);
  }),
  accountDeleted.subscribe(async (_, trx, {userId}) => {
    await removeAlertsOf(trx, userId);
    await eraseNoticesOfDriver(trx, userId);
  }),
];
