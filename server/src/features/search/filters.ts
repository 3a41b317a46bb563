import {fareFor, hasRoomFor, HOUR, TIMES_OF_DAY, type SearchFilters} from '@carpool/core';
import {localDay, type LocalDay} from './local-days';
import {dropoffAt, pickupAt, pickupDay, type Leg, type Trip} from './ride';

/** Whether to keep a ride. `day` is the day of its pickup, at that stop. */
export type Filter = (trip: Trip, leg: Leg, day: LocalDay) => boolean;

interface Rider {
  schoolId: string;
}

type Wanted = Required<SearchFilters>;

const FILTERS: {[Name in keyof Wanted]: (wanted: Wanted[Name], rider: Rider) => Filter} = {
  timeOfDay(part) {
    const [from, until] = TIMES_OF_DAY[part];
    return (trip, leg, day) =>
      pickupAt(trip, leg) >= day.at(from * HOUR) && pickupAt(trip, leg) < day.at(until * HOUR);
  },
  arriveBy(clockTime) {
    const time = Date.parse(`1970-01-01T${clockTime}Z`);
    return (trip, leg, day) => {
      const {timeZone} = leg.route.placeAt(leg.dropoff);
      return dropoffAt(trip, leg) <= localDay(day.number, timeZone).at(time);
    };
  },
  maxPriceCents: limit => (trip, leg) => fareFor(trip, leg) <= limit,
  minRating: stars => trip => trip.driverRating >= stars,
  mySchool: (_on, rider) => trip => trip.driverSchoolId === rider.schoolId,
  startsAtOrigin: () => (_trip, leg) => leg.pickup === 0,
  luggage: size => trip => hasRoomFor(trip.luggage, size),
};

/** What each filter reads, so that it can be tried as soon as that much of a ride is known. */
const READS: Record<keyof Wanted, (keyof Trip | 'leg')[]> = {
  timeOfDay: ['leg', 'departAt'],
  arriveBy: ['leg', 'departAt'],
  maxPriceCents: ['leg', 'priceCents', 'partWayFares'],
  minRating: ['driverRating'],
  mySchool: ['driverSchoolId'],
  startsAtOrigin: ['leg'],
  luggage: ['luggage'],
};

const NAMES = Object.keys(FILTERS) as (keyof Wanted)[];

/** The filters that are on. */
export function filtersFor(wanted: SearchFilters, rider: Rider, names = NAMES): Filter[] {
  return names
    .filter(name => wanted[name] !== undefined && wanted[name] !== false)
    .map(<Name extends keyof Wanted>(name: Name) =>
      FILTERS[name](wanted[name] as Wanted[Name], rider),
    );
}

export function passesAll(filters: Filter[], trip: Trip, leg: Leg, day: LocalDay): boolean {
  for (let at = 0; at < filters.length; at++) if (!filters[at]!(trip, leg, day)) return false;
  return true;
}

/** A ride that a driver is still planning. */
export type PlannedRide = Partial<Trip> & {leg?: Leg};

/** Whether a planned ride passes those of a rider's filters that it can answer yet. */
export function passesSoFar(ride: PlannedRide): (wanted: SearchFilters, rider: Rider) => boolean {
  const names = NAMES.filter(name => READS[name].every(fact => ride[fact] !== undefined));
  const {leg, departAt} = ride;
  const day = leg && departAt !== undefined ? pickupDay({departAt}, leg) : undefined;
  return (wanted, rider) => passesAll(filtersFor(wanted, rider, names), ride as Trip, leg!, day!);
}
