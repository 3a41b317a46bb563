import {tripWindows} from '@carpool/core';
import type {Db} from '../../../platform/db/database';
import {writeTogether} from '../../../platform/db/write-together';
import type {DeadlineHandlers} from '../../../platform/deadlines/runner';
import {scheduleWrite} from '../../../platform/deadlines/schedule';
import {transitionTrip} from '../states/apply';
import type {TripRow} from '../states/lock';
import {withTrip} from '../states/settle';
import {completeLockedTrip} from './end-trip';

export const scheduleTripDeadlines = (trx: Db, {id, departAt}: TripRow): Promise<void> =>
  writeTogether(trx, [
    scheduleWrite(trx, 'depart_trip', id, departAt),
    scheduleWrite(trx, 'complete_trip', id, tripWindows(departAt).codeClosesAt),
  ]);

export const tripDeadlines: DeadlineHandlers = {
  depart_trip: (services, tripId) =>
    withTrip(services, tripId, async locked => void (await transitionTrip(locked, 'depart'))),
  complete_trip: (services, tripId) => withTrip(services, tripId, completeLockedTrip),
};
