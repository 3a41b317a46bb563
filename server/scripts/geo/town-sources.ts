import {groupBy} from '@carpool/core';
import type {PlaceRecord} from '../../src/geo/places/listing';
import {STATE_CODES} from '../../src/geo/places/states';
import {straightMiles} from '../../src/geo/roads/distance';
import {PointIndex} from '../../src/geo/roads/point-index';
import {MIN_SIZE, nameKey, placeOf} from './main-places';
import {censusAreas, zipCodes} from './sources';

/** A town as one source lists it. */
export interface SourceTown extends PlaceRecord {
  kind: 'place' | 'subdivision' | 'postal';
  /** A town of the same name within this many miles is the same town. */
  reach: number;
}

const LEGAL_KIND =
  / (CDP|city and borough|city|town|village|borough|municipality|corporation|plantation|urban county|(charter )?township|(unified|consolidated|metro|metropolitan) government)$/;
const COMPOUND_NAME = /government|urban county|-.* County$|Silver Bow|, Village of/;
/** Here a township is a line on the map, which takes in the towns that people say they are from. */
const SURVEY_TOWNSHIP_STATES = ['IA', 'IL', 'IN', 'KS', 'MO', 'NE', 'OH'];
const SURVEY_TOWNSHIP_SHARE = 0.2;
/** The largest townships are groups of better-known towns. */
const MAX_TOWNSHIP_SIZE = 70_000;
const MIN_REACH = {unincorporated: 6, incorporated: 15, township: 5, town: 8};
const POSTAL_REACH = 20;
/** A postal town's size is taken to be this share of the people who live this near. */
const POSTAL_SIZE = {share: 0.1, miles: 4, most: 15_000};

/** "Bath (Berkeley Springs) town" is Berkeley Springs, or Bath. "Macon-Bibb County" is Macon. */
function namesOf(legalName: string): string[] {
  const name = legalName.replace(' (balance)', '').replace(LEGAL_KIND, '');
  const [, first = name, bracketed] = /^(.*) \((.*)\)$/.exec(name) ?? [];
  if (bracketed) return [bracketed, first];
  if (COMPOUND_NAME.test(legalName)) return [name.split(/[-/,]/)[0]!, name];
  return [/ Town city$/.test(legalName) ? name.replace(/ Town$/, '') : name];
}

export function censusTowns(kind: 'place' | 'subdivision'): SourceTown[] {
  return censusAreas
    .filter(area => area.kind === kind && STATE_CODES.includes(area.state))
    .map(({geoid, state, ...area}) => {
      const [bare = '', ...aliases] = namesOf(area.name);
      const isTownship = area.name.endsWith(' township');
      const name = isTownship ? `${bare.replace(/ Township$/, '')} Township` : bare;
      const share =
        isTownship && SURVEY_TOWNSHIP_STATES.includes(state) ? SURVEY_TOWNSHIP_SHARE : 1;
      const population = Math.round(Number(area.population) * share);
      const size = kind === 'place' ? population : Math.min(population, MAX_TOWNSHIP_SIZE);
      const placeKind = area.name.endsWith(' CDP') ? 'unincorporated' : 'incorporated';
      const least = MIN_REACH[kind === 'place' ? placeKind : isTownship ? 'township' : 'town'];
      return {
        place: placeOf(`town:census-${geoid}`, name, state, {lat: +area.lat, lng: +area.lng}),
        size: Math.max(size, MIN_SIZE),
        aliases,
        kind,
        // The Census's point may be anywhere inside the area.
        reach: Math.max(least, Math.sqrt(Number(area.squareMiles))),
      };
    })
    .sort((a, b) => b.size - a.size);
}

/** The towns in mailing addresses, each at its most central ZIP code and known by its lowest. */
export function postalTowns(census: SourceTown[]): SourceTown[] {
  const index = new PointIndex(census.length, at => census[at]!.place);
  const inStates = zipCodes.filter(({state}) => STATE_CODES.includes(state));
  return groupBy(inStates, ({town, state}) => nameKey(town, state)).map(zips => {
    const spread = (from: (typeof zips)[number]) =>
      zips.reduce((sum, other) => sum + straightMiles(from, other), 0);
    const centre = zips.toSorted((a, b) => spread(a) - spread(b))[0]!;
    const lowest = String(Math.min(...zips.map(({zip}) => zip))).padStart(5, '0');
    const people = index
      .within(centre, POSTAL_SIZE.miles)
      .reduce((sum, {at}) => sum + census[at]!.size, 0);
    const name = centre.town.replace(/^Mc (?=[A-Z])/, 'Mc');
    return {
      place: placeOf(`town:zip-${lowest}`, name, centre.state, centre),
      size: Math.max(MIN_SIZE, Math.min(Math.round(people * POSTAL_SIZE.share), POSTAL_SIZE.most)),
      kind: 'postal',
      reach: POSTAL_REACH,
    };
  });
}
