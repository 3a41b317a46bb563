import {addDays, TIMES_OF_DAY, type TimeOfDay} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import moment from 'moment-timezone';

export const DAYS_EITHER_SIDE = 3;
export const DAYS_IN_STRIP = 2 * DAYS_EITHER_SIDE + 1;

/** The searched date and three days either side, as instants in one time zone. */
export interface Week {
  dates: string[];
  /** When each day starts, then when the last one ends. */
  midnights: number[];
  /** For each day, when that part of it starts and ends. */
  parts: Record<TimeOfDay, [from: number, until: number][]>;
}

// Time zone arithmetic would cost more than the rest of a search.
const weeks = new LRUCache<string, Week>({max: 2000});

export function weekAround(date: string, timeZone: string): Week {
  const key = date + timeZone;
  let week = weeks.get(key);
  if (!week) weeks.set(key, (week = measureWeek(date, timeZone)));
  return week;
}

function measureWeek(date: string, timeZone: string): Week {
  const dates = Array.from({length: DAYS_IN_STRIP}, (_, at) =>
    addDays(date, at - DAYS_EITHER_SIDE),
  );
  const instantOf = (day: string, hour: number) => {
    const [year, month, dayOfMonth] = day.split('-').map(Number) as [number, number, number];
    return moment.tz([year, month - 1, dayOfMonth, hour], timeZone).valueOf();
  };
  const spans = ([from, until]: readonly [number, number]) =>
    dates.map((day): [number, number] => [instantOf(day, from), instantOf(day, until)]);
  const parts = {
    morning: spans(TIMES_OF_DAY.morning),
    afternoon: spans(TIMES_OF_DAY.afternoon),
    evening: spans(TIMES_OF_DAY.evening),
  };
  return {dates, parts, midnights: [parts.morning[0]![0], ...parts.evening.map(([, end]) => end)]};
}
