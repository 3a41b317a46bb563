import {
  dayIn,
  firstName,
  HOUR,
  placeName,
  type Booking,
  type Place,
  type TripSummary,
} from '@carpool/core';
import {useEffect} from 'react';
import {useMyBookingsInfiniteQuery} from '../api/bookings';
import {serverNow} from '../api/serverClock';
import {usePostedTripsInfiniteQuery} from '../api/trips';
import {canRemind, setReminders} from '../device/notifications';
import type {Reminder} from '../device/types';
import {formatCalendarDay, formatStopTime, formatTime, routeLabel} from '../format/time';
import {t} from '../i18n';
import {askToNotify} from './permission';

const LEAD_TIME = 2 * HOUR;

/** The id holds the ride's time, so that a ride that moves has a new reminder and loses its old one. */
const reminder = (path: string, at: string, title: string, body: string): Reminder => ({
  id: `${path} ${at}`,
  title,
  body,
  path,
  showAt: Date.parse(at) - LEAD_TIME - serverNow().getTime() + Date.now(),
});

/** Never "today" or "in two hours": it is written days ahead, and may be shown or read late. */
const dayAt = (at: string, {timeZone}: Place) => formatCalendarDay(dayIn(at, timeZone));

const forRider = ({id, trip, driver, pickup, dropoff}: Booking) =>
  reminder(
    `bookings/${id}`,
    pickup.at,
    t('notices.reminder.rideTitle', {
      time: formatStopTime(pickup, trip.departAt),
      day: dayAt(pickup.at, pickup.place),
    }),
    t('notices.reminder.rideBody', {
      driver: firstName(driver.name),
      from: placeName(pickup.place),
      to: placeName(dropoff.place),
    }),
  );

const forDriver = ({id, origin, dest, departAt}: TripSummary) =>
  reminder(
    `drive/${id}`,
    departAt,
    t('notices.reminder.driveTitle', {
      time: formatTime(departAt, origin.timeZone),
      day: dayAt(departAt, origin),
    }),
    t('notices.reminder.driveBody', {route: routeLabel(origin, dest)}),
  );

/** Keeps the phone's reminders in step with its saved rides. */
export function useRideReminders(): void {
  const {data: booked, fulfilledTimeStamp} = useMyBookingsInfiniteQuery('upcoming');
  const {data: posted} = usePostedTripsInfiniteQuery('upcoming');

  // Also after each answer, which may correct the clock or follow a visit to the phone's settings.
  useEffect(() => {
    const seats = booked?.pages[0]?.bookings.filter(({status}) => status === 'held') ?? [];
    const wanted = [...seats.map(forRider), ...(posted?.pages[0]?.trips ?? []).map(forDriver)];
    void setReminders(wanted);
    // A ride booked in a browser or on her last phone brought no question on this one.
    if (canRemind && wanted.some(({showAt}) => showAt > Date.now())) askToNotify();
  }, [booked, posted, fulfilledTimeStamp]);
}
