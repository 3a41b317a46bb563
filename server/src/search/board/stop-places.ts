import type {Place} from '@carpool/core';
import type {Geography} from '../../geography';
import {NEAR_MILES, toGap} from '../best-pair';
import {Numbering} from './numbering';

/** Place numbers and their gaps, in turn. */
export type Surroundings = Int32Array;

/** Numbers for places, and the places near each one that has been searched from or to. */
export class StopPlaces {
  count = 0;
  private readonly numbers = new Numbering<string>();
  private readonly places: (Place | undefined)[] = [];
  private readonly surroundings = new Map<string, Surroundings>();
  private readonly zones = new Numbering<string>();
  private readonly zoneNos: number[] = [];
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

  around(centre: Place): Surroundings {
    if (this.version !== this.geography.version) this.followCampuses();
    let near = this.surroundings.get(centre.id);
    if (!near) {
      near = Int32Array.from(
        this.geography
          .placesWithin(centre, NEAR_MILES)
          .flatMap(({place, miles}) => [this.numberOf(place.id), toGap(miles)]),
      );
      this.surroundings.set(centre.id, near);
    }
    return near;
  }

  private store(no: number, place: Place | undefined): void {
    this.places[no] = place;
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
