import {DAY, type TripSummary} from '@carpool/core';
import moment from 'moment-timezone';
import {serverNow} from '../../api/serverClock';
import {formatTime} from '../../format/time';

/** "Tue 3:00 PM" where the trip starts, with the date when a weekday alone could mean two days. */
export function formatDeadline(instant: Date | string, {origin}: Pick<TripSummary, 'origin'>) {
  const there = moment.tz(instant, origin.timeZone);
  const soon = Math.abs(there.diff(serverNow())) < 6 * DAY;
  return `${there.format(soon ? 'ddd' : 'ddd, MMM D,')} ${formatTime(instant, origin.timeZone)}`;
}
