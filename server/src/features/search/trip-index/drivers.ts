import {personSchema, shownRating, topRatedScore} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import type {Geography} from '../../../geo/geography';
import {jsonFragmentWriter} from '../../../platform/http/serializer';
import {campusId} from '../../members';
import {withRoom} from './lists';
import {Numbering} from './numbering';
import type {DriverRow} from './queries';

// A card is kept in three parts, and drivers share the last two to save memory.
const OWN = {id: true, name: true, photoUrl: true} as const;
const SCHOOL = {school: true, schoolId: true} as const;
const writeOwn = jsonFragmentWriter(personSchema.pick(OWN));
const writeSchool = jsonFragmentWriter(personSchema.pick(SCHOOL));
const writeRest = jsonFragmentWriter(personSchema.omit({...OWN, ...SCHOOL}));

interface School {
  schoolId: string;
  school: string;
  json?: string;
  /** The version of the campuses that `json` was written for. */
  version?: number;
}

/** The people who have open trips, by number. */
export class Drivers {
  readonly numbers = new Numbering<string>();
  prefetched = 0;
  readonly scores: number[] = [];
  readonly schools: School[] = [];
  readonly ids: string[] = [];
  // A bit each, and a byte of tenths, so that all stay in the processor's cache.
  private hidden: Int32Array = new Int32Array(0);
  private ratings: Uint8Array = new Uint8Array(0);
  private readonly ownFields: string[] = [];
  private readonly otherFields: string[] = [];
  private readonly shared = new LRUCache<string, string>({max: 10_000});
  private tripCounts: Int32Array = new Int32Array(0);
  private readonly schoolsById = new Map<string, School>();

  constructor(private readonly geography: Geography) {}

  put(row: DriverRow): void {
    const {id, schoolId, school} = row;
    const no = this.numbers.assign(id);
    this.tripCounts = withRoom(this.tripCounts, no);
    this.ratings = withRoom(this.ratings, no);
    this.hidden = withRoom(this.hidden, no >> 5);
    if (!this.schoolsById.has(schoolId)) this.schoolsById.set(schoolId, {schoolId, school});
    this.ids[no] = id;
    this.schools[no] = this.schoolsById.get(schoolId)!;
    if (this.isHidden(no) !== row.isClosed) this.toggleHidden(no);
    this.scores[no] = topRatedScore(row.driverRatingAvg, row.driverRaters);
    this.ratings[no] = Math.round(10 * shownRating(row.driverRatingAvg));
    this.ownFields[no] = writeOwn(row);
    const rest = writeRest(row);
    if (!this.shared.has(rest)) this.shared.set(rest, rest);
    this.otherFields[no] = this.shared.get(rest)!;
  }

  /** See `Lists.prefetch`. */
  prefetch(nos: number[]): void {
    const {ownFields, otherFields, schools} = this;
    for (const no of nos) {
      this.prefetched ^=
        ownFields[no]!.length ^ otherFields[no]!.length ^ schools[no]!.school.length;
    }
  }

  /** Renaming a school changes no student's row, so its name comes from the list of campuses. */
  cardJson(no: number): string {
    const school = this.schools[no]!;
    if (school.version !== this.geography.version) {
      school.version = this.geography.version;
      school.school = this.geography.place(campusId(school.schoolId))?.name ?? school.school;
      school.json = writeSchool(school);
    }
    return `${this.ownFields[no]},${school.json},${this.otherFields[no]}`;
  }

  rating(no: number): number {
    return this.ratings[no]! / 10;
  }

  /** True of the suspended and the deleted, and during a search of whoever its viewer avoids. */
  isHidden(no: number): boolean {
    return (this.hidden[no >> 5]! & (1 << no)) !== 0;
  }

  /** Runs `look` with these people hidden too. */
  hiding<Result>(userIds: string[], look: () => Result): Result {
    const toggled: number[] = [];
    for (const id of userIds) {
      const no = this.numbers.find(id);
      if (no === undefined || this.isHidden(no)) continue;
      this.toggleHidden(no);
      toggled.push(no);
    }
    try {
      return look();
    } finally {
      for (const no of toggled) this.toggleHidden(no);
    }
  }

  countTrips(no: number, change: number): void {
    this.tripCounts[no]! += change;
  }

  dropIfIdle(no: number): void {
    if (this.tripCounts[no]! > 0) return;
    this.numbers.release(this.ids[no]!);
    this.ids[no] = this.ownFields[no] = '';
  }

  private toggleHidden(no: number): void {
    this.hidden[no >> 5]! ^= 1 << no;
  }
}
