import {dayIn, groupBy, type Place, type Wanted} from '@carpool/core';
import {boxAround, straightMiles} from '../../geo/roads/distance';
import {dayNumber} from '../search';
import type {OpenAlert} from './alert-table';
import {countTogether, mostWantedFirst, type Countable} from './count-students';

/** In a straight line: about the road miles within which a ride matches. */
export const NEARBY_MILES = 15;
const MAX_LISTED = 10;
/** Peaks are ranked by their alerts, and a student may have several for one day. */
const CONTENDERS = 3 * MAX_LISTED;

const ascending = (a: number, b: number) => a - b;

/** For one destination's alerts, the first of each run of days that suits more than the days beside it. */
function peaksOf(alerts: OpenAlert[], today: number) {
  const starts = alerts.map(({firstDay}) => Math.max(firstDay, today)).sort(ascending);
  const ends = alerts.map(({lastDay}) => lastDay).sort(ascending);
  const peaks = [];
  for (let started = 1, ended = 0; started <= starts.length; started++) {
    const day = starts[started - 1]!;
    while (ends[ended]! < day) ended++;
    const isPeak = ends[ended]! < (starts[started] ?? Infinity);
    if (isPeak) peaks.push({alerts, day, size: started - ended});
  }
  return peaks;
}

/** Where students near a place want to go, most wanted first. */
export function demandNear({open, counts}: Countable, place: Place, now: Date): Wanted[] {
  const today = dayNumber(dayIn(now, place.timeZone));
  const box = boxAround(place, NEARBY_MILES);
  const leavesHere = (origin: Place, dest: Place) =>
    straightMiles(origin, place) <= NEARBY_MILES && dest.id !== place.id;
  const nearby = open.find(today, Infinity, box, leavesHere).filter(counts);
  return groupBy(nearby, ({dest}) => dest.id)
    .flatMap(alerts => peaksOf(alerts, today))
    .sort(
      (a, b) =>
        b.size - a.size ||
        a.day - b.day ||
        a.alerts[0]!.dest.id.localeCompare(b.alerts[0]!.dest.id),
    )
    .slice(0, CONTENDERS)
    .map(({alerts, day}) =>
      alerts.filter(({firstDay, lastDay}) => firstDay <= day && day <= lastDay),
    )
    .map(alerts => countTogether(alerts, today))
    .sort(mostWantedFirst)
    .slice(0, MAX_LISTED);
}
