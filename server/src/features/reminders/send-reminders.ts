import {DAY, shift} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {schedule, takeIfDue, unschedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {mailUnlessMuted} from '../notices';
import type {TripRow} from '../rides';
import {driverReminder, riderReminder} from './reminder-mails';

/** A trip that is posted or moved with less than a day to go needs no reminder. */
export function planReminders(trx: Db, {id, departAt}: TripRow, now: Date): Promise<void> {
  const dueAt = shift(departAt, -DAY);
  return dueAt > now ? schedule(trx, 'remind_trip', id, dueAt) : unschedule(trx, 'remind_trip', id);
}

/** Reads who is riding only now, so no cancellation or removal has a reminder to withdraw. */
export const sendReminders = (services: Services, tripId: string): Promise<void> =>
  services.db.transaction().execute(async trx => {
    const now = services.clock.now();
    if (!(await takeIfDue(trx, 'remind_trip', tripId, now))) return;
    const trip = await trx
      .selectFrom('trips')
      .innerJoin('routes', 'routes.id', 'routeId')
      .innerJoin('users', 'users.id', 'driverId')
      .selectAll('trips')
      .select(['stops', 'users.name as driverName'])
      .where('trips.id', '=', tripId)
      .where('status', 'in', ['open', 'full'])
      .where('departAt', '>', now)
      .executeTakeFirst();
    if (!trip) return;
    const bookings = await trx
      .selectFrom('bookings')
      .innerJoin('users', 'users.id', 'riderId')
      .selectAll('bookings')
      .select('users.name as riderName')
      .where('tripId', '=', tripId)
      .where('status', '=', 'held')
      .orderBy('seatNo')
      .execute();
    await mailUnlessMuted(services, trx, 'reminders', [
      driverReminder(services, trip, bookings),
      ...bookings.map(booking => riderReminder(services, trip, booking)),
    ]);
  });
