import {
  firstName,
  formatMoney,
  isFreeCancellation,
  LATE_REFUND_PERCENT,
  tripWindows,
} from '@carpool/core';
import {notify} from '../../notices/notify';
import type {BookingRow, Locked} from './locked';
import {chargeOf} from './rules';
import {describeRide} from './stops';

interface Facts extends Awaited<ReturnType<typeof describeRide>> {
  booking: BookingRow;
  now: Date;
  rider: string;
  driver: string;
}

type Words = [title: string, body: string];
type Story = (facts: Facts) => {rider?: Words; driver?: Words};

const seatFreed = ({rider, ride, booking}: Facts): Words => [
  `${rider} is no longer riding`,
  `Seat ${booking.seatNo}, ${ride}, is free again.`,
];

const STORIES = {
  booked({booking, now, rider, driver, to, ride, describe}) {
    const policy = isFreeCancellation(booking.departAt, now)
      ? `You can cancel for free until ${describe(tripWindows(booking.departAt).freeCancellationEndsAt)}.`
      : `Cancelling now refunds ${LATE_REFUND_PERCENT}%.`;
    return {
      rider: [
        `You're booked to ${to}`,
        `Seat ${booking.seatNo} with ${driver}, ${ride}. ${formatMoney(booking.fareCents)} is held on your card, and is charged when ${driver} enters your pickup code. ${policy}`,
      ],
      driver: [`${rider} booked seat ${booking.seatNo}`, `${rider} is riding ${ride}.`],
    };
  },
  unconfirmed: ({ride}) => ({
    rider: [
      "We couldn't confirm your payment",
      `Your seat, ${ride}, was released and you won't be charged. You can book again if it is still free.`,
    ],
  }),
  cardNeeded: ({booking, ride, describe}) => ({
    rider: [
      'Add a card to keep your seat',
      `Your card was declined when we renewed the hold for ${ride}. Add another by ${describe(tripWindows(booking.departAt).freeCancellationEndsAt)}, or the booking ends at no cost.`,
    ],
  }),
  cardMissed: facts => ({
    rider: [
      'Your booking has expired',
      `We couldn't hold the fare for ${facts.ride}, so your seat was released. You weren't charged.`,
    ],
    driver: seatFreed(facts),
  }),
  riderCancelled(facts) {
    const {booking, rider, ride} = facts;
    const late = chargeOf(booking) > 0;
    const fee = late ? ` The late cancellation fee is ${formatMoney(chargeOf(booking))}.` : '';
    const share = late ? ` You get ${formatMoney(booking.driverShareCents)} after the trip.` : '';
    return {
      rider: [
        'Your booking is cancelled',
        `You get ${formatMoney(booking.refundCents)} back for ${ride}.${fee}`,
      ],
      driver: [`${rider} cancelled`, seatFreed(facts)[1] + share],
    };
  },
  driverCancelled: ({booking, driver, to, ride}) => ({
    rider: [
      `Your ride to ${to} was cancelled`,
      `${driver}'s trip, ${ride}, is cancelled. You get the whole ${formatMoney(booking.fareCents)} back.`,
    ],
  }),
  refunded: ({booking, rider, ride}) => ({
    rider: [
      'Your fare was refunded',
      `You get the whole ${formatMoney(booking.fareCents)} back for ${ride}.`,
    ],
    driver: [
      `${rider}'s fare was refunded`,
      `We refunded the booking for ${ride}. Anything already paid out to you stays yours.`,
    ],
  }),
  boarded: ({booking, driver, to, ride}) => ({
    rider: [
      `Your receipt for the ride to ${to}`,
      `${driver} entered your pickup code. Seat ${booking.seatNo}, ${ride}: ${formatMoney(booking.fareCents)}, with no added fees.`,
    ],
  }),
  noShow: ({rider, ride}) => ({
    rider: [
      "You weren't charged",
      `Your pickup code for ${ride} was never entered, so the hold on your card is released.`,
    ],
    driver: [
      `${rider} was marked a no-show`,
      `No pickup code was entered for ${ride}, so there is no payout for this seat.`,
    ],
  }),
  uncollected: ({booking, rider, ride}) => ({
    driver: [
      `We couldn't charge ${rider}`,
      `Their card kept being declined for ${ride}, so your ${formatMoney(booking.driverShareCents)} can't be paid out.`,
    ],
  }),
} satisfies Record<string, Story>;

export type News = keyof typeof STORIES;

/** Tells the rider and the driver, as far as it concerns each. */
export async function announce(locked: Locked, booking: BookingRow, news: News): Promise<void> {
  const {services, trx, now} = locked;
  const {riderId, driverId} = booking;
  const people = await trx
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', 'in', [riderId, driverId])
    .execute();
  const nameOf = (userId: string) => firstName(people.find(({id}) => id === userId)?.name ?? '');
  const story: Story = STORIES[news];
  const {rider, driver} = story({
    ...(await describeRide(locked, booking)),
    booking,
    now,
    rider: nameOf(riderId),
    driver: nameOf(driverId),
  });
  const tell = (userId: string, [title, body]: Words, path: string) =>
    notify(services, trx, {userId, kind: 'booking', title, body, path});
  if (rider) await tell(riderId, rider, `bookings/${booking.id}`);
  if (driver && booking.heldAt) await tell(driverId, driver, `drive/${booking.tripId}`);
}
