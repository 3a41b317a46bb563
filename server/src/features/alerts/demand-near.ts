import {dayIn, groupBy, type Place, type Wanted} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../../platform/services';
import type {Viewer} from '../members';
import {countTogether, mostWantedFirst, type Want} from './count-students';
import {countableAlerts} from './countable-alerts';
import {boxOf, startsNear, withPlaces} from './locations';

/** In a straight line: about the road miles within which a ride matches. */
export const NEARBY_MILES = 15;
const MAX_LISTED = 10;
/** Peaks are ranked by their alerts, and a student may have several for one day. */
const CONTENDERS = 2 * MAX_LISTED;

/** The first and last days of one destination's alerts, counted from today. */
interface Ranges {
  destId: string;
  firsts: number[];
  lasts: number[];
}

type Row = Omit<Want, 'origin' | 'dest'> & {originId: string; destId: string; peak: number};

/** The first day of each run of days that suits more alerts than the days beside it. */
function peaksOf({destId, firsts, lasts}: Ranges) {
  const [starts, ends] = [Int32Array.from(firsts).sort(), Int32Array.from(lasts).sort()];
  const peaks: {destId: string; day: number; alerts: number}[] = [];
  let ended = 0;
  starts.forEach((day, at) => {
    while (ends[ended]! < day) ended++;
    if (ends[ended]! < (starts[at + 1] ?? Infinity)) peaks.push({destId, day, alerts: at + 1 - ended});
  });
  return peaks;
}

/**
 * Where students near a place want to go, most wanted first. A city has thousands of alerts, so
 * only their days are read, and then the alerts of the busiest days.
 */
export async function demandNear(services: Services, viewer: Viewer, place: Place): Promise<Wanted[]> {
  const {db, clock, geography} = services;
  const today = dayIn(clock.now(), place.timeZone);
  const firstDay = sql<string>`greatest(date, ${today})`;
  const nearby = (await countableAlerts(services, viewer)).alerts
    .where(startsNear(place, NEARBY_MILES))
    .where('lastDate', '>=', today);
  const ranges = await nearby
    .select([
      'destId',
      sql<number[]>`to_json(array_agg(${firstDay} - ${today}::date))`.as('firsts'),
      sql<number[]>`to_json(array_agg(last_date - ${today}::date))`.as('lasts'),
    ])
    .groupBy('destId')
    .execute();
  const peaks = ranges
    .filter(({destId}) => destId !== place.id && geography.place(destId))
    .flatMap(peaksOf)
    .sort((a, b) => b.alerts - a.alerts || a.day - b.day || a.destId.localeCompare(b.destId))
    .slice(0, CONTENDERS)
    .map(({destId, day}, peak) => ({peak, day, id: destId, box: boxOf([geography.place(destId)!])}));

  const ofPeak = nearby
    .select(['userId', 'originId', 'destId', firstDay.as('date'), 'lastDate', 'filters'])
    .where(sql<boolean>`dest_id = peaks.id and dest_box && peaks.box`)
    .where(sql<boolean>`daterange(date, last_date, '[]') @> ${today}::date + peaks.day`)
    // This keeps the planner to one look in the index for each peak.
    .offset(0);
  const {rows} = await sql<Row>`
    select peak, wanted.* from json_to_recordset(${JSON.stringify(peaks)}::text::json)
      peaks (peak int, day int, id text, box box), lateral ${ofPeak} wanted`.execute(db);
  return groupBy(withPlaces(geography, rows), ({peak}) => peak)
    .map(countTogether)
    .sort(mostWantedFirst)
    .slice(0, MAX_LISTED);
}
