import {
  chargeOf,
  formatMoney,
  holdRenewalOf,
  isFreeCancellation,
  LATE_REFUND_PERCENT,
  tripWindows,
  type Luggage,
} from '@carpool/core';
import type {Portrait} from '../../../platform/mail/page';
import type {PaymentResult} from '../../payments';
import type {BookingEvent} from '../states/events';
import type {BookingAction} from '../states/transitions';
import type {describeRide} from './stops';

type Facts = BookingEvent &
  ReturnType<typeof describeRide> & {rider: string; driver: string; amountCents: number};

const text = (title: string, body: string, portrait?: Portrait) => ({title, body, portrait});
type Text = ReturnType<typeof text>;

/** `payee` is the driver too, in a notice that opens Payouts. */
export type NoticeTexts = (facts: Facts) => {rider?: Text; driver?: Text; payee?: Text};

const seatFreed = ({ride, booking}: Facts) => `Seat ${booking.seatNo}, ${ride}, is free again.`;
const earnedFor = ({booking, trip}: Facts) =>
  `seat ${booking.seatNo}, ${trip.originName} to ${trip.destName}`;

const riderCancelled: NoticeTexts = facts => {
  const {booking, rider, ride} = facts;
  const late = chargeOf(booking) > 0;
  const fee = late ? ` The late cancellation fee is ${formatMoney(chargeOf(booking))}.` : '';
  const share = late ? ` You get ${formatMoney(booking.driverShareCents)} after the trip.` : '';
  return {
    rider: text(
      'Your booking is cancelled',
      `You get ${formatMoney(booking.refundCents)} back for ${ride}.${fee}`,
    ),
    driver: text(`${rider} cancelled`, seatFreed(facts) + share),
  };
};

export const ACTION_TEXTS: Partial<Record<BookingAction, NoticeTexts>> = {
  confirm({booking, trip, now, rider, driver, to, ride, describe}) {
    const policy = isFreeCancellation(booking.departAt, now)
      ? `You can cancel for free until ${describe(tripWindows(booking.departAt).freeCancellationEndsAt)}.`
      : `Cancelling now refunds ${LATE_REFUND_PERCENT}%.`;
    const plate = trip.carPlate ? [`Plate ${trip.carPlate}`] : [];
    const renewsAt = holdRenewalOf(booking.departAt, now);
    const renewal = renewsAt
      ? ` A hold lasts about a week, so we hold it again on ${describe(renewsAt)}.`
      : '';
    return {
      rider: text(
        `You're booked to ${to}`,
        `Seat ${booking.seatNo} with ${driver}, ${ride}. ${formatMoney(booking.fareCents)} is held on your card, and is charged when ${driver} enters your pickup code.${renewal} ${policy}`,
        {
          userId: booking.driverId,
          heading: 'Check your driver and car before you get in',
          name: booking.driverName,
          details: [`${trip.carColor} ${trip.carModel}`, ...plate],
        },
      ),
      driver: text(`${rider} booked seat ${booking.seatNo}`, `${rider} is riding ${ride}.`),
    };
  },
  decline_late: ({ride}) => ({
    rider: text(
      'Your card was declined',
      `Your seat, ${ride}, was released and you weren't charged. You can book again with another card.`,
    ),
  }),
  time_out: ({ride}) => ({
    rider: text(
      "We couldn't confirm your payment",
      `Your seat, ${ride}, was released and you won't be charged. You can book again if it is still free.`,
    ),
  }),
  miss_card: facts => ({
    rider: text(
      'Your booking has expired',
      `We couldn't hold the fare for ${facts.ride}, so your seat was released. You weren't charged.`,
    ),
    driver: text(`${facts.rider} is no longer riding`, seatFreed(facts)),
  }),
  cancel_free: riderCancelled,
  cancel_late: riderCancelled,
  remove: ({booking, driver, to, ride}) => ({
    rider: text(
      `Your seat to ${to} was cancelled`,
      `${driver} removed you from the trip, ${ride}. You get the whole ${formatMoney(booking.fareCents)} back.`,
    ),
  }),
  cancel_trip: ({booking, driver, to, ride}) => ({
    rider: text(
      `Your ride to ${to} was cancelled`,
      `${driver}'s trip, ${ride}, is cancelled. You get the whole ${formatMoney(booking.fareCents)} back.`,
    ),
  }),
  refund: ({booking, rider, ride}) => ({
    rider: text(
      'Your fare was refunded',
      `You get the whole ${formatMoney(booking.fareCents)} back for ${ride}.`,
    ),
    driver: text(
      `${rider}'s fare was refunded`,
      `We refunded the booking for ${ride}. Anything already paid out to you stays yours.`,
    ),
  }),
  no_show: ({rider, ride}) => ({
    rider: text(
      "You weren't charged",
      `Your pickup code for ${ride} was never entered, so the hold on your card is released.`,
    ),
    driver: text(
      `${rider} was marked a no-show`,
      `No pickup code was entered for ${ride}, so there is no payout for this seat.`,
    ),
  }),
};

export const PAYMENT_TEXTS: Partial<Record<PaymentResult, NoticeTexts>> = {
  renewal_declined({booking: {needsCardBy}, now, ride, describe}) {
    if (!needsCardBy || now >= needsCardBy) return {};
    return {
      rider: text(
        'Add a card to keep your seat',
        `Your card was declined when we renewed the hold for ${ride}. Add another by ${describe(needsCardBy)}, or the booking ends at no cost.`,
      ),
    };
  },
  new_card_declined: ({ride}) => ({
    rider: text(
      'Your new card was declined',
      `The card that you gave for ${ride} was declined. Try another.`,
    ),
  }),
  charged({booking, driver, to, ride}) {
    if (!booking.boardedAt || chargeOf(booking) === 0) return {};
    return {
      rider: text(
        `Your receipt for the ride to ${to}`,
        `${driver} entered your pickup code. Seat ${booking.seatNo}, ${ride}: ${formatMoney(booking.fareCents)}, with no added fees.`,
      ),
    };
  },
  charge_declined: ({booking, ride}) => ({
    rider: text(
      `Add a card to pay ${formatMoney(chargeOf(booking))}`,
      `Your card was declined, so the ${booking.boardedAt ? 'fare' : 'late cancellation fee'} for ${ride} is still unpaid. Add another card. Until then we try this one daily, for about a week.`,
    ),
  }),
  charge_abandoned: ({booking, rider, ride}) => ({
    driver: text(
      `We couldn't charge ${rider}`,
      `Their card kept being declined for ${ride}, so your ${formatMoney(booking.driverShareCents)} can't be paid out unless they add another.`,
    ),
  }),
  paid_out: facts => ({
    payee: text(
      `${formatMoney(facts.amountCents)} is on its way to your bank`,
      `This is your payout for ${earnedFor(facts)}.`,
    ),
  }),
  payout_refused: facts => ({
    payee: text(
      `Your bank refused a ${formatMoney(facts.amountCents)} payout`,
      `Your money for ${earnedFor(facts)}, is safe. Connect a working bank account and we'll send it again.`,
    ),
  }),
};

/** It doesn't quote the note, which may hold an address and is erased with its driver. */
export const pickupNoteChanged: NoticeTexts = ({driver, ride, trip}) => ({
  rider: text(
    `${driver} changed the pickup note`,
    trip.pickupNote
      ? `Open your booking to see where to meet for ${ride}.`
      : `The note for ${ride} was removed. Agree the spot in chat.`,
  ),
});

const LUGGAGE_WORDS: Record<Luggage, string> = {
  backpack: 'a backpack',
  carry_on: 'a carry-on',
  suitcase: 'a suitcase',
};

export const luggageLimited: NoticeTexts = ({driver, ride, trip: {luggage}}) => ({
  rider: text(
    `${driver} changed what you can bring`,
    luggage
      ? `Each rider can now bring ${LUGGAGE_WORDS[luggage]} at most, for ${ride}.`
      : `The trip no longer promises room for luggage, for ${ride}. Agree yours in chat.`,
  ),
});
