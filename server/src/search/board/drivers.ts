import {shownRating, topRatedScore, type Person} from '@carpool/core';
import type {Geography} from '../../geography';
import {campusId} from '../../schools/campuses';
import {Lists, withRoom} from './lists';
import {Numbering} from './numbering';

export type DriverRow = Person & {barred: boolean};

/** What is left of a card without its school. */
const pack = (card: Person) =>
  [
    card.id,
    card.name,
    card.year,
    card.photoUrl,
    card.ratingAvg,
    card.ratingCount,
    card.ridesAsDriver,
    card.ridesAsRider,
    card.isSample,
  ] as const;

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
  /** Each card's length in bytes, then its JSON. */
  private readonly cards = new Lists();
  private readonly schoolRows: {id: string; placeId: string; name: string}[] = [];

  constructor(private readonly geography: Geography) {}

  put(row: DriverRow): void {
    const no = this.numbers.assign(row.id);
    const schoolNo = this.schools.assign(row.schoolId);
    this.schoolRows[schoolNo] ??= {
      id: row.schoolId,
      placeId: campusId(row.schoolId),
      name: row.school,
    };
    this.makeRoom(no);
    this.schoolNos[no] = schoolNo;
    this.hidden[no] = Number(row.barred);
    this.scores[no] = topRatedScore(row.ratingAvg, row.ratingCount);
    this.shownRatings[no] = shownRating(row.ratingAvg);

    const json = JSON.stringify(pack(row));
    const size = Buffer.byteLength(json);
    this.cards.clear(no);
    const at = this.cards.open(no, 0, 1 + Math.ceil(size / 4));
    this.cards.words[at] = size;
    this.cards.bytes.write(json, 4 * (at + 1));
  }

  card(no: number): Person {
    const at = this.cards.start(no);
    const json = this.cards.bytes.toString(
      'utf8',
      4 * (at + 1),
      4 * (at + 1) + this.cards.words[at]!,
    );
    const [
      id,
      name,
      year,
      photoUrl,
      ratingAvg,
      ratingCount,
      ridesAsDriver,
      ridesAsRider,
      isSample,
    ] = JSON.parse(json) as ReturnType<typeof pack>;
    const school = this.schoolRows[this.schoolNos[no]!]!;
    return {
      id,
      name,
      year,
      // Renaming a school changes no student's row, so its name comes from the list of campuses.
      school: this.geography.place(school.placeId)?.name ?? school.name,
      schoolId: school.id,
      photoUrl,
      ratingAvg,
      ratingCount,
      ridesAsDriver,
      ridesAsRider,
      isSample,
    };
  }

  /** Runs `look` with these people hidden too. */
  hiding<Result>(userIds: string[], look: () => Result): Result {
    const nos = [...new Set(userIds)].flatMap(id => this.numbers.find(id) ?? []);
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

  private makeRoom(no: number): void {
    if (no < this.hidden.length) return;
    this.schoolNos = withRoom(this.schoolNos, no);
    this.tripCounts = withRoom(this.tripCounts, no);
    const hidden = new Uint8Array(this.schoolNos.length);
    hidden.set(this.hidden);
    this.hidden = hidden;
  }
}
