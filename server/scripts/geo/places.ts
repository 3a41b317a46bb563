import {listingOf, type Listing, type PlaceRow} from '../../src/places/listing';
import {plainWords, wordsOf} from '../../src/places/spelling';
import {STATE_CODES} from '../../src/places/states';
import type {ZipsFile} from '../../src/places/zips';
import {straightMiles, type Point} from '../../src/roads/distance';
import {PointIndex} from '../../src/roads/point-index';
import {NICKNAMES, RENAMED} from './nicknames';
import {airports, cities, timeZoneAt, zipCodes} from './sources';

/** County seats are listed even when their population is unknown. */
const MIN_SIZE = 100;
/** An airport ranks like a town of this many people. */
const AIRPORT_SIZE = {large: 100_000, other: 8_000};
/** A namesake farther than this from a ZIP code is some other town. */
const ZIP_TOWN_MILES = 40;

const rounded = (degrees: number) => Number(degrees.toFixed(4));
const nameKey = (name: string, state: string) => `${plainWords(wordsOf(name)).join('')} ${state}`;

function rowOf(id: string, name: string, state: string, at: Point, size: number): PlaceRow {
  const nicknames = NICKNAMES[`${name}, ${state}`] ?? NICKNAMES[id] ?? [];
  return [id, name, state, rounded(at.lat), rounded(at.lng), timeZoneAt(at), size, ...nicknames];
}

/** Largest first. Of two namesakes in a state, which nobody could tell apart, the larger is kept. */
export function townRows(): PlaceRow[] {
  const rows = new Map<string, PlaceRow>();
  const american = cities
    .filter(({country, adminCode}) => country === 'US' && STATE_CODES.includes(adminCode))
    .sort((a, b) => b.population - a.population || a.cityId - b.cityId);
  for (const {cityId, name: sourceName, adminCode: state, population, loc} of american) {
    const name = RENAMED[sourceName] ?? sourceName;
    const [lng, lat] = loc.coordinates;
    const key = nameKey(name, state);
    if (rows.has(key)) continue;
    rows.set(key, rowOf(`town:${cityId}`, name, state, {lat, lng}, Math.max(population, MIN_SIZE)));
  }
  return [...rows.values()];
}

export function airportRows(): PlaceRow[] {
  return airports
    .filter(it => it.iso_country === 'US' && it.scheduled_service === 'yes' && it.iata_code)
    .sort((a, b) => (a.iata_code < b.iata_code ? -1 : 1))
    .map(airport => {
      const at = {lat: Number(airport.latitude_deg), lng: Number(airport.longitude_deg)};
      const state = airport.iso_region.slice('US-'.length);
      const size = AIRPORT_SIZE[airport.type === 'large_airport' ? 'large' : 'other'];
      const row = rowOf(`airport:${airport.iata_code}`, airport.name, state, at, size);
      for (const town of airport.municipality.split('/')) row.push(`${town.trim()} Airport`);
      return row;
    });
}

/** Each ZIP code goes to the town it is named for or, when that is not listed, the nearest. */
export function zipTable(rows: PlaceRow[]): ZipsFile {
  const towns: Listing[] = rows.map(listingOf);
  const index = new PointIndex(towns.length, at => towns[at]!.place);
  const byName = new Map(
    towns.flatMap(({place, aliases}, at) =>
      [place.name, ...aliases].map(name => [nameKey(name, place.state), at] as const),
    ),
  );
  return zipCodes
    .filter(({state}) => STATE_CODES.includes(state))
    .sort((a, b) => a.zip - b.zip)
    .map(zip => {
      const named = byName.get(nameKey(zip.town, zip.state));
      if (named !== undefined && straightMiles(zip, towns[named]!.place) <= ZIP_TOWN_MILES) {
        return [zip.zip, named];
      }
      const inState = index
        .within(zip, ZIP_TOWN_MILES)
        .find(({at}) => towns[at]!.place.state === zip.state);
      return [zip.zip, (inState ?? index.nearest(zip)).at];
    });
}
