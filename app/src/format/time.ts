import {
  addDays,
  dayIn,
  inZone,
  MINUTE,
  roundEstimate,
  roundMinutes,
  type Place,
} from '@carpool/core';
import moment from 'moment-timezone';
import {serverNow} from '../api/serverClock';
import {t} from '../i18n';

export * from './places';

type Instant = Date | string;

/** Today's YYYY-MM-DD in a place's zone, or on the phone when none is given. */
export const today = (timeZone?: string): string =>
  timeZone ? dayIn(serverNow(), timeZone) : moment(serverNow()).format('YYYY-MM-DD');

/** "Thu, Feb 4" for a YYYY-MM-DD, with the year when it isn't this one. */
export const formatCalendarDay = (day: string): string =>
  moment
    .utc(new Date(day))
    .format(day.slice(0, 4) === today().slice(0, 4) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');

/** "Today", "Tomorrow" or "Thu, Feb 4" for a YYYY-MM-DD at a place. */
export function formatDay(day: string, timeZone?: string): string {
  const current = today();
  // Around midnight the phone and the place disagree on which day is today.
  if (today(timeZone) === current) {
    if (day === current) return t('find.time.today');
    if (day === addDays(current, 1)) return t('find.time.tomorrow');
  }
  return formatCalendarDay(day);
}

/** The day that an instant falls on at a place, as `formatDay` writes it. */
export const formatDate = (instant: Instant, timeZone: string): string =>
  formatDay(dayIn(instant, timeZone), timeZone);

/** "3:00 PM" at a place, or "3:00 PM CST" when the phone's clock would show another time. */
export function formatTime(instant: Instant, timeZone: string) {
  const there = inZone(instant, timeZone);
  const sameClock = there.utcOffset() === moment(there.toDate()).utcOffset();
  return there.format(sameClock ? 'h:mm A' : 'h:mm A z');
}

/** "Thu, Feb 4 • 3:00 PM" */
export const formatDateTime = (instant: Instant, timeZone: string): string =>
  `${formatDate(instant, timeZone)} • ${formatTime(instant, timeZone)}`;

interface TimedStop {
  place: Pick<Place, 'timeZone'>;
  at: string;
}

const dayOf = ({at, place}: TimedStop) => dayIn(at, place.timeZone);

const isEstimate = (stop: TimedStop, departAt: string) =>
  Date.parse(stop.at) !== Date.parse(departAt);

const shownInstant = (stop: TimedStop, departAt: string) =>
  isEstimate(stop, departAt) ? roundEstimate(stop.at, stop.place.timeZone) : new Date(stop.at);

/**
 * When a trip that leaves at `departAt` reaches a stop. Given the stop that the reader counts
 * `from`, it names the weekday once midnight has passed: "about 1:10 AM Fri".
 */
export function formatStopTime(stop: TimedStop, departAt: string, from?: TimedStop): string {
  const clock = formatTime(shownInstant(stop, departAt), stop.place.timeZone);
  const time = isEstimate(stop, departAt) ? t('find.time.estimate', {time: clock}) : clock;
  const day = dayOf(stop);
  return from && dayOf(from) !== day ? `${time} ${moment.utc(day).format('ddd')}` : time;
}

/** "Thu, Feb 4 • about 4:05 PM" for a stop of a trip that leaves at `departAt`. */
export const formatStopDateTime = (stop: TimedStop, departAt: string): string =>
  `${formatDate(stop.at, stop.place.timeZone)} • ${formatStopTime(stop, departAt)}`;

/** "3:00 PM" for an HH:MM */
export const formatClockTime = (time: string) => moment.utc(time, 'HH:mm').format('h:mm A');

/** "45 min", "4 hr" or "4 hr 5 min" */
export function formatDuration(totalMinutes: number): string {
  const whole = Math.round(totalMinutes);
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  if (hours === 0) return t('find.time.minutes', {minutes});
  return minutes === 0
    ? t('find.time.hours', {hours})
    : t('find.time.hoursAndMinutes', {hours, minutes});
}

/** The time between two stops, which agrees with the times shown for them. */
export function formatRideTime(from: TimedStop, to: TimedStop, departAt: string): string {
  const elapsed = shownInstant(to, departAt).getTime() - shownInstant(from, departAt).getTime();
  return formatDuration(roundMinutes(elapsed / MINUTE));
}

/** Text for a screen reader, which would otherwise say "right arrow" and "bullet". */
export const spoken = (text: string): string =>
  text.replace(/→/g, t('find.time.to')).replace(/ [•·]/g, ',');
