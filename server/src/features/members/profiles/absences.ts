import {DISPUTE_WINDOW} from '@carpool/core';
import {sql} from 'kysely';

/**
 * SQL on `absences`: from when the claim is on a card. At once if two riders make it of one trip,
 * otherwise when the time to dispute it has passed, and never (null) if it is disputed.
 */
export const absenceCountsFrom = sql<Date | null>`(case
  when absences.role = 'driver' and (
    select count(*) from absences alike
    where alike.trip_id = absences.trip_id and alike.role = 'driver') > 1 then absences.claimed_at
  when absences.disputed_at is null
    then absences.claimed_at + ${sql.lit(DISPUTE_WINDOW)} * interval '1 millisecond' end)`;
