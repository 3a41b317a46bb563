import type {Db} from '../../platform/db/database';
import {AT_ONCE, schedule} from '../../platform/deadlines/schedule';

export const ANNOUNCE_TRIP = 'announce-trip';

/** Call it in the transaction that posts a trip. Alerts are matched once that has committed. */
export const announceTrip = (trx: Db, tripId: string): Promise<void> =>
  schedule(trx, ANNOUNCE_TRIP, tripId, AT_ONCE);
