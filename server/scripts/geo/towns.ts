import {groupBy} from '@carpool/core';
import type {PlaceRecord} from '../../src/geo/places/listing';
import {straightMiles} from '../../src/geo/roads/distance';
import {fitOf} from '../../src/geo/search/fit';
import {countyFinder} from './counties';
import {nameKey} from './main-places';
import {censusTowns, postalTowns, type SourceTown} from './town-sources';

/** In one county, a name is one town unless its sources put it this much farther apart. */
const SAME_COUNTY_REACH = 2;
/** The Census puts San Francisco 30 miles out to sea, so a like population counts too. */
const ALIKE = {miles: 40, ratio: 1.7, leastSize: 2500};
const TOWNS_FOR_A_COUNTY = 8;
/** A postal name outranks namesakes in its state that are up to this many times its size. */
const POSTAL_ADVANTAGE = 10;

const bareKey = (name: string, state: string) => nameKey(name.replace(/ Township$/, ''), state);

/** In search, "Moon" fits Moon Township as well as it would a Moon of this size. */
const bareSize = ({place, size}: PlaceRecord) =>
  place.name.endsWith(' Township')
    ? size * 10 ** (fitOf('bare', 0, 0) - fitOf('name', 0, 0))
    : size;

/** One record for each town. The first source to list it gives its id, its name and its point. */
class Towns {
  readonly all: PlaceRecord[] = [];
  private readonly byName = new Map<string, PlaceRecord[]>();
  private readonly countyOf = countyFinder();

  add(town: PlaceRecord): PlaceRecord {
    town.county = this.countyOf(town.place);
    this.all.push(town);
    for (const name of [town.place.name, ...(town.aliases ?? [])]) {
      const key = bareKey(name, town.place.state);
      this.byName.set(key, [...(this.byName.get(key) ?? []), town]);
    }
    return town;
  }

  namesakesOf({place, aliases = []}: PlaceRecord): PlaceRecord[] {
    return [place.name, ...aliases].flatMap(
      name => this.byName.get(bareKey(name, place.state)) ?? [],
    );
  }

  /** Gives the town's record, which may be one that another source began. */
  merge({reach, kind, ...town}: SourceTown): PlaceRecord {
    const milesTo = (other: PlaceRecord) => straightMiles(other.place, town.place);
    const county = this.countyOf(town.place);
    const isRenamed = ({place}: PlaceRecord) =>
      Number(bareKey(place.name, place.state) !== bareKey(town.place.name, place.state));
    const isNear = (other: PlaceRecord) =>
      milesTo(other) <= reach * (other.county === county ? SAME_COUNTY_REACH : 1);
    const isAlike = (other: PlaceRecord) =>
      kind === 'place' &&
      town.size >= ALIKE.leastSize &&
      !other.place.id.includes('census') &&
      milesTo(other) <= ALIKE.miles &&
      Math.max(other.size / town.size, town.size / other.size) <= ALIKE.ratio;
    const [same] = this.namesakesOf(town)
      .filter(other => isNear(other) || isAlike(other))
      .sort((a, b) => isRenamed(a) - isRenamed(b) || milesTo(a) - milesTo(b));
    if (!same) return this.add(town);
    const names = [town.place.name, ...(town.aliases ?? [])];
    const {name, state} = same.place;
    const others = names.filter(other => nameKey(other, state) !== nameKey(name, state));
    same.aliases = [...(same.aliases ?? []), ...others];
    if (kind !== 'postal') same.size = Math.max(same.size, town.size);
    return same;
  }
}

/** Completes the main towns' records from the other sources, and gives those of the minor towns. */
export function minorTowns(main: PlaceRecord[]): PlaceRecord[] {
  const towns = new Towns();
  const [places, subdivisions] = [censusTowns('place'), censusTowns('subdivision')];
  for (const town of main) towns.add(town);
  for (const town of places) towns.merge(town);
  const postal = postalTowns([...places, ...subdivisions]).map(town => towns.merge(town));
  for (const town of subdivisions) towns.merge(town);

  markCountyLeaders(towns.all);
  for (const town of postal) {
    const rivals = towns.namesakesOf(town).filter(other => other !== town);
    const beatable = rivals.filter(({size}) => size <= town.size * POSTAL_ADVANTAGE);
    town.size = Math.max(town.size, ...beatable.map(rival => Math.floor(bareSize(rival)) + 1));
  }
  tellApart(towns.all, new Set(main));
  return towns.all.slice(main.length);
}

function markCountyLeaders(towns: PlaceRecord[]): void {
  for (const group of groupBy(towns, ({county, place}) => `${county} ${place.state}`)) {
    const largest = group.sort((a, b) => b.size - a.size).slice(0, TOWNS_FOR_A_COUNTY);
    for (const town of largest) town.leadsCounty = true;
  }
}

/** Of the namesakes in a state, all but the main or largest one get a longer name. */
function tellApart(towns: PlaceRecord[], main: Set<PlaceRecord>): void {
  const lesserNamesakes = () =>
    groupBy(towns, ({place}) => nameKey(place.name, place.state)).flatMap(group =>
      group.sort((a, b) => Number(main.has(b)) - Number(main.has(a)) || b.size - a.size).slice(1),
    );
  for (const {place, aliases = []} of lesserNamesakes()) {
    const township = aliases.indexOf(`${place.name} Township`);
    if (township >= 0) [place.name, aliases[township]] = [aliases[township]!, place.name];
  }
  for (const {place, county} of lesserNamesakes()) place.name += ` (${county})`;
}
