import {MINUTE} from '@carpool/core';
import {Lists} from './lists';
import {RunningTimes, slotAround} from './running-times';

export interface ListedTrip {
  id: string;
  /** Milliseconds since 1970. */
  departAt: number;
  driverNo: number;
  priceCents: number;
  seatsFree: number;
  goodPrice: boolean;
}

const [MINUTES, MILLISECONDS, DRIVER, OFFER] = [0, 1, 2, 3];
/** A row is named by the index of its first word, so the next row is this much further on. */
export const ROW = 4;
const [PRICE_SHIFT, SEATS_SHIFT] = [4, 1];

/** Each route's open trips in order of departure. Ids lie apart, since few rows need theirs. */
export class Timetables {
  readonly running = new RunningTimes();
  private readonly rows = new Lists();
  private readonly ids = new Lists();

  count(routeNo: number): number {
    return this.rows.length(routeNo) / ROW;
  }

  prefetch(routeNos: number[]): void {
    this.rows.prefetch(routeNos);
  }

  /** Just past the route's last row. */
  end(routeNo: number): number {
    return this.rows.start(routeNo) + this.rows.length(routeNo);
  }

  /** The route's first row that departs at or after an instant, or its `end`. */
  firstFrom(routeNo: number, instant: number): number {
    const start = this.rows.start(routeNo);
    let low = 0;
    let high = this.rows.length(routeNo) >> 2;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.departAt(start + middle * ROW) < instant) low = middle + 1;
      else high = middle;
    }
    return start + low * ROW;
  }

  departAt(row: number): number {
    return this.rows.words[row + MINUTES]! * MINUTE + this.rows.words[row + MILLISECONDS]!;
  }

  driverNo(row: number): number {
    return this.rows.words[row + DRIVER]!;
  }

  priceCents(row: number): number {
    return this.rows.words[row + OFFER]! >> PRICE_SHIFT;
  }

  seatsFree(row: number): number {
    return (this.rows.words[row + OFFER]! >> SEATS_SHIFT) & 0b111;
  }

  goodPrice(row: number): boolean {
    return (this.rows.words[row + OFFER]! & 1) === 1;
  }

  id(routeNo: number, row: number): string {
    const at = 4 * (this.ids.start(routeNo) + row - this.rows.start(routeNo));
    const hex = this.ids.bytes.toString('hex', at, at + 16);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  add(routeNo: number, trip: ListedTrip): void {
    const offset = this.firstFrom(routeNo, trip.departAt) - this.rows.start(routeNo);
    const row = this.rows.open(routeNo, offset, ROW);
    const {words} = this.rows;
    words[row + MINUTES] = Math.trunc(trip.departAt / MINUTE);
    words[row + MILLISECONDS] = trip.departAt % MINUTE;
    words[row + DRIVER] = trip.driverNo;
    words[row + OFFER] =
      (trip.priceCents << PRICE_SHIFT) | (trip.seatsFree << SEATS_SHIFT) | Number(trip.goodPrice);
    const idAt = this.ids.open(routeNo, offset, ROW);
    this.ids.bytes.write(trip.id.replaceAll('-', ''), 4 * idAt, 'hex');
    this.running.set(routeNo, trip.departAt, true);
  }

  /** Gives the removed trip's driver, or undefined if it wasn't listed at that time. */
  remove(routeNo: number, id: string, departAt: number): number | undefined {
    const end = this.firstFrom(routeNo, departAt + 1);
    for (let row = this.firstFrom(routeNo, departAt); row < end; row += ROW) {
      if (this.id(routeNo, row) !== id) continue;
      const [driverNo, offset] = [this.driverNo(row), row - this.rows.start(routeNo)];
      this.rows.remove(routeNo, offset, ROW);
      this.ids.remove(routeNo, offset, ROW);
      const {from, until} = slotAround(departAt);
      const othersRemain = this.firstFrom(routeNo, from) < this.firstFrom(routeNo, until);
      this.running.set(routeNo, departAt, othersRemain);
      return driverNo;
    }
    return undefined;
  }
}
