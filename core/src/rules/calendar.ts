import moment from 'moment-timezone';

const DAY_FORMAT = 'YYYY-MM-DD';

/** An instant on a zone's clock. `Date` reads ISO text many times as fast as moment does. */
export const inZone = (instant: Date | string, timeZone: string) =>
  moment.utc(new Date(instant)).tz(timeZone);

/** The calendar day that an instant falls on in a time zone. */
export const dayIn = (instant: Date | string, timeZone: string): string =>
  inZone(instant, timeZone).format(DAY_FORMAT);

export const addDays = (day: string, count: number): string =>
  moment.utc(new Date(day)).add(count, 'days').format(DAY_FORMAT);

export const startOfDay = (day: string, timeZone: string): Date =>
  moment.tz(day, DAY_FORMAT, timeZone).toDate();

/** "Tue, Jan 12, 3:00 PM EST": for mail and notices, whose reader's zone is unknown. */
export const describeInstant = (instant: Date | string, timeZone: string): string =>
  moment.tz(instant, timeZone).format('ddd, MMM D, h:mm A z');

/** "Tue, Jan 12" for a YYYY-MM-DD. */
export const describeDay = (day: string): string =>
  moment.utc(day, DAY_FORMAT).format('ddd, MMM D');
