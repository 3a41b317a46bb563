import {sql} from 'kysely';
import {ridesCompleted} from '../rides';

/**
 * A ride counts once it is over, and the driver's with its first rider. People are locked in id
 * order, since two of them may be finishing each other's trips.
 */
export const countRides = ridesCompleted.subscribe(async (_, trx, {trip, bookings}) => {
  const riderIds = bookings.map(({riderId}) => riderId);
  await sql`
    update users set rides_as_rider = rides_as_rider + (id <> ${trip.driverId})::int,
      rides_as_driver = rides_as_driver + (id = ${trip.driverId})::int
    where id = any(array(
      select id from users where id = any(${riderIds}) or id = ${trip.driverId} and (
        select count(*) from bookings where trip_id = ${trip.id} and status = 'completed'
      ) = ${bookings.length}
      order by id for no key update))`.execute(trx);
});
