import {chargeOf, tripWindows, type Booking} from '@carpool/core';
import {sql, type Selectable} from 'kysely';
import type {Tables} from '../../../platform/db/tables';
import type {BookingRow} from '../states/lock';
import {isChargeDeclined} from '../states/rules';

type HoldState = Selectable<Tables['holds']>['state'];

/** Where a booking's money really is, which lags behind what the booking says. */
export const PAYMENT_COLUMNS = [
  sql<HoldState | null>`(select state from holds where id = payment_intent_id)`.as('holdState'),
  sql<Date | null>`(select expires_at from holds where id = payment_intent_id)`.as('holdExpiresAt'),
  sql<boolean>`exists (select from payment_operations operation where booking_id = bookings.id
    and operation.status = 'pending' and kind = 'change_card')`.as('checkingCard'),
] as const;

type Row = BookingRow & {
  holdState: HoldState | null;
  holdExpiresAt: Date | null;
  checkingCard: boolean;
};

function chargeStateOf(row: Row): Booking['chargeState'] {
  const {holdState, status} = row;
  if (isChargeDeclined(row)) return 'declined';
  if (chargeOf(row) > 0) return holdState === 'captured' ? 'paid' : 'pending';
  const isStillOut = holdState === 'captured' || (holdState === 'held' && status !== 'held');
  return isStillOut ? 'returning' : null;
}

/** The state of a rider's card is for her alone. */
export function paymentStatus(row: Row, isRider: boolean) {
  const {holdExpiresAt, needsCardBy, status, departAt} = row;
  const lapsesEarly = holdExpiresAt && holdExpiresAt < tripWindows(departAt).codeClosesAt;
  return {
    chargeState: chargeStateOf(row),
    checkingCard: isRider && row.checkingCard,
    needsCardBy: isRider && needsCardBy ? needsCardBy.toISOString() : null,
    holdLapsesAt: isRider && status === 'held' && lapsesEarly ? holdExpiresAt.toISOString() : null,
  };
}
