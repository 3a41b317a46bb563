import {shownRating, topRatedScore, YEARS, type Person} from '@carpool/core';
import type {Geography} from '../../../geo/geography';
import {campusId} from '../../members/schools/campuses';
import {Lists, withRoom} from './lists';
import {Numbering} from './numbering';

export type DriverRow = Person & {barred: boolean};

// A card is these numbers, then its texts. PostgreSQL's text can't hold the separator.
const [TEXT_BYTES, YEAR, RATINGS, DRIVEN, RIDDEN, SAMPLE, SCHOOL, AVERAGE] = [
  0, 1, 2, 3, 4, 5, 6, 7,
];
const [RATERS, DRIVER_AVERAGE, TEXT] = [9, 10, 12];
const SEPARATOR = '\0';

/** The people who have open trips, by number. */
export class Drivers {
  readonly numbers = new Numbering<string>();
  readonly schools = new Numbering<string>();
  /** Above 0 for the suspended and the deleted, and during a search for whoever its viewer avoids. */
  hidden = new Uint8Array(0);
  readonly scores: number[] = [];
  /** 0 with no ratings. */
  readonly shownRatings: number[] = [];
  schoolNos: Int32Array = new Int32Array(0);
  private tripCounts: Int32Array = new Int32Array(0);
  private readonly cards = new Lists();
  private readonly schoolRows: {id: string; name: string; version?: number}[] = [];

  constructor(private readonly geography: Geography) {}

  put(row: DriverRow): void {
    const no = this.numbers.assign(row.id);
    const schoolNo = this.schools.assign(row.schoolId);
    this.schoolRows[schoolNo] ??= {
      id: row.schoolId,
      name: row.school,
    };
    this.makeRoom(no);
    this.schoolNos[no] = schoolNo;
    this.hidden[no] = Number(row.barred);
    this.scores[no] = topRatedScore(row.ratingAvg, row.ratingCount);
    this.shownRatings[no] = shownRating(row.ratingAvg);

    const text = [row.id, row.name, row.photoUrl ?? ''].join(SEPARATOR);
    const size = Buffer.byteLength(text);
    this.cards.clear(no);
    const at = this.cards.open(no, 0, TEXT + Math.ceil(size / 4));
    const {words, bytes} = this.cards;
    words[at + TEXT_BYTES] = size;
    words[at + YEAR] = YEARS.indexOf(row.year);
    words[at + RATINGS] = row.ratingCount;
    words[at + DRIVEN] = row.ridesAsDriver;
    words[at + RIDDEN] = row.ridesAsRider;
    words[at + SAMPLE] = Number(row.isSample);
    words[at + SCHOOL] = schoolNo;
    bytes.writeDoubleLE(row.ratingAvg ?? 0, 4 * (at + AVERAGE));
    words[at + RATERS] = row.driverRaters;
    bytes.writeDoubleLE(row.driverRatingAvg ?? 0, 4 * (at + DRIVER_AVERAGE));
    bytes.write(text, 4 * (at + TEXT));
  }

  prefetch(nos: number[]): void {
    this.cards.prefetch(nos);
  }

  card(no: number): Person {
    const {words, bytes} = this.cards;
    const at = this.cards.start(no);
    const text = bytes.toString('utf8', 4 * (at + TEXT), 4 * (at + TEXT) + words[at + TEXT_BYTES]!);
    const idEnd = text.indexOf(SEPARATOR);
    const nameEnd = text.lastIndexOf(SEPARATOR);
    const school = this.school(words[at + SCHOOL]!);
    return {
      id: text.slice(0, idEnd),
      name: text.slice(idEnd + 1, nameEnd),
      year: YEARS[words[at + YEAR]!]!,
      school: school.name,
      schoolId: school.id,
      photoUrl: text.slice(nameEnd + 1) || null,
      ratingAvg: bytes.readDoubleLE(4 * (at + AVERAGE)) || null,
      ratingCount: words[at + RATINGS]!,
      driverRatingAvg: bytes.readDoubleLE(4 * (at + DRIVER_AVERAGE)) || null,
      driverRaters: words[at + RATERS]!,
      ridesAsDriver: words[at + DRIVEN]!,
      ridesAsRider: words[at + RIDDEN]!,
      isSample: words[at + SAMPLE] === 1,
    };
  }

  /** Runs `look` with these people hidden too. */
  hiding<Result>(userIds: string[], look: () => Result): Result {
    const nos = userIds.map(id => this.numbers.find(id)).filter(no => no !== undefined);
    for (const no of nos) this.hidden[no]!++;
    try {
      return look();
    } finally {
      for (const no of nos) this.hidden[no]!--;
    }
  }

  countTrips(no: number, change: number): void {
    this.tripCounts[no]! += change;
  }

  dropIfIdle(no: number): void {
    if (this.tripCounts[no]! > 0) return;
    this.numbers.release(this.card(no).id);
    this.cards.clear(no);
  }

  /** Renaming a school changes no student's row, so its name comes from the list of campuses. */
  private school(schoolNo: number) {
    const school = this.schoolRows[schoolNo]!;
    if (school.version !== this.geography.version) {
      school.version = this.geography.version;
      school.name = this.geography.place(campusId(school.id))?.name ?? school.name;
    }
    return school;
  }

  private makeRoom(no: number): void {
    if (no < this.hidden.length) return;
    this.schoolNos = withRoom(this.schoolNos, no);
    this.tripCounts = withRoom(this.tripCounts, no);
    const hidden = new Uint8Array(this.schoolNos.length);
    hidden.set(this.hidden);
    this.hidden = hidden;
  }
}
