import {sql} from 'kysely';
import type {World} from './world';

/**
 * Gives a driver a long history at once: one completed, rated trip for each entry of `stars`,
 * a day apart with the last the newest, each a copy of `tripId`. Comments read "Ride 1", "Ride 2"…
 */
export async function addPastRatings(
  {services, clock}: Pick<World, 'services' | 'clock'>,
  {tripId, riderId, stars}: {tripId: string; riderId: string; stars: number[]},
): Promise<void> {
  await services.db.transaction().execute(async trx => {
    await sql`
      create temporary table past on commit drop as
      select gen_random_uuid() as trip_id, gen_random_uuid() as booking_id, stars, n,
        ${clock.now()}::timestamptz - (${stars.length} + 1 - n) * interval '1 day' as at
      from unnest(${stars}::int[]) with ordinality given (stars, n)`.execute(trx);
    await sql`
      insert into trips
      select copy.* from past, trips, jsonb_populate_record(trips, jsonb_build_object(
        'id', trip_id, 'depart_at', at, 'status', 'completed', 'idempotency_key', null)) copy
      where trips.id = ${tripId}`.execute(trx);
    await sql`
      insert into seats (trip_id, seat_no, state) select trip_id, 2, 'booked' from past`.execute(
      trx,
    );
    await sql`
      insert into bookings (id, trip_id, rider_id, driver_id, depart_at, seat_no, pickup_id, dropoff_id, fare_cents,
        pickup_code_hash, sealed_pickup_code, status, created_at, held_at, boarded_at)
      select booking_id, trip_id, ${riderId}, driver_id, at, 2, '', '', 4000, '', '', 'completed', at, at, at
      from past join trips on trips.id = trip_id`.execute(trx);
    await sql`
      insert into ratings (booking_id, rater_id, ratee_id, role, stars, comment, created_at)
      select booking_id, ${riderId}, driver_id, 'driver', stars, 'Ride ' || n, at
      from past, trips where trips.id = ${tripId}`.execute(trx);
  });
}
