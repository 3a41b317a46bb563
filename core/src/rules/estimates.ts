import moment from 'moment-timezone';
import {dayIn, describeInstant} from './calendar';
import {MINUTE} from './windows';

const STEP_MINUTES = 5;
const STEP = STEP_MINUTES * MINUTE;

/** An estimated time, to the nearest five minutes that fall on the same local day. */
export function roundEstimate(instant: Date | string, timeZone: string): Date {
  const nearest = new Date(Math.round(new Date(instant).getTime() / STEP) * STEP);
  const sameDay = dayIn(nearest, timeZone) === dayIn(instant, timeZone);
  return sameDay ? nearest : new Date(nearest.getTime() - STEP);
}

/** An estimated length of time, to the nearest five minutes and never none. */
export const roundMinutes = (minutes: number): number =>
  Math.max(1, Math.round(minutes / STEP_MINUTES)) * STEP_MINUTES;

/** When a trip reaches a stop, as `describeInstant` writes it. Only the start is exact. */
export const describeStopTime = (at: Date | string, timeZone: string, departAt: Date | string) =>
  new Date(at).getTime() === new Date(departAt).getTime()
    ? describeInstant(at, timeZone)
    : moment.tz(roundEstimate(at, timeZone), timeZone).format('ddd, MMM D, [about] h:mm A z');
