import {DAY, HOUR, MINUTE} from '@carpool/core';
import moment from 'moment-timezone';

/** Days are numbered from 1 January 1970. */
export const dayNumber = (date: string) => Date.parse(date) / DAY;
export const dateOf = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);

/** A run of days, both ends included. */
export interface Days {
  first: number;
  last: number;
}

/** One calendar day in one time zone. */
export class LocalDay {
  readonly date: string;
  readonly from: number;
  readonly until: number;
  private following?: LocalDay = undefined;
  /** For a day on which the clocks change. */
  private instants?: Map<number, number> = undefined;

  constructor(
    readonly number: number,
    readonly timeZone: string,
  ) {
    this.date = dateOf(number);
    this.from = this.byZoneRules(0);
    this.until = this.byZoneRules(24 * HOUR);
  }

  get next(): LocalDay {
    return (this.following ??= localDay(this.number + 1, this.timeZone));
  }

  /** The instant at which clocks show a time, given in milliseconds after 0:00. */
  at(time: number): number {
    if (this.until - this.from === DAY) return this.from + time;
    const instants = (this.instants ??= new Map<number, number>());
    if (!instants.has(time)) instants.set(time, this.byZoneRules(time));
    return instants.get(time)!;
  }

  private byZoneRules(time: number): number {
    const onClocks = this.number * DAY + time;
    return onClocks + moment.tz.zone(this.timeZone)!.parse(onClocks) * MINUTE;
  }
}

// Time zone arithmetic would cost more than the rest of a search. Callers bound the days asked for.
const zones = new Map<string, {name: string; days: Map<number, LocalDay>}>();

export function localDay(number: number, timeZone: string): LocalDay {
  let zone = zones.get(timeZone);
  if (!zone) zones.set(timeZone, (zone = {name: timeZone, days: new Map()}));
  let day = zone.days.get(number);
  if (!day) zone.days.set(number, (day = new LocalDay(number, zone.name)));
  return day;
}
