import type {Services} from '../../../platform/services';
import {transitionBooking} from '../states/apply';
import {cancellationOf} from '../states/rules';
import {withBooking, withTrip} from '../states/settle';
import {cancelLockedTrip, completeLockedTrip} from '../trips/end-trip';

type Reason = 'deleted' | 'suspended';

/**
 * Takes someone out of every ride that hasn't left. Call it outside a transaction, once they can
 * no longer book or post, and before their payout account is erased. Repeating it is harmless.
 */
export async function withdrawFromRides(services: Services, userId: string, reason: Reason) {
  await withdrawAsRider(services, userId, reason);
  await withdrawAsDriver(services, userId, reason);
  if (reason === 'deleted') await keepPayoutAccount(services, userId);
}

/** Someone who leaves pays any late fee as usual. Someone suspended had no choice, and doesn't. */
async function withdrawAsRider(services: Services, riderId: string, reason: Reason) {
  const bookings = await services.db
    .selectFrom('bookings')
    .select('id')
    .where('riderId', '=', riderId)
    .where('status', 'in', ['pending_payment', 'held'])
    .execute();
  for (const {id} of bookings) {
    await withBooking(services, id, async (locked, booking) => {
      const usual = cancellationOf(booking, locked.now);
      if (!usual) return;
      await transitionBooking(locked, booking, reason === 'deleted' ? usual.action : 'cancel_free');
    });
  }
}

/** A trip under way keeps its earnings: paid now to someone leaving, and otherwise when it ends. */
async function withdrawAsDriver(services: Services, driverId: string, reason: Reason) {
  const trips = await services.db
    .selectFrom('trips')
    .select('id')
    .where('driverId', '=', driverId)
    .where('status', 'in', ['open', 'full', 'departed'])
    .execute();
  for (const {id} of trips) {
    await withTrip(services, id, async locked => {
      if (locked.now < locked.trip.departAt) await cancelLockedTrip(locked);
      else if (reason === 'deleted') await completeLockedTrip(locked);
    });
  }
}

/** A charge that is still being collected must find the driver's bank after the account is gone. */
async function keepPayoutAccount({db}: Services, driverId: string) {
  await db
    .updateTable('bookings')
    .from(['trips', 'users'])
    .set(({ref}) => ({lastPayoutAccountId: ref('users.payoutAccountId')}))
    .whereRef('trips.id', '=', 'bookings.tripId')
    .where('trips.driverId', '=', driverId)
    .where('users.id', '=', driverId)
    .where('users.payoutAccountId', 'is not', null)
    .where('driverShareCents', '>', 0)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('payouts')
            .select('payouts.id')
            .whereRef('payouts.bookingId', '=', 'bookings.id')
            .where('payouts.status', '=', 'paid'),
        ),
      ),
    )
    .execute();
}
