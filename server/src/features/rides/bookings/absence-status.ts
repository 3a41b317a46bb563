import {
  ABSENCE_WAIT,
  DISPUTE_WINDOW,
  shift,
  type Absence,
  type Role,
  type TripStatus,
} from '@carpool/core';
import {sql} from 'kysely';
import {absenceCountsFrom} from '../../members';
import type {BookingRow} from '../states/lock';

/**
 * When either side can first say that the other didn't come; null if the booking allows no claim.
 * A driver can't escape one by removing the rider after her pickup time. One who cancels the whole
 * trip is marked for that instead.
 */
export function absenceOpensAt(
  {status, statusAt}: BookingRow,
  tripStatus: TripStatus,
  pickupAt: Date,
) {
  const removedLate =
    status === 'cancelled_driver' && tripStatus !== 'cancelled' && statusAt && statusAt >= pickupAt;
  const wasDue = status === 'held' || status === 'no_show' || removedLate;
  return wasDue ? shift(pickupAt, ABSENCE_WAIT) : null;
}

type AbsenceRow = {absent: Role; claimedAt: string; disputed: boolean; countsFrom: string | null};

export const ABSENCE_COLUMN = sql<AbsenceRow | null>`(
  select json_build_object('absent', role, 'claimedAt', claimed_at,
    'disputed', disputed_at is not null, 'countsFrom', ${absenceCountsFrom})
  from absences where booking_id = bookings.id)`.as('absence');

export const toAbsence = (
  {absent, claimedAt, disputed, countsFrom}: AbsenceRow,
  now: Date,
): Absence => ({
  absent,
  disputeBy: shift(new Date(claimedAt), DISPUTE_WINDOW).toISOString(),
  disputed,
  counts: countsFrom !== null && new Date(countsFrom) <= now,
});
