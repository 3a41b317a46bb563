import {describeInstant, describeStopTime, firstName, placeName} from '@carpool/core';
import type {RouteStop} from '../../geo/geography';
import {appLink} from '../../platform/mail/links';
import type {Services} from '../../platform/services';
import type {OptionalMail} from '../notices';
import {endsOf, stopAt, timeAtStop, type BookingRow, type TripRow} from '../rides';

type Trip = TripRow & {stops: RouteStop[]; driverName: string};
type Booking = BookingRow & {riderName: string};

function pickupOf({stops, departAt}: Trip, {pickupId}: Booking) {
  const stop = stopAt(stops, pickupId);
  const at = timeAtStop(departAt, stop);
  const when = describeStopTime(at, stop.place.timeZone, departAt);
  return {at, text: `in ${placeName(stop.place)} on ${when}`};
}

export function riderReminder(services: Services, trip: Trip, booking: Booking): OptionalMail {
  const pickup = pickupOf(trip, booking);
  const car = `${trip.carColor} ${trip.carModel}`;
  return {
    userId: booking.riderId,
    subject: `Reminder: your ride to ${placeName(stopAt(trip.stops, booking.dropoffId).place)}`,
    paragraphs: [
      `${firstName(trip.driverName)} picks you up ${pickup.text}. You have seat ${booking.seatNo} in the ${car}.`,
      'Your pickup code and chat are on your booking:',
      appLink(services, `bookings/${booking.id}`),
    ],
    expiresAt: pickup.at,
  };
}

export function driverReminder(services: Services, trip: Trip, bookings: Booking[]): OptionalMail {
  const {first, last} = endsOf(trip.stops);
  const riders = bookings
    .map(booking => ({name: firstName(booking.riderName), ...pickupOf(trip, booking)}))
    .sort((one, other) => one.at.getTime() - other.at.getTime())
    .map(({name, text}) => `Pick up ${name} ${text}.`);
  return {
    userId: trip.driverId,
    subject: `Reminder: your drive to ${placeName(last.place)}`,
    paragraphs: [
      `You leave ${placeName(first.place)} on ${describeInstant(trip.departAt, first.place.timeZone)}.`,
      riders.join('\n') || 'Nobody has booked yet. If your plans have changed, cancel the trip.',
      appLink(services, `drive/${trip.id}`),
    ],
    expiresAt: trip.departAt,
  };
}
