import moment from 'moment-timezone';
import {DAY, MAX_POSTING_LEAD, MIN_POSTING_LEAD, MINUTE} from './windows';

/** Why a trip can't leave then, if it can't. */
export function departureProblem(departAt: Date, now: Date): string | undefined {
  const lead = departAt.getTime() - now.getTime();
  if (lead < 0) return 'That time has passed. Leave at least 1 hour from now.';
  if (lead < MIN_POSTING_LEAD) return 'Leave at least 1 hour from now, so riders can book';
  if (lead > MAX_POSTING_LEAD) return 'Choose a day within the next year';
  return undefined;
}

/** The "HH:mm" that clocks in a zone show at an instant. */
export const clockTimeIn = (instant: Date | string, timeZone: string): string =>
  moment.tz(instant, timeZone).format('HH:mm');

/**
 * Every instant at which a zone's clocks show this day and "HH:mm", earliest first:
 * none in the hour that daylight saving skips, and two in the hour that it repeats.
 */
export function instantsAt(day: string, time: string, timeZone: string): Date[] {
  const wallClock = Date.parse(`${day}T${time}Z`);
  const offsetAt = (instant: number) => moment.tz(instant, timeZone).utcOffset() * MINUTE;
  const offsets = new Set([offsetAt(wallClock - DAY), offsetAt(wallClock + DAY)]);
  return [...offsets]
    .filter(offset => offsetAt(wallClock - offset) === offset)
    .map(offset => new Date(wallClock - offset));
}
