import {LUGGAGE, MINUTE, type Luggage} from '@carpool/core';
import type {Trip} from '../ride';
import {Lists} from './lists';
import type {OpenTrips} from './open-trips';
import type {OpenTrip} from './queries';
import {firstSlotAt, lastSlotAt, periodOf, RoutesByTime} from './routes-by-time';

/** A trip is this many words, and its row is the index of the first. */
const ROW = 4;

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
const LUGGAGE_SIZES = [null, ...LUGGAGE];

const read = (words: Int32Array, row: number, {word, shift, mask}: Field) =>
  (words[row + word]! >> shift) & mask;

function write(words: Int32Array, row: number, {word, shift, mask}: Field, value: number): void {
  words[row + word]! |= (value & mask) << shift;
}

const HEX_DIGITS = Buffer.from('0123456789abcdef');
/** Where each byte of an id goes in its text. */
const ID_COLUMNS = Uint8Array.of(0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34);
const idText = Buffer.alloc(36, '-');

const departureOf = (words: Int32Array, row: number) =>
  read(words, row, MINUTES) * MINUTE + read(words, row, MILLISECONDS);

/** Each route's open trips in order of departure. Ids lie apart, since few rows need theirs. */
export class Timetables {
  readonly byTime = new RoutesByTime();
  readonly rows = new Lists();
  readonly ids = new Lists();

  /** Takes how long after its departure each route makes its last pickup. */
  constructor(private readonly toLastPickup: (routeNo: number) => number) {}

  count(routeNo: number): number {
    return this.rows.length(routeNo) / ROW;
  }

  /** The route's first row that departs at or after an instant, or the end of its rows. */
  firstFrom(routeNo: number, instant: number): number {
    const {words} = this.rows;
    const start = this.rows.start(routeNo);
    let low = 0;
    let high = this.rows.length(routeNo) >> 2;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (departureOf(words, start + middle * ROW) < instant) low = middle + 1;
      else high = middle;
    }
    return start + low * ROW;
  }

  id(routeNo: number, row: number): string {
    const at = 4 * (this.ids.start(routeNo) + row - this.rows.start(routeNo));
    const {bytes} = this.ids;
    for (let byte = 0; byte < ID_COLUMNS.length; byte++) {
      idText[ID_COLUMNS[byte]!] = HEX_DIGITS[bytes[at + byte]! >> 4]!;
      idText[ID_COLUMNS[byte]! + 1] = HEX_DIGITS[bytes[at + byte]! & 15]!;
    }
    return idText.toString('latin1');
  }

  add(routeNo: number, driverNo: number, trip: OpenTrip): void {
    const offset = this.firstFrom(routeNo, trip.departAt) - this.rows.start(routeNo);
    const row = this.rows.open(routeNo, offset, ROW);
    const words = this.rows.words.fill(0, row, row + ROW);
    write(words, row, MINUTES, trip.departAt / MINUTE);
    write(words, row, MILLISECONDS, trip.departAt % MINUTE);
    write(words, row, SUGGESTED_PRICE, trip.suggestedPriceCents);
    write(words, row, DRIVER, driverNo);
    write(words, row, PRICE, trip.priceCents);
    write(words, row, SEATS_FREE, trip.seatsFree);
    write(words, row, PART_WAY_FARES, Number(trip.partWayFares));
    write(words, row, LUGGAGE_SIZE, LUGGAGE_SIZES.indexOf(trip.luggage));
    const idAt = this.ids.open(routeNo, offset, ROW);
    this.ids.bytes.write(trip.id.replaceAll('-', ''), 4 * idAt, 'hex');
    this.fileByTime(routeNo, trip.departAt, true);
  }

  /** Gives the removed trip's driver, or undefined if it wasn't listed at that time. */
  remove(routeNo: number, id: string, departAt: number): number | undefined {
    const end = this.firstFrom(routeNo, departAt + 1);
    for (let row = this.firstFrom(routeNo, departAt); row < end; row += ROW) {
      if (this.id(routeNo, row) !== id) continue;
      const [driverNo, offset] = [
        read(this.rows.words, row, DRIVER),
        row - this.rows.start(routeNo),
      ];
      this.rows.remove(routeNo, offset, ROW);
      this.ids.remove(routeNo, offset, ROW);
      this.fileByTime(routeNo, departAt, false);
      return driverNo;
    }
    return undefined;
  }

  private fileByTime(routeNo: number, departAt: number, isAdded: boolean): void {
    const toLastPickup = this.toLastPickup(routeNo);
    for (let slot = firstSlotAt(departAt); slot <= lastSlotAt(departAt + toLastPickup); slot++) {
      const {from, until} = periodOf(slot);
      const isRunning =
        isAdded || this.firstFrom(routeNo, from - toLastPickup) < this.firstFrom(routeNo, until);
      this.byTime.set(routeNo, slot, isRunning);
    }
  }
}

/** A cursor over a route's trips, which starts before the first. */
export interface IndexedTrip extends Trip {
  readonly id: string;
  readonly suggestedPriceCents: number;
  readonly driverId: string;
  /** What "Top rated" sorts by. */
  readonly driverScore: number;
  /** The fields of the driver's card, as a fragment of a reply. */
  readonly driverJson: string;
  /** Moves to the next trip, if there is one. */
  next(): boolean;
  /** A cursor that stays on this trip. */
  copy(): IndexedTrip;
}

export class TripCursor implements IndexedTrip {
  private readonly words: Int32Array;
  private readonly end: number;
  private row: number;
  private knownId: string | undefined = undefined;

  constructor(
    private readonly open: OpenTrips,
    readonly routeNo: number,
    firstRow: number,
    private readonly until: number,
  ) {
    const {rows} = open.timetables;
    this.words = rows.words;
    this.end = rows.start(routeNo) + rows.length(routeNo);
    this.row = firstRow - ROW;
  }

  next(): boolean {
    const {hidden} = this.open.drivers;
    this.knownId = undefined;
    while ((this.row += ROW) < this.end && this.departAt < this.until) {
      if (hidden[this.driverNo] === 0 && this.seatsFree > 0) return true;
    }
    return false;
  }

  copy(): TripCursor {
    return new TripCursor(this.open, this.routeNo, this.row + ROW, 0);
  }

  get id(): string {
    return (this.knownId ??= this.open.timetables.id(this.routeNo, this.row));
  }
  get departAt(): number {
    return departureOf(this.words, this.row);
  }
  get priceCents(): number {
    return this.read(PRICE);
  }
  get suggestedPriceCents(): number {
    return this.read(SUGGESTED_PRICE);
  }
  get partWayFares(): boolean {
    return this.read(PART_WAY_FARES) === 1;
  }
  get seatsFree(): number {
    return this.read(SEATS_FREE);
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
    return this.open.drivers.schools[this.driverNo]!.schoolId;
  }
  get driverRating(): number {
    return this.open.drivers.ratings[this.driverNo]!;
  }
  get driverScore(): number {
    return this.open.drivers.scores[this.driverNo]!;
  }
  get driverJson(): string {
    return this.open.drivers.cardJson(this.driverNo);
  }

  private read(field: Field): number {
    return read(this.words, this.row, field);
  }
}
