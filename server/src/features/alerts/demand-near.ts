import {dayIn, type Place, type Wanted} from '@carpool/core';
import {sql} from 'kysely';
import type {Geography} from '../../geo/geography';
import type {Services} from '../../platform/services';
import type {Viewer} from '../members';
import {dateOf} from '../search';
import {countTogether, mostWantedFirst} from './count-students';
import {countableAlerts} from './countable-alerts';
import {startsNear, withPlaces} from './locations';

/** In a straight line: about the road miles within which a ride matches. */
export const NEARBY_MILES = 15;
const MAX_LISTED = 10;
/** Peaks are ranked by their alerts, and a student may have several for one day. */
const CONTENDERS = 2 * MAX_LISTED;

/** One destination's alerts, in columns: a city has thousands, of which few need unpacking. */
interface Packed {
  destId: string;
  /** Days since 1970. */
  firsts: number[];
  lasts: number[];
  /** A line for each: its owner, its origin and any highest price. */
  askers: string;
}

/** The first of a run of days that suits more alerts than the days beside it. */
interface Peak {
  of: Packed;
  day: number;
  alerts: number;
}

const ascending = (a: number, b: number) => a - b;

function peaksOf(packed: Packed): Peak[] {
  const [starts, ends] = [packed.firsts.toSorted(ascending), packed.lasts.toSorted(ascending)];
  const peaks: Peak[] = [];
  let ended = 0;
  starts.forEach((day, at) => {
    while (ends[ended]! < day) ended++;
    const isPeak = ends[ended]! < (starts[at + 1] ?? Infinity);
    if (isPeak) peaks.push({of: packed, day, alerts: at + 1 - ended});
  });
  return peaks;
}

function countPeak(geography: Geography, {of: {destId, firsts, lasts, askers}, day}: Peak) {
  const rows = askers.split('\n').flatMap((asker, at) => {
    if (day < firsts[at]! || day > lasts[at]!) return [];
    const [userId = '', originId = '', limit] = asker.split(' ');
    const filters = {maxPriceCents: limit ? Number(limit) : undefined};
    return {userId, originId, destId, date: dateOf(firsts[at]!), lastDate: dateOf(lasts[at]!), filters};
  });
  const wants = withPlaces(geography, rows);
  return wants.length > 0 ? countTogether(wants) : [];
}

/** Where students near a place want to go, most wanted first. */
export async function demandNear(services: Services, viewer: Viewer, place: Place): Promise<Wanted[]> {
  const today = dayIn(services.clock.now(), place.timeZone);
  const {alerts} = await countableAlerts(services, viewer);
  const destinations: Packed[] = await alerts
    .select([
      'destId',
      sql<number[]>`to_json(array_agg(greatest(date, ${today}) - date 'epoch'))`.as('firsts'),
      sql<number[]>`to_json(array_agg(last_date - date 'epoch'))`.as('lasts'),
      sql<string>`string_agg(
        user_id || ' ' || origin_id || ' ' || coalesce(filters ->> 'maxPriceCents', ''), E'\\n')`.as('askers'),
    ])
    .where(startsNear(place, NEARBY_MILES))
    .where('destId', '<>', place.id)
    .where('lastDate', '>=', today)
    .groupBy('destId')
    .execute();
  return destinations
    .flatMap(peaksOf)
    .sort((a, b) => b.alerts - a.alerts || a.day - b.day || (a.of.destId < b.of.destId ? -1 : 1))
    .slice(0, CONTENDERS)
    .flatMap(peak => countPeak(services.geography, peak))
    .sort(mostWantedFirst)
    .slice(0, MAX_LISTED);
}
