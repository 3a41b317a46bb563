import type {Geography} from '../../geo/geography';
import {boxAround, straightMiles, type Point} from '../../geo/roads/distance';
import {batched} from '../../platform/db/batched';
import {followsFrom, readPosition, type Position} from '../../platform/db/history';
import type {Services} from '../../platform/services';
import type {Journey} from '../search';
import {COPY_LIFE, readAlertChanges, readAlerts, type AlertRow} from './alert-changes';
import {withPlaces} from './locations';

export type OpenAlert = AlertRow & Journey;

const SQUARES_PER_DEGREE = 8;

const span = (first: number, last: number) =>
  Array.from({length: last - first + 1}, (_, at) => first + at);

/** The squares of the map that a circle touches. */
function squaresAround(centre: Point, miles: number): string[] {
  const [west, south, east, north] = boxAround(centre, miles).map(edge =>
    Math.floor(edge * SQUARES_PER_DEGREE),
  );
  return span(west!, east!).flatMap(x => span(south!, north!).map(y => `${x} ${y}`));
}

const shelvesOf = ({origin, firstDay, lastDay}: OpenAlert) => [
  ...squaresAround(origin, 0),
  ...span(firstDay, lastDay),
];

/** This process's copy of every alert. A city has thousands, too many to read for each driver. */
export class OpenAlerts {
  private readonly byId = new Map<string, OpenAlert>();
  /** By the square in which they start, and by each of their days. */
  private readonly shelves = new Map<string | number, Set<OpenAlert>>();

  constructor(private readonly geography: Geography) {}

  add(rows: AlertRow[]): void {
    for (const alert of withPlaces(this.geography, rows)) {
      this.byId.set(alert.id, alert);
      for (const shelf of shelvesOf(alert))
        if (!this.shelves.get(shelf)?.add(alert)) this.shelves.set(shelf, new Set([alert]));
    }
  }

  remove(ids: string[]): void {
    for (const alert of ids.flatMap(id => this.byId.get(id) ?? [])) {
      this.byId.delete(alert.id);
      for (const shelf of shelvesOf(alert)) this.shelves.get(shelf)?.delete(alert);
    }
  }

  startingNear(centre: Point, miles: number): OpenAlert[] {
    const found = [];
    for (const square of squaresAround(centre, miles))
      for (const alert of this.shelves.get(square) ?? [])
        if (straightMiles(alert.origin, centre) <= miles) found.push(alert);
    return found;
  }

  /** Each once, however many of these days it covers. */
  covering(first: number, last: number): OpenAlert[] {
    const found = [];
    for (const day of span(first, last))
      for (const alert of this.shelves.get(day) ?? [])
        if (day === first || day === alert.firstDay) found.push(alert);
    return found;
  }
}

/** Gives a function whose copy holds everything committed before the call. The first call reads it. */
export function followAlerts({db, geography}: Services): () => Promise<OpenAlerts> {
  let last: {copy: OpenAlerts; position: Position; version: number; at: number} | undefined;

  async function catchUp(): Promise<OpenAlerts> {
    const [{version}, at] = [geography, Date.now()];
    if (last?.version === version && at - last.at < COPY_LIFE) {
      const {ids, alerts, ...position} = await readAlertChanges(db, last.position);
      if (followsFrom(last.position, position)) {
        last.copy.remove(ids ?? []);
        last.copy.add(alerts ?? []);
        return (last = {copy: last.copy, position, version, at}).copy;
      }
    }
    const [position, copy] = [await readPosition(db), new OpenAlerts(geography)];
    copy.add(await readAlerts(db));
    return (last = {copy, position, version, at}).copy;
  }

  return batched<void, OpenAlerts>(catchUp, {oneAtATime: true});
}
