import {chargeOf, HOUR} from '@carpool/core';
import {ApiError, conflict, invalid} from '../../../platform/http/errors';
import {spendQuota, type Quota} from '../../../platform/http/quota';
import type {Services} from '../../../platform/services';
import {operationStatus} from '../../payments';
import {holdCard} from '../states/payment';
import {isChargeDeclined} from '../states/rules';
import {withBooking} from '../states/settle';
import {requireRole} from './roles';

/** Far above what booking takes, and far below what testing stolen cards needs. */
export const CARD_ATTEMPTS: Quota = {
  name: 'card-attempts',
  limit: 100,
  window: HOUR,
  message: "That's a lot of payment attempts. Please try again in an hour.",
};

const DECLINED = "Your card was declined and you weren't charged. Try another card.";
export const cardDeclined = () => new ApiError(402, 'card_declined', DECLINED);

/** Gives the token sealed. Anything else, such as a card number, goes no further than here. */
export async function acceptCard(services: Services, riderId: string, cardToken: string) {
  if (!services.gateway.isCardToken(cardToken)) {
    throw invalid({cardToken: "We can't use that card. Enter it again."});
  }
  await spendQuota(services, CARD_ATTEMPTS, riderId);
  return services.secrets.seal(cardToken);
}

/** Moves a hold, or a declined charge, to another card. An old hold stands until the new one is placed. */
export async function changeCard(
  services: Services,
  bookingId: string,
  riderId: string,
  cardToken: string,
): Promise<'changed' | 'unknown'> {
  const target = await acceptCard(services, riderId, cardToken);
  // This also finishes an earlier operation, if the gateway now has its answer.
  await withBooking(services, bookingId, async (_, booking) =>
    requireRole(booking, riderId, 'rider'),
  );
  const {operation} = await withBooking(services, bookingId, async (locked, booking) => {
    if (booking.pendingOperationId) {
      throw conflict('payment_pending', "We're still checking your last payment. Try again soon.");
    }
    const isOwed = isChargeDeclined(booking);
    if (!isOwed && (booking.status !== 'held' || locked.now >= booking.departAt)) {
      throw conflict('card_fixed', "This booking's card can no longer be changed");
    }
    return holdCard(locked, booking.id, {
      kind: 'change_card',
      target,
      amountCents: isOwed ? chargeOf(booking) : booking.fareCents,
    });
  });
  const status = await operationStatus(services.db, operation.id);
  if (status === 'declined') throw cardDeclined();
  return status === 'succeeded' ? 'changed' : 'unknown';
}
