import {personSchema, shownRating, topRatedScore} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {serializerOf} from '../../../platform/http/serializer';
import {campusId} from '../../members';
import {Fragments} from './fragments';
import {withRoom} from './lists';
import {Numbering} from './numbering';
import type {DriverRow} from './queries';

// A card's JSON is kept in two halves, since drivers share the second, which names their school.
const SCHOOL = {school: true, schoolId: true} as const;
const ownJson = serializerOf(personSchema.omit(SCHOOL));
const schoolJson = serializerOf(personSchema.pick(SCHOOL));

type School = Pick<DriverRow, keyof typeof SCHOOL>;

/** The people who have open trips, by number. */
export class Drivers {
  readonly numbers = new Numbering<string>();
  prefetched = 0;
  readonly scores: number[] = [];
  readonly ids: string[] = [];
  // A bit each, and a byte of tenths, so that all stay in the processor's cache.
  private hidden: Int32Array = new Int32Array(0);
  private ratings: Uint8Array = new Uint8Array(0);
  private readonly ownParts = new Fragments();
  private schoolNos: Int32Array = new Int32Array(0);
  private tripCounts: Int32Array = new Int32Array(0);
  private readonly schoolNumbers = new Numbering<string>();
  private readonly schools: School[] = [];
  private readonly schoolParts = new Fragments();
  /** The version of the campuses that all those parts were written for. */
  private version: number | undefined = undefined;

  constructor(private readonly geography: Geography) {}

  put(row: DriverRow): void {
    const {id, schoolId, school} = row;
    const no = this.numbers.assign(id);
    this.tripCounts = withRoom(this.tripCounts, no);
    this.ratings = withRoom(this.ratings, no);
    this.hidden = withRoom(this.hidden, no >> 5);
    this.schoolNos = withRoom(this.schoolNos, no);
    this.ids[no] = id;
    this.schoolNos[no] = this.schoolNumbers.assign(schoolId);
    if (!this.schools[this.schoolNos[no]]) this.putSchool({schoolId, school}, this.schoolNos[no]);
    if (this.isHidden(no) !== row.isClosed) this.toggleHidden(no);
    this.scores[no] = topRatedScore(row.driverRatingAvg, row.driverRaters);
    this.ratings[no] = Math.round(10 * shownRating(row.driverRatingAvg));
    this.ownParts.set(no, ownJson(row).slice(0, -1));
  }

  /** See `Lists.prefetch`. */
  prefetch(nos: number[]): void {
    for (const no of nos) this.prefetched ^= this.schoolNos[no]!;
    this.ownParts.prefetch(nos);
  }

  writeCard(no: number): void {
    if (this.version !== this.geography.version) {
      this.version = this.geography.version;
      this.schools.forEach((school, schoolNo) => this.putSchool(school, schoolNo));
    }
    this.ownParts.write(no);
    this.schoolParts.write(this.schoolNos[no]!);
  }

  schoolId(no: number): string {
    return this.schools[this.schoolNos[no]!]!.schoolId;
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
    this.ids[no] = '';
    this.ownParts.clear(no);
  }

  /** Renaming a school changes no student's row, so its name comes from the list of campuses. */
  private putSchool({schoolId, school}: School, no: number): void {
    const name = this.geography.place(campusId(schoolId))?.name ?? school;
    this.schools[no] = {schoolId, school: name};
    this.schoolParts.set(no, `,${schoolJson(this.schools[no]).slice(1)}`);
  }

  private toggleHidden(no: number): void {
    this.hidden[no >> 5]! ^= 1 << no;
  }
}
