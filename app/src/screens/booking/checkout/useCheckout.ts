import type {Trip} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../../api';
import {bookingsApi, useBookSeatMutation} from '../../../api/bookings';
import {useChecking, useHaptics} from '../../../hooks';
import {useAppNavigation, type StackParams} from '../../../routes/params';
import {useCardForm} from '../../../payments/CardFields';

export type Choice = StackParams['Checkout'];

/** The stops that were asked for, or the trip's own ends. What is shown is what gets booked. */
function chosenStops({stops}: Trip, {pickupId, dropoffId}: Choice) {
  const indexOf = (id?: string) => stops.findIndex(({place}) => place.id === id);
  const from = Math.min(Math.max(indexOf(pickupId), 0), stops.length - 2);
  const to = indexOf(dropoffId) > from ? indexOf(dropoffId) : stops.length - 1;
  const [pickup, dropoff] = [stops[from], stops[to]];
  if (!pickup || !dropoff) throw new Error('A trip has at least two stops.');
  return {pickup, dropoff};
}

export function useCheckout(trip: Trip, choice: Choice) {
  const navigation = useAppNavigation();
  const haptic = useHaptics();
  const card = useCardForm(pay);
  const [bookSeat] = useBookSeatMutation();
  const checking = useChecking(bookingsApi.endpoints.bookSeat);
  const [sheet, setSheet] = useState<'card' | 'seat'>();
  // Only a fare that the rider has seen and agreed to is ever sent.
  const [fareCents, setFareCents] = useState(trip.priceCents);
  const [seatLost, setSeatLost] = useState(false);
  const [paid, setPaid] = useState(false);

  const stops = chosenStops(trip, choice);
  const busy = card.submitting || checking || paid;
  const seat = trip.seats.find(({seatNo}) => seatNo === choice.seatNo);
  // The rider's own payment takes the seat too, so the map says nothing while one is under way.
  const seatProblem = busy
    ? undefined
    : seatLost || seat?.state === 'booked'
      ? ('seatTaken' as const)
      : seat?.state === 'available'
        ? undefined
        : ('seatGone' as const);

  async function pay(cardToken: string): Promise<void> {
    try {
      const order = {
        seat: choice.seatNo,
        cardToken,
        fareCents,
        pickupId: stops.pickup.place.id,
        dropoffId: stops.dropoff.place.id,
      };
      const booking = await bookSeat({tripId: trip.id, booking: order}).unwrap();
      // She may have left while the payment was being checked.
      if (!navigation.isFocused()) return;
      setPaid(true);
      if (booking.status === 'held') haptic('success');
      navigation.replace('BookingDetail', {bookingId: booking.id});
    } catch (error) {
      if (toApiError(error).code !== 'seat_taken') throw error;
      haptic('warning');
      setSeatLost(true);
      setSheet('seat');
    }
  }

  return {
    trip,
    ...stops,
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
    priceMoved: !busy && trip.priceCents !== fareCents,
    acceptPrice() {
      setFareCents(trip.priceCents);
      card.reset(card.values);
    },
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
