export interface ListedTrip {
  id: string;
  /** Milliseconds since 1970. */
  departAt: number;
  driverNo: number;
  priceCents: number;
  seatsFree: number;
  goodPrice: boolean;
}

// Where each field lies in a row.
const [DEPART_AT, DRIVER, PRICE, SEATS, GOOD_PRICE, ID, ROW_BYTES] = [0, 8, 12, 14, 15, 16, 32];
const GROWTH = 1.25;

/** One route's open trips in order of departure, packed at 32 bytes each outside the JS heap. */
export class Timetable {
  length = 0;
  private rows = new DataView(new ArrayBuffer(ROW_BYTES));

  departAt(row: number): number {
    return this.rows.getFloat64(row * ROW_BYTES + DEPART_AT, true);
  }

  driverNo(row: number): number {
    return this.rows.getInt32(row * ROW_BYTES + DRIVER, true);
  }

  priceCents(row: number): number {
    return this.rows.getUint16(row * ROW_BYTES + PRICE, true);
  }

  seatsFree(row: number): number {
    return this.rows.getUint8(row * ROW_BYTES + SEATS);
  }

  goodPrice(row: number): boolean {
    return this.rows.getUint8(row * ROW_BYTES + GOOD_PRICE) === 1;
  }

  id(row: number): string {
    const hex = this.bytes().toString('hex', row * ROW_BYTES + ID, (row + 1) * ROW_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  /** The first row that departs at or after an instant, or `length`. */
  firstFrom(instant: number): number {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.departAt(middle) < instant) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  add(trip: ListedTrip): void {
    if (this.length * ROW_BYTES === this.rows.byteLength) {
      const larger = new ArrayBuffer(Math.ceil(this.length * GROWTH) * ROW_BYTES);
      this.bytes().copy(new Uint8Array(larger));
      this.rows = new DataView(larger);
    }
    const start = this.firstFrom(trip.departAt) * ROW_BYTES;
    const bytes = this.bytes().copyWithin(start + ROW_BYTES, start, this.length++ * ROW_BYTES);
    bytes.writeDoubleLE(trip.departAt, start + DEPART_AT);
    bytes.writeInt32LE(trip.driverNo, start + DRIVER);
    bytes.writeUint16LE(trip.priceCents, start + PRICE);
    bytes.writeUint8(trip.seatsFree, start + SEATS);
    bytes.writeUint8(Number(trip.goodPrice), start + GOOD_PRICE);
    bytes.write(trip.id.replaceAll('-', ''), start + ID, 'hex');
  }

  /** Gives the removed trip's driver, or undefined if it wasn't listed at that time. */
  remove(id: string, departAt: number): number | undefined {
    let row = this.firstFrom(departAt);
    for (; row < this.length && this.departAt(row) === departAt; row++) {
      if (this.id(row) !== id) continue;
      const driverNo = this.driverNo(row);
      this.bytes().copyWithin(row * ROW_BYTES, (row + 1) * ROW_BYTES, this.length-- * ROW_BYTES);
      return driverNo;
    }
    return undefined;
  }

  private bytes(): Buffer {
    return Buffer.from(this.rows.buffer);
  }
}
