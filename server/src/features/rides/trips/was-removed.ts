import {sql} from 'kysely';

/** SQL: the driver removed this rider from the trip, from this account or one that she deleted. */
export const wasRemoved = (tripId: string, riderId: string) =>
  sql<boolean>`exists (
    select from bookings where trip_id = ${tripId} and status_action = 'remove'
      and rider_id in (select unnest(former_ids || id) from users where id = ${riderId}))`;
