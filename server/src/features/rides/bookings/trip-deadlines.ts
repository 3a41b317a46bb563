import {tripWindows} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import type {DeadlineHandlers} from '../../../platform/deadlines/runner';
import {schedule} from '../../../platform/deadlines/schedule';
import {changeTrip, finish} from './trip-ending';

/** Call it in the transaction that posts the trip. */
export async function scheduleTripDeadlines(
  trx: Db,
  trip: {id: string; departAt: Date},
): Promise<void> {
  await schedule(trx, 'depart_trip', trip.id, trip.departAt);
  await schedule(trx, 'complete_trip', trip.id, tripWindows(trip.departAt).codeClosesAt);
}

export const tripDeadlines: DeadlineHandlers = {
  async depart_trip({db}, tripId) {
    await db
      .updateTable('trips')
      .set({status: 'departed'})
      .where('id', '=', tripId)
      .where('status', 'in', ['open', 'full'])
      .execute();
  },
  complete_trip: (services, tripId) => changeTrip(services, tripId, finish),
};
