import {LUGGAGE, MINUTE, type Luggage} from '@carpool/core';
import type {Trip} from '../ride';
import type {OpenTrips} from './open-trips';
import type {OpenTrip} from './queries';

/** A trip is this many words, and its row is the index of the first. */
export const ROW = 4;

const field = (word: number, shift: number, bits: number) => ({
  word,
  shift,
  mask: -1 >>> (32 - bits),
});
type Field = ReturnType<typeof field>;

const MINUTES = field(0, 0, 31);
const MILLISECONDS = field(1, 0, 16);
const SUGGESTED_PRICE = field(1, 16, 15);
const DRIVER = field(2, 0, 31);
const PRICE = field(3, 0, 15);
const SEATS_FREE = field(3, 15, 3);
const PART_WAY_FARES = field(3, 18, 1);
const LUGGAGE_SIZE = field(3, 19, 2);
/** The first two digits of the id, which settle nearly every tie. */
const ID_START = field(3, 21, 8);
const LUGGAGE_SIZES = [null, ...LUGGAGE];

const read = (words: Int32Array, row: number, {word, shift, mask}: Field) =>
  (words[row + word]! >> shift) & mask;

function write(words: Int32Array, row: number, {word, shift, mask}: Field, value: number): void {
  words[row + word]! |= (value & mask) << shift;
}

export const departureOf = (words: Int32Array, row: number) =>
  read(words, row, MINUTES) * MINUTE + read(words, row, MILLISECONDS);

export const driverOf = (words: Int32Array, row: number) => read(words, row, DRIVER);

export function writeTrip(words: Int32Array, row: number, driverNo: number, trip: OpenTrip): void {
  words.fill(0, row, row + ROW);
  write(words, row, MINUTES, trip.departAt / MINUTE);
  write(words, row, MILLISECONDS, trip.departAt % MINUTE);
  write(words, row, SUGGESTED_PRICE, trip.suggestedPriceCents);
  write(words, row, DRIVER, driverNo);
  write(words, row, PRICE, trip.priceCents);
  write(words, row, SEATS_FREE, trip.seatsFree);
  write(words, row, PART_WAY_FARES, Number(trip.partWayFares));
  write(words, row, LUGGAGE_SIZE, LUGGAGE_SIZES.indexOf(trip.luggage));
  write(words, row, ID_START, parseInt(trip.id.slice(0, 2), 16));
}

/** A cursor over a route's trips, which starts before the first. */
export interface IndexedTrip extends Trip {
  readonly id: string;
  readonly suggestedPriceCents: number;
  readonly driverId: string;
  /** What "Top rated" sorts by. */
  readonly driverScore: number;
  /** Whether its id comes before the other's. */
  precedes(other: IndexedTrip): boolean;
  /** These add JSON to the reply. */
  writeId(): void;
  writeDriver(): void;
  /** Moves to the next trip, if there is one. */
  next(): boolean;
  /** A cursor that stays on this trip. */
  copy(): IndexedTrip;
}

export class TripCursor implements IndexedTrip {
  // What every search reads of a trip is unpacked once.
  departAt = NaN;
  priceCents = 0;
  partWayFares = false;
  seatsFree = 0;
  row: number;
  private readonly endRow: number;
  private knownId: string | undefined = undefined;

  constructor(
    private readonly open: OpenTrips,
    readonly routeNo: number,
    firstRow: number,
    private readonly until: number,
  ) {
    this.endRow = open.timetables.rows.end(routeNo);
    this.row = firstRow - ROW;
  }

  next(): boolean {
    const {words} = this.open.timetables.rows;
    const {drivers} = this.open;
    for (let row = this.row + ROW; row < this.endRow; row += ROW) {
      this.departAt = departureOf(words, row);
      if (this.departAt >= this.until) break;
      this.seatsFree = read(words, row, SEATS_FREE);
      if (this.seatsFree === 0 || drivers.isHidden(driverOf(words, row))) continue;
      this.row = row;
      this.priceCents = read(words, row, PRICE);
      this.partWayFares = read(words, row, PART_WAY_FARES) === 1;
      this.knownId = undefined;
      return true;
    }
    return false;
  }

  copy(): TripCursor {
    const copy = new TripCursor(this.open, this.routeNo, this.row, this.until);
    copy.next();
    return copy;
  }

  get id(): string {
    return (this.knownId ??= this.open.timetables.id(this.routeNo, this.row));
  }
  get suggestedPriceCents(): number {
    return this.read(SUGGESTED_PRICE);
  }
  get luggage(): Luggage | null {
    return LUGGAGE_SIZES[this.read(LUGGAGE_SIZE)]!;
  }
  get driverNo(): number {
    return this.read(DRIVER);
  }
  get driverId(): string {
    return this.open.drivers.ids[this.driverNo]!;
  }
  get driverSchoolId(): string {
    return this.open.drivers.schoolId(this.driverNo);
  }
  get driverRating(): number {
    return this.open.drivers.rating(this.driverNo);
  }
  get driverScore(): number {
    return this.open.drivers.scores[this.driverNo]!;
  }

  precedes(other: TripCursor): boolean {
    const order = this.read(ID_START) - other.read(ID_START);
    return order === 0 ? this.id < other.id : order < 0;
  }

  writeId(): void {
    this.open.timetables.writeId(this.routeNo, this.row);
  }

  writeDriver(): void {
    this.open.drivers.writeCard(this.driverNo);
  }

  private read(field: Field): number {
    return read(this.open.timetables.rows.words, this.row, field);
  }
}
