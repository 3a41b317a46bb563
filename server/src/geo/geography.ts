import type {Place, Places} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import type {Campus} from './places/campus-record';
import {Directory} from './places/directory';
import {mainTownPoints, mainTowns} from './places/place-list';
import {cached, once} from './loading/cache';
import {findAlternatives, type Alternative} from './roads/alternatives';
import {straightMiles, type Point} from './roads/distance';
import {planDrive, type RouteStop} from './roads/drive';
import {placesByRoad, type NearbyPlace} from './roads/nearby';
import {planRoute, routeOf, waypointsOf, type RoadRoute} from './roads/route';
import type {Near} from './search/matches';
import {searchDirectory} from './search/search';
import {MAX_RESULTS} from './search/shortlist';

export type {Campus, RoadRoute, RouteStop};

/** Places and roads, all in process. Results are cached and shared, so don't change them. */
export interface Geography {
  /** Replaces all campuses and clears the caches. */
  setCampuses(campuses: Campus[]): void;
  /** Rises on `setCampuses`, for callers' own caches. */
  readonly version: number;
  /** Builds every index now and after each `setCampuses`, so that no request waits for one. */
  warmUp(): void;
  place(id: string): Place | undefined;
  /** Whether it is a small town or an outside campus, which is a stop only if a driver names it. */
  isMinor(place: Place): boolean;
  /** What typed text may mean: best first, at most 8. */
  search(query: string, near?: Near): Places;
  /** The same places, without what a list of results says about them. */
  searchPlaces(query: string, near?: Near): Place[];
  /** Nearest first, at most 8. Empty far from any listed place, such as abroad. */
  placesAt(point: Point): Place[];
  nearestTown(point: Point): Place;
  /** Undefined when no road joins one place to the next, or they are the same place. */
  route(origin: Place, dest: Place, vias?: Place[]): RoadRoute | undefined;
  /** The ends and via places of that route at once, and the rest only if it is asked for. */
  sketch(
    origin: Place,
    dest: Place,
    vias: Place[],
  ): {waypoints: RouteStop[]; route(): RoadRoute} | undefined;
  /** Up to two other roads that take little longer, quickest first. */
  alternatives(origin: Place, dest: Place): Alternative[];
  /**
   * The place itself at 0, then the places within that many road miles, nearest first. Minor places
   * are left out, but for those in `also`.
   */
  placesWithin(place: Place, roadMiles: number, also?: readonly Place[]): NearbyPlace[];
  /** The same in no order, for a caller that keeps its own cache. */
  measureAround(place: Place, roadMiles: number, also: readonly Place[]): NearbyPlace[];
  /** As `placesWithin`, with every minor place, which takes longer. */
  allPlacesWithin(place: Place, roadMiles: number): NearbyPlace[];
  /** The towns that can be stops, largest first. */
  towns(): readonly {place: Place; population: number}[];
}

const HERE_MILES = 60;
/** Each cache is bounded by the places its entries list, which is what takes the memory. */
const CACHED_PLACES = 50_000;
const CACHED_DRIVES = 5000;

const keyOf = (places: Place[]) => places.map(({id}) => id).join(' ');

const towns = once(() => mainTowns().map(({place, size}) => ({place, population: size})));

const nearestTown = (point: Point) => mainTowns()[mainTownPoints().nearest(point).at]!.place;

/** The generated data is loaded once for the process. Each geography has its own campuses. */
export function loadGeography(): Geography {
  let directory = new Directory([]);
  let version = 0;
  let keptWarm = false;
  const routes = new LRUCache<string, RoadRoute>({
    maxSize: CACHED_PLACES,
    sizeCalculation: ({stops}) => stops.length,
  });
  const otherRoads = new LRUCache<string, Alternative[]>({max: CACHED_DRIVES});
  const surroundings = new LRUCache<string, NearbyPlace[]>({
    maxSize: CACHED_PLACES,
    sizeCalculation: places => places.length,
  });
  const minorNear = (centre: Place, miles: number, places: readonly Place[]) =>
    places.filter(place => straightMiles(centre, place) <= miles && directory.isMinor(place));
  const nearby = (centre: Place, miles: number, also: Place[]) =>
    placesByRoad(centre, miles, directory, also).sort((a, b) => a.miles - b.miles);

  return {
    setCampuses(campuses) {
      directory = new Directory(campuses);
      routes.clear();
      otherRoads.clear();
      surroundings.clear();
      version++;
      if (keptWarm) directory.warmUp();
    },
    warmUp() {
      keptWarm = true;
      directory.warmUp();
      // One real drive loads the roads and compiles the router.
      const [first, second] = mainTowns();
      planRoute([first!.place, second!.place], directory);
      nearestTown(first!.place);
      // This loads the names of countries.
      searchDirectory(directory, 'Toronto, Ontario');
    },
    get version() {
      return version;
    },
    place: id => directory.get(id),
    isMinor: place => directory.isMinor(place),
    search: (query, near) => searchDirectory(directory, query, near),
    searchPlaces: (query, near) =>
      searchDirectory(directory, query, near).places.map(({id}) => directory.get(id)!),
    placesAt: point =>
      directory
        .around(point, HERE_MILES)
        .slice(0, MAX_RESULTS)
        .map(({place}) => place),
    nearestTown,
    route(origin, dest, vias = []) {
      const waypoints = [origin, ...vias, dest];
      return cached(routes, keyOf(waypoints), () => planRoute(waypoints, directory));
    },
    sketch(origin, dest, vias) {
      const places = [origin, ...vias, dest];
      const drive = planDrive(places, directory);
      if (!drive) return undefined;
      const route = () => cached(routes, keyOf(places), () => routeOf(drive, directory));
      return {waypoints: waypointsOf(drive), route};
    },
    alternatives: (origin, dest) =>
      cached(otherRoads, keyOf([origin, dest]), () => findAlternatives(origin, dest, directory)),
    placesWithin(centre, roadMiles, others = []) {
      const also = minorNear(centre, roadMiles, others);
      const key = `${roadMiles} ${keyOf([centre, ...also])}`;
      return cached(surroundings, key, () => nearby(centre, roadMiles, also));
    },
    measureAround: (centre, roadMiles, others) =>
      placesByRoad(centre, roadMiles, directory, minorNear(centre, roadMiles, others)),
    allPlacesWithin: (centre, roadMiles) =>
      cached(surroundings, `all ${roadMiles} ${centre.id}`, () =>
        nearby(centre, roadMiles, directory.minorAround(centre, roadMiles)),
      ),
    towns,
  };
}
