import {
  chooseLeg,
  fareFor,
  formatMoney,
  holdRenewalOf,
  milesBetween,
  type Seat,
  type Trip,
} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {bookingsApi, useBookSeatMutation} from '../../../api/bookings';
import {showToast} from '../../../components';
import {useChecking, useHaptics} from '../../../hooks';
import {useServerNow} from '../../../hooks/useServerNow';
import {t} from '../../../i18n';
import {useAppNavigation, type StackParams} from '../../../routes/params';
import {useCardForm} from '../../../payments/CardFields';

export type Choice = StackParams['Checkout'];

const priceDropped = (wasCents: number, nowCents: number) =>
  nowCents < wasCents
    ? t('booking.checkout.priceDropped', {was: formatMoney(wasCents), now: formatMoney(nowCents)})
    : undefined;

type SeatProblem = 'seatLost' | 'seatTaken' | 'seatBlocked' | 'seatGone';

/** Goes by the seat's state. `refused` counts only while the saved trip still shows it as free. */
function problemWith(state: Seat['state'] | undefined, refused: boolean): SeatProblem | undefined {
  if (state === 'available') return refused ? 'seatLost' : undefined;
  return state === 'booked' ? 'seatTaken' : state === 'blocked' ? 'seatBlocked' : 'seatGone';
}

export function useCheckout(trip: Trip, choice: Choice) {
  const navigation = useAppNavigation();
  const haptic = useHaptics();
  const card = useCardForm(pay);
  const [bookSeat] = useBookSeatMutation();
  const checking = useChecking(bookingsApi.endpoints.bookSeat);
  const [sheet, setSheet] = useState<'card' | 'seat'>();
  const {pickup, dropoff} = chooseLeg(trip.stops, choice);
  const offered = {
    fareCents: fareFor(trip, milesBetween(trip.stops, pickup, dropoff)),
    departAt: trip.departAt,
    pickupAt: pickup.at,
  };
  // Only a time and a fare that the rider has seen and agreed to are ever sent.
  const [agreed, setAgreed] = useState(offered);
  const fareCents = Math.min(agreed.fareCents, offered.fareCents);
  const [seatLost, setSeatLost] = useState(false);
  const [paid, setPaid] = useState(false);

  const busy = card.submitting || checking || paid;
  const seat = trip.seats.find(({seatNo}) => seatNo === choice.seatNo);
  // The rider's own payment takes the seat too, so the map says nothing while one is under way.
  const seatProblem = busy ? undefined : problemWith(seat?.state, seatLost);
  const moved = agreed.departAt !== offered.departAt || agreed.pickupAt !== offered.pickupAt;
  const changed = moved
    ? ('time' as const)
    : offered.fareCents > fareCents
      ? ('price' as const)
      : undefined;

  async function pay(cardToken: string): Promise<void> {
    try {
      const order = {
        seat: choice.seatNo,
        cardToken,
        ...agreed,
        fareCents,
        pickupId: pickup.place.id,
        dropoffId: dropoff.place.id,
      };
      const booking = await bookSeat({tripId: trip.id, booking: order}).unwrap();
      // She may have left while the payment was being checked.
      if (!navigation.isFocused()) return;
      setPaid(true);
      if (booking.status === 'held') haptic('success');
      const dropped = priceDropped(fareCents, booking.fareCents);
      if (dropped) showToast(dropped);
      navigation.replace('YourBooking', {bookingId: booking.id});
    } catch (error) {
      if (toApiError(error).code !== 'seat_taken') throw error;
      haptic('warning');
      setSeatLost(true);
      setSheet('seat');
    }
  }

  return {
    trip,
    pickup,
    dropoff,
    card,
    busy,
    checking,
    sheet: sheet && seatProblem ? 'seat' : sheet,
    showSheet: setSheet,
    seatNo: choice.seatNo,
    seatProblem,
    chooseSeat(seatNo: number) {
      navigation.setParams({seatNo});
      setSeatLost(false);
      setSheet(seatProblem && card.values.number ? 'card' : undefined);
    },
    fareCents,
    agreed,
    offered,
    changed: busy ? undefined : changed,
    priceDrop: priceDropped(agreed.fareCents, fareCents),
    holdRenewsAt: holdRenewalOf(new Date(trip.departAt), useServerNow()),
    accept() {
      setAgreed(moved ? {...offered, fareCents} : offered);
      card.reset(card.values);
    },
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
