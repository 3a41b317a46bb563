import {fragmentText, replyWriter, toFragment} from '../../../platform/http/json-writer';
import {Lists} from './lists';
import type {OpenTrip} from './queries';
import {firstSlotAt, lastSlotAt, periodOf, RoutesByTime} from './routes-by-time';
import {departureOf, driverOf, ROW, writeTrip} from './trip-rows';

const HEX_DIGITS = Buffer.from('0123456789abcdef');
/** Where each byte of an id goes in its text. */
const ID_COLUMNS = Uint8Array.of(0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34);
const idJson = toFragment(JSON.stringify('-'.repeat(36)));
const idText = fragmentText(idJson).subarray(1, -1);

/** Each route's open trips in order of departure. Ids lie apart, since few rows need theirs. */
export class Timetables {
  readonly byTime = new RoutesByTime();
  readonly rows = new Lists();
  private readonly ids = new Lists();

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

  /** See `Lists.prefetch`. */
  prefetchIds(trips: {routeNo: number; row: number}[]): void {
    const {ids} = this;
    for (const {routeNo, row} of trips) ids.prefetched ^= ids.words[this.idAt(routeNo, row)]!;
  }

  id(routeNo: number, row: number): string {
    this.spellId(routeNo, row);
    return idText.toString('latin1');
  }

  writeId(routeNo: number, row: number): void {
    this.spellId(routeNo, row);
    replyWriter.put(idJson);
  }

  add(routeNo: number, driverNo: number, trip: OpenTrip): void {
    const offset = this.firstFrom(routeNo, trip.departAt) - this.rows.start(routeNo);
    const row = this.rows.open(routeNo, offset, ROW);
    writeTrip(this.rows.words, row, driverNo, trip);
    const idAt = this.ids.open(routeNo, offset, ROW);
    Buffer.from(this.ids.words.buffer).write(trip.id.replaceAll('-', ''), 4 * idAt, 'hex');
    this.fileByTime(routeNo, trip.departAt, true);
  }

  /** Gives the removed trip's driver, or undefined if it wasn't listed at that time. */
  remove(routeNo: number, id: string, departAt: number): number | undefined {
    const end = this.firstFrom(routeNo, departAt + 1);
    for (let row = this.firstFrom(routeNo, departAt); row < end; row += ROW) {
      if (this.id(routeNo, row) !== id) continue;
      const [driverNo, offset] = [driverOf(this.rows.words, row), row - this.rows.start(routeNo)];
      this.rows.remove(routeNo, offset, ROW);
      this.ids.remove(routeNo, offset, ROW);
      this.fileByTime(routeNo, departAt, false);
      return driverNo;
    }
    return undefined;
  }

  /** Leaves the id in `idText`, and so in `idJson`. */
  private spellId(routeNo: number, row: number): void {
    const at = 4 * this.idAt(routeNo, row);
    const {bytes} = this.ids;
    for (let no = 0; no < ID_COLUMNS.length; no++) {
      const byte = bytes.getUint8(at + no);
      idText[ID_COLUMNS[no]!] = HEX_DIGITS[byte >> 4]!;
      idText[ID_COLUMNS[no]! + 1] = HEX_DIGITS[byte & 15]!;
    }
  }

  private idAt(routeNo: number, row: number): number {
    return this.ids.start(routeNo) + row - this.rows.start(routeNo);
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
