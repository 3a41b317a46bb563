import type {Directory} from '../places/directory';
import type {Listing} from '../places/listing';
import {once} from '../places/remember';
import type {Path, Progress} from './path';
import {network} from './road-map';
import {streetMinutes} from './streets';
import {NO_ARC, Sweep} from './sweep';

export interface Stop extends Progress {
  listing: Listing;
}

const MAX_DETOUR_MINUTES = 10;
/** A parallel highway may be nearly as quick, but its towns are not on this car's way. */
const MAX_MINUTES_OFF_ROUTE = 10;
/** Stops no closer than this come out about 12 miles apart. */
const MIN_SPACING_MILES = 8;
/** Riders look for a city by name, so it stays a stop beside its own campus or airport. */
const CITY_POPULATION = 30_000;

const scratch = once(() => ({
  aside: new Sweep(network()),
  forwards: new Sweep(network()),
  backwards: new Sweep(network()),
  milesTo: new Float32Array(network().nodeCount),
}));

/** The places to stop at between a path's ends, in driving order. */
export function stopsAlong(path: Path, directory: Directory): Stop[] {
  return thin(withinDetour(path, directory), path).sort((a, b) => a.miles - b.miles);
}

/**
 * A detour may leave the route at one step and rejoin it at a later one. So this marks the roads
 * beside the route, times them back from the destination, then times them from the origin.
 */
function withinDetour(path: Path, directory: Directory): Stop[] {
  const {aside, forwards, backwards, milesTo} = scratch();
  const {minutes: weights, miles: lengths, ends} = network();
  const longest = path.minutes + MAX_DETOUR_MINUTES;

  aside.run({
    weights,
    starts: path.steps.map(({node}) => ({node, total: 0})),
    visit: (_node, total) => (total > MAX_MINUTES_OFF_ROUTE ? 'stop' : 'expand'),
  });
  backwards.run({
    weights,
    starts: path.steps.map(({node, minutes}) => ({node, total: path.minutes - minutes})),
    visit: node => (aside.totalAt(node) > MAX_MINUTES_OFF_ROUTE ? 'skip' : 'expand'),
  });

  const visits = new Map<Listing, Stop & {onward: number}>();
  forwards.run({
    weights,
    starts: path.steps.map(({node, minutes}) => ({node, total: minutes})),
    visit(node, total, start, arc) {
      const rest = backwards.totalAt(node);
      if (total + rest > longest) return 'skip';
      milesTo[node] =
        arc === NO_ARC ? path.steps[start]!.miles : milesTo[ends[arc]!]! + lengths[arc >> 1]!;
      directory.eachAt(node, (listing, streetMiles) => {
        const street = streetMinutes(streetMiles);
        if (aside.totalAt(node) + street > MAX_MINUTES_OFF_ROUTE) return;
        const visit = visits.get(listing) ?? {
          listing,
          miles: 0,
          minutes: Infinity,
          onward: Infinity,
        };
        visits.set(listing, visit);
        visit.onward = Math.min(visit.onward, street + rest);
        if (total + street >= visit.minutes) return;
        visit.minutes = total + street;
        visit.miles = milesTo[node]! + streetMiles;
      });
      return 'expand';
    },
  });
  return [...visits.values()].filter(({minutes, onward}) => minutes + onward <= longest);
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
