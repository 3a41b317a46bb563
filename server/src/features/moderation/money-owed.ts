import {formatMoney, UPCOMING_TRIP} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {conflict} from '../../platform/http/errors';

/** Why an account can't be deleted yet, if so. Once it is gone, nobody is left to fix a payout that the bank refuses. */
export async function moneyRefusal(db: Db, driverId: string, now: Date) {
  const unpaid = await db
    .selectFrom('payouts')
    .select(['amountCents', 'status'])
    .where('driverId', '=', driverId)
    .where('status', '<>', 'paid')
    .execute();
  if (unpaid.length > 0) {
    const owed = formatMoney(unpaid.reduce((sum, payout) => sum + payout.amountCents, 0));
    const nextStep = unpaid.some(({status}) => status === 'failed')
      ? 'Connect a working bank account, and delete your account once it is paid.'
      : 'It is being sent now, so try again in a few minutes.';
    return conflict('money_owed', `We still owe you ${owed}. ${nextStep}`);
  }

  const underWay = await db
    .selectFrom('trips')
    .innerJoin('bookings', 'bookings.tripId', 'trips.id')
    .select(({fn}) => ['destName', fn.sum<number>('driverShareCents').as('cents')])
    .where('trips.driverId', '=', driverId)
    .where('trips.status', 'in', UPCOMING_TRIP)
    .where('trips.departAt', '<=', now)
    .where('driverShareCents', '>', 0)
    .groupBy('trips.id')
    .executeTakeFirst();
  return (
    underWay &&
    conflict(
      'trip_under_way',
      `Mark your trip to ${underWay.destName} complete first, so that we can pay you its ${formatMoney(underWay.cents)}.`,
    )
  );
}
