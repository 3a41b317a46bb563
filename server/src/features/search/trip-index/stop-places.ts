import type {Place} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {NEAR_MILES, toGap} from '../best-pair';
import {Numbering} from './numbering';

const BANDS_PER_DEGREE = 3;

/** Where some places lie, as a bit for each strip of the map. The strips repeat after 32. */
export interface Bands {
  latitudes: number;
  longitudes: number;
}

const bandsOf = (place?: Place): Bands => ({
  latitudes: 1 << Math.floor((place?.lat ?? 0) * BANDS_PER_DEGREE),
  longitudes: 1 << Math.floor((place?.lng ?? 0) * BANDS_PER_DEGREE),
});

export interface Surroundings {
  /** Place numbers and their gaps, in turn, nearest first. */
  gaps: Int32Array;
  timeZones: string[];
  bands: Bands;
}

/** Numbers for places, and the places near each one that has been searched from or to. */
export class StopPlaces {
  count = 0;
  private readonly numbers = new Numbering<string>();
  private readonly places: (Place | undefined)[] = [];
  private readonly surroundings = new Map<string, Surroundings>();
  private readonly zones = new Numbering<string>();
  private readonly zoneNos: number[] = [];
  private readonly firstBands: Bands[] = [];
  private version: number;

  constructor(private readonly geography: Geography) {
    this.version = geography.version;
  }

  /** `stored` stands in for a campus that is no longer listed. */
  numberOf(id: string, stored?: Place): number {
    const no = this.numbers.assign(id);
    if (!this.places[no]) this.store(no, this.geography.place(id) ?? stored);
    this.count = this.places.length;
    return no;
  }

  /** Takes a route's end, or a stop found through `around`. */
  place(no: number): Place {
    return this.places[no]!;
  }

  zoneNo(no: number): number {
    return this.zoneNos[no]!;
  }

  /** A campus that is moved keeps its first bands, which the routes through it were filed under. */
  bands(no: number): Bands {
    return this.firstBands[no]!;
  }

  around(centre: Place): Surroundings {
    if (this.version !== this.geography.version) this.followCampuses();
    let near = this.surroundings.get(centre.id);
    if (!near) {
      const nearby = this.geography.placesWithin(centre, NEAR_MILES);
      near = {
        gaps: Int32Array.from(
          nearby.flatMap(({place, miles}) => [this.numberOf(place.id), toGap(miles)]),
        ),
        timeZones: [...new Set(nearby.map(({place}) => place.timeZone))],
        bands: {latitudes: 0, longitudes: 0},
      };
      for (let at = 0; at < near.gaps.length; at += 2) {
        near.bands.latitudes |= this.bands(near.gaps[at]!).latitudes;
        near.bands.longitudes |= this.bands(near.gaps[at]!).longitudes;
      }
      this.surroundings.set(centre.id, near);
    }
    return near;
  }

  private store(no: number, place: Place | undefined): void {
    this.places[no] = place;
    this.firstBands[no] ??= bandsOf(place);
    this.zoneNos[no] = this.zones.assign(place?.timeZone ?? '');
  }

  private followCampuses(): void {
    this.version = this.geography.version;
    this.surroundings.clear();
    this.places.forEach((place, no) => {
      if (place) this.store(no, this.geography.place(place.id) ?? place);
    });
  }
}
