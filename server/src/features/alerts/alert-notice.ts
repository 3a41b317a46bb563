import {
  describeStopTime,
  formatPrice,
  NEAR_MILES,
  placeName,
  shownRating,
  type Person,
} from '@carpool/core';
import {sql} from 'kysely';
import type {Db} from '../../platform/db/database';
import type {NewNotice} from '../notices';
import type {TripRow} from '../rides';
import type {Journey, rideFor} from '../search';

export type AlertedRide = NonNullable<ReturnType<typeof rideFor>> & {
  trip: Pick<TripRow, 'id' | 'departAt'>;
  driver: Pick<Person, 'name' | 'year' | 'school' | 'driverRatingAvg' | 'driverRaters'>;
};

function describeDriver({
  name,
  year,
  school,
  driverRatingAvg,
  driverRaters,
}: AlertedRide['driver']) {
  const riders = driverRaters === 1 ? '1 rider' : `${driverRaters} riders`;
  const rating = driverRatingAvg
    ? `rated ${shownRating(driverRatingAvg).toFixed(1)} by ${riders}`
    : 'new driver';
  return `${name}, ${year === 'grad' ? 'grad student' : year} at ${school}, ${rating}.`;
}

function describeGap({origin, dest}: Journey, {pickup, dropoff}: AlertedRide) {
  const [verb, stop, wanted] =
    pickup.milesAway > NEAR_MILES ? ['Picks you up', pickup, origin] : ['Drops you', dropoff, dest];
  return `${verb} in ${placeName(stop.place)}, ${Math.round(stop.milesAway)} mi from ${placeName(wanted)}.`;
}

export function alertNotice(alert: Journey & {userId: string}, ride: AlertedRide): NewNotice {
  const {trip, driver, pickup, dropoff, fareCents, isClose} = ride;
  const when = describeStopTime(pickup.at, pickup.place.timeZone, trip.departAt);
  const stops = new URLSearchParams({pickupId: pickup.place.id, dropoffId: dropoff.place.id});
  const lines = [
    isClose && describeGap(alert, ride),
    `Pickup in ${placeName(pickup.place)}, ${when}. ${formatPrice(fareCents)} a seat.`,
    describeDriver(driver),
  ];
  return {
    userId: alert.userId,
    kind: 'alert',
    title: `${isClose ? 'Gets you close' : 'New ride'}: ${placeName(alert.origin)} to ${placeName(alert.dest)}`,
    body: lines.filter(Boolean).join(' '),
    path: `trips/${trip.id}?${stops}`,
  };
}

/** They quote the driver's card, so they go with her account. */
export async function eraseNoticesOfDriver(db: Db, driverId: string): Promise<void> {
  await sql`
    delete from notices where kind = 'alert' and split_part(path, '?', 1) = any(array(
      select 'trips/' || id from trips where driver_id = ${driverId}))`.execute(db);
}
