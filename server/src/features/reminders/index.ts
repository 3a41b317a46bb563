import type {Feature} from '../../platform/http/feature';
import {tripChanged, tripPosted} from '../rides';
import {planReminders, sendReminders} from './send-reminders';

export const reminders: Feature = {
  bulkDeadlines: {remind_trip: sendReminders},
  subscriptions: [
    tripPosted.subscribe((_, trx, {trip, now}) => planReminders(trx, trip, now)),
    tripChanged.subscribe(async (_, trx, {trip, before, now}) => {
      if (trip.departAt.getTime() !== before.departAt.getTime())
        await planReminders(trx, trip, now);
    }),
  ],
};
