import type {Directory} from '../places/directory';
import type {Progress} from './path';
import type {Stop} from './stop-finder';

/** Stops no closer than this come out about 12 miles apart. */
const MIN_SPACING_MILES = 8;
/** Two cities may both be stops this close, and so may two towns beside an empty stretch. */
const CLOSE_SPACING_MILES = 4;
/** A stretch this long without a stop takes a place that was too near its neighbour. */
const LONG_GAP_MILES = 16;
/** A village has too few riders to be worth a second stop so close. */
const VILLAGE_POPULATION = 2500;
/** Riders look for a town by name, so one this large stays a stop beside a campus or airport. */
const NAMED_POPULATION = 30_000;
const CITY_POPULATION = 75_000;

const KIND_ORDER = {campus: 0, airport: 1, town: 2};

interface Candidate {
  stop: Stop;
  miles: number;
  kind: number;
  size: number;
}

/** The most useful of the places on the way, spread along the drive, in driving order. */
export function thinStops(stops: Stop[], whole: Progress, directory: Directory): Stop[] {
  const ranked = stops
    .filter(({miles}) => Math.min(miles, whole.miles - miles) >= MIN_SPACING_MILES)
    .filter(({minutes}) => minutes + 1 < whole.minutes)
    .map(stop => {
      const {listing, miles} = stop;
      return {stop, miles, kind: KIND_ORDER[listing.place.kind], size: directory.fameOf(listing)};
    })
    .sort((a, b) => a.kind - b.kind || b.size - a.size || a.miles - b.miles);
  const kept: Candidate[] = [];
  const crowded: Candidate[] = [];
  for (const next of ranked) {
    (kept.some(other => crowdsOut(other, next)) ? crowded : kept).push(next);
  }
  for (const next of crowded) if (splitsLongGap(next, kept, whole)) kept.push(next);
  return kept.map(({stop}) => stop).sort((a, b) => a.miles - b.miles);
}

function crowdsOut(kept: Candidate, {miles, kind, size}: Candidate): boolean {
  const apart = Math.abs(kept.miles - miles);
  // Riders' gaps are measured to a city's centre, so its outskirts need stops of their own.
  if (apart >= MIN_SPACING_MILES || kept.stop.outskirts) return false;
  if (kind !== KIND_ORDER.town || size < NAMED_POPULATION) return true;
  return kept.kind === kind && (size < CITY_POPULATION || apart < CLOSE_SPACING_MILES);
}

function splitsLongGap({miles, size}: Candidate, kept: Candidate[], whole: Progress): boolean {
  if (size < VILLAGE_POPULATION) return false;
  let behind = miles;
  let ahead = whole.miles - miles;
  for (const other of kept) {
    if (other.miles <= miles) behind = Math.min(behind, miles - other.miles);
    else ahead = Math.min(ahead, other.miles - miles);
  }
  return behind + ahead >= LONG_GAP_MILES && Math.min(behind, ahead) >= CLOSE_SPACING_MILES;
}
