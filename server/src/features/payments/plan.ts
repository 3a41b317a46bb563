import {tripWindows} from '@carpool/core';
import type {Selectable} from 'kysely';
import type {BookingRow, Locked} from '../rides/bookings/locked';
import {chargeOf} from '../rides/bookings/rules';
import type {Tables} from '../../platform/db/tables';
import {dropUnpaidPayout, planPayout} from './payouts/payout';
import {balancesOf} from './ledger';
import type {Intent} from './operations';

/** About a week of daily tries. Refunds and voids are never given up. */
export const MAX_CHARGE_FAILURES = 8;

type Hold = Selectable<Tables['holds']>;

/** What to ask of the gateway now, or when to look again, or nothing. */
export type Plan = Intent | Date | undefined;

/** The next move that brings the gateway into line with what a booking says of its fare. */
export async function planNext(locked: Locked, booking: BookingRow): Promise<Plan> {
  const {paymentRetryAt, status} = booking;
  if (paymentRetryAt && paymentRetryAt > locked.now) return paymentRetryAt;

  const holds = await locked.trx
    .selectFrom('holds')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .where('state', 'in', ['held', 'captured'])
    .execute();
  const chargeCents = chargeOf(booking);
  const needsHold = status === 'held' || chargeCents > 0;
  const current = holds.find(({id}) => id === booking.paymentIntentId);
  const stray = holds.find(hold => hold.state === 'held' && !(needsHold && hold === current));

  if (stray) return {kind: 'void', target: stray.id, amountCents: stray.amountCents};
  if (status === 'held') return current && planRenewal(locked, booking, current);
  if (current?.state === 'captured') {
    return chargeCents > 0 ? planPayout(locked, booking) : planRefund(locked, booking, current);
  }
  if (chargeCents === 0 || booking.paymentFailures >= MAX_CHARGE_FAILURES) return undefined;
  if (!current) {
    return {kind: 'recover_hold', target: await cardOf(locked, booking), amountCents: chargeCents};
  }
  return {
    kind: 'capture',
    target: current.id,
    amountCents: chargeCents,
    platformCents: booking.platformShareCents,
  };
}

async function planRenewal(locked: Locked, booking: BookingRow, hold: Hold): Promise<Plan> {
  const {holdRenewsAt, codeClosesAt} = tripWindows(booking.departAt);
  const willDo = hold.expiresAt >= codeClosesAt || hold.createdAt >= holdRenewsAt;
  if (willDo || booking.needsCardBy) return undefined;
  if (locked.now < holdRenewsAt) return holdRenewsAt;
  const target = await cardOf(locked, booking);
  return {kind: 'renew_hold', target, amountCents: booking.fareCents};
}

/** A payout is never taken back: the platform stands whatever has reached the driver's bank. */
async function planRefund(locked: Locked, booking: BookingRow, hold: Hold): Promise<Intent> {
  await dropUnpaidPayout(locked, booking);
  const {rider, driver} = await balancesOf(locked, booking);
  return {kind: 'refund', target: hold.id, amountCents: -rider, platformCents: -rider - driver};
}

async function cardOf({trx}: Locked, booking: BookingRow): Promise<string> {
  const {sealedCardRef} = await trx
    .selectFrom('bookingCards')
    .select('sealedCardRef')
    .where('bookingId', '=', booking.id)
    .executeTakeFirstOrThrow();
  return sealedCardRef;
}
