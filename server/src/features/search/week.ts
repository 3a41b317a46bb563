import {addDays, TIMES_OF_DAY, type TimeOfDay} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import moment from 'moment-timezone';
import {cached} from '../../geo/loading/cache';

export const DAYS_EITHER_SIDE = 3;
export const DAYS_IN_STRIP = 2 * DAYS_EITHER_SIDE + 1;

type LocalDay = Record<TimeOfDay, {from: number; until: number}>;

/** The searched date and three days either side, as instants in one time zone. */
export interface Week {
  dates: string[];
  days: LocalDay[];
  /** When each day starts, then when the last one ends. */
  midnights: number[];
}

// Time zone arithmetic would cost more than the rest of a search.
const weeks = new LRUCache<string, Week>({max: 4000});
const localDays = new LRUCache<string, LocalDay>({max: 4000});

export const weekAround = (date: string, timeZone: string): Week =>
  cached(weeks, date + timeZone, () => {
    const dates = Array.from({length: DAYS_IN_STRIP}, (_, at) =>
      addDays(date, at - DAYS_EITHER_SIDE),
    );
    const days = dates.map(day =>
      cached(localDays, day + timeZone, () => measureDay(day, timeZone)),
    );
    return {dates, days, midnights: [days[0]!.morning.from, ...days.map(day => day.evening.until)]};
  });

function measureDay(date: string, timeZone: string): LocalDay {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const instantOf = (hour: number) => moment.tz([year, month - 1, day, hour], timeZone).valueOf();
  const span = ([from, until]: readonly [number, number]) => ({
    from: instantOf(from),
    until: instantOf(until),
  });
  const {morning, afternoon, evening} = TIMES_OF_DAY;
  return {morning: span(morning), afternoon: span(afternoon), evening: span(evening)};
}
