import type {Directory} from '../places/directory';
import type {Listing} from '../places/listing';
import type {Path, Progress} from './path';
import {network, sweep} from './road-map';
import {streetMinutes} from './streets';

export interface Stop extends Progress {
  listing: Listing;
}

const MAX_DETOUR_MINUTES = 10;
/** A parallel highway may be nearly as quick, but its towns are not on this car's way. */
const MAX_MINUTES_OFF_ROUTE = 12;
/** Stops no closer than this come out about 12 miles apart. */
const MIN_SPACING_MILES = 8.5;
/** Riders look for a city by name, so it stays a stop beside its own campus or airport. */
const CITY_POPULATION = 30_000;

/** The places to stop at between a path's ends, in driving order. */
export function stopsAlong(path: Path, directory: Directory): Stop[] {
  const fromStart = reachFrom(path.steps, directory);
  const toEnd = reachFrom(
    path.steps.map(({node, miles, minutes}) => ({
      node,
      miles: path.miles - miles,
      minutes: path.minutes - minutes,
    })),
    directory,
  );
  const onTheWay = [...fromStart.values()].filter(stop => {
    const onward = toEnd.get(stop.listing)?.minutes ?? Infinity;
    return stop.minutes + onward - path.minutes <= MAX_DETOUR_MINUTES;
  });
  return thin(onTheWay, path).sort((a, b) => a.miles - b.miles);
}

/** The quickest way to each place beside the route, leaving it at any step. */
function reachFrom(steps: Path['steps'], directory: Directory): Map<Listing, Stop> {
  const reached = new Map<Listing, Stop>();
  const roads = network();
  const search = sweep();
  search.run({
    weights: roads.minutes,
    starts: steps.map(({node, minutes}) => ({node, total: minutes})),
    visit(node, total, start) {
      const turnOff = steps[start]!;
      const latest = turnOff.minutes + MAX_MINUTES_OFF_ROUTE;
      if (total > latest) return 'skip';
      directory.eachAt(node, (listing, streetMiles) => {
        const minutes = total + streetMinutes(streetMiles);
        if (minutes > latest || minutes >= (reached.get(listing)?.minutes ?? Infinity)) return;
        let miles = turnOff.miles + streetMiles;
        for (const arc of search.arcsTo(node)) miles += roads.miles[arc >> 1]!;
        reached.set(listing, {listing, miles, minutes});
      });
      return 'expand';
    },
  });
  return reached;
}

const KIND_ORDER = {campus: 0, airport: 1, town: 2};

const byImportance = ({listing: a}: Stop, {listing: b}: Stop) =>
  KIND_ORDER[a.place.kind] - KIND_ORDER[b.place.kind] ||
  b.size - a.size ||
  (a.place.id < b.place.id ? -1 : 1);

function thin(candidates: Stop[], whole: Progress): Stop[] {
  const kept: Stop[] = [];
  for (const stop of candidates.sort(byImportance)) {
    const fromAnEnd = Math.min(stop.miles, whole.miles - stop.miles);
    if (fromAnEnd < MIN_SPACING_MILES || stop.minutes + 1 >= whole.minutes) continue;
    if (!kept.some(other => crowdsOut(other, stop))) kept.push(stop);
  }
  return kept;
}

function crowdsOut(kept: Stop, stop: Stop): boolean {
  if (Math.abs(kept.miles - stop.miles) >= MIN_SPACING_MILES) return false;
  const isCity = stop.listing.place.kind === 'town' && stop.listing.size >= CITY_POPULATION;
  return !isCity || kept.listing.place.kind === 'town';
}
