import {AT_ONCE, schedule} from '../../platform/deadlines/schedule';
import {tripChanged, tripPosted} from '../rides';

export const ANNOUNCE_TRIP = 'announce-trip';

/** Alerts are matched once the trip, or its new time, has been committed. */
export const announceTrips = [
  tripPosted.subscribe((_, trx, {trip}) => schedule(trx, ANNOUNCE_TRIP, trip.id, AT_ONCE)),
  tripChanged.subscribe(async (_, trx, {trip, before}) => {
    if (trip.departAt.getTime() === before.departAt.getTime()) return;
    await schedule(trx, ANNOUNCE_TRIP, trip.id, AT_ONCE);
  }),
];
