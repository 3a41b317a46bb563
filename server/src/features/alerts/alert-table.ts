import type {Place} from '@carpool/core';
import {LRUCache} from 'lru-cache';
import {hash} from 'node:crypto';
import type {Geography} from '../../geo/geography';
import {cached} from '../../geo/loading/cache';
import {isInside, type Box} from '../../geo/roads/distance';
import type {Journey} from '../search';
import type {AlertRow} from './alert-changes';

type Needs = Pick<AlertRow, 'seats' | 'filters' | 'onlySchoolId'>;

export interface OpenAlert extends Journey, Pick<AlertRow, 'firstDay' | 'lastDay' | 'endsAt'> {
  /** See `studentNumber`. */
  student: number;
  needs: Needs;
}

/** 52 bits of a hash of her id: enough to tell apart all the students of any one count. */
export const studentNumber = (id: string) => parseInt(hash('sha256', id).slice(0, 13), 16);

const hexOf = (uuid: string) => uuid.replaceAll('-', '');

/** Where each field starts in a row's bytes. */
const [ID, STUDENT, ENDS_AT, LAT, LNG, FIRST_DAY, LAST_DAY, ROW] = [0, 16, 24, 32, 40, 48, 52, 56];

/** Alerts as packed rows in no order. As objects they would take five times the memory. */
export class AlertTable {
  private bytes = Buffer.alloc(0);
  private view = new DataView(this.bytes.buffer);
  private readonly origins: Place[] = [];
  private readonly dests: Place[] = [];
  private readonly needs: Needs[] = [];
  // Most alerts name the same places and needs, and then share one object for each.
  private readonly sharedPlaces = new LRUCache<string, Place>({max: 20_000});
  private readonly sharedNeeds = new LRUCache<string, Needs>({max: 1000});

  constructor(private readonly geography: Geography) {}

  /** Leaves out those whose place is no longer listed. */
  add(rows: AlertRow[]): void {
    this.makeRoom(this.needs.length + rows.length);
    for (const {originId, destId, seats, filters, onlySchoolId, ...alert} of rows) {
      const [origin, dest] = [this.place(originId), this.place(destId)];
      if (!origin || !dest) continue;
      const needs = {seats, filters, onlySchoolId};
      const at = this.needs.length * ROW;
      this.bytes.write(hexOf(alert.id), at + ID, 'hex');
      this.view.setFloat64(at + STUDENT, studentNumber(alert.userId));
      this.view.setFloat64(at + LAT, origin.lat);
      this.view.setFloat64(at + LNG, origin.lng);
      this.view.setFloat64(at + ENDS_AT, alert.endsAt);
      this.view.setInt32(at + FIRST_DAY, alert.firstDay);
      this.view.setInt32(at + LAST_DAY, alert.lastDay);
      this.origins.push(origin);
      this.dests.push(dest);
      this.needs.push(cached(this.sharedNeeds, JSON.stringify(needs), () => needs));
    }
  }

  /** The last row fills each gap. */
  remove(ids: string[]): void {
    const gone = new Set(ids.map(hexOf));
    // An id's first two bytes rule most rows out.
    const starts = new Set(ids.map(id => parseInt(id.slice(0, 4), 16)));
    for (let row = this.needs.length - 1; row >= 0 && gone.size > 0; row--) {
      const at = row * ROW;
      if (!starts.has(this.view.getUint16(at + ID))) continue;
      if (!gone.delete(this.bytes.toString('hex', at + ID, at + STUDENT))) continue;
      const last = this.needs.length - 1;
      this.bytes.copyWithin(at, last * ROW, (last + 1) * ROW);
      for (const column of [this.origins, this.dests, this.needs]) {
        column[row] = column[last]!;
        column.pop();
      }
    }
  }

  /** Those that cover one of these days and start in a box, between places that pass the test. */
  find(
    first: number,
    last: number,
    box: Box,
    passes: (origin: Place, dest: Place) => boolean,
  ): OpenAlert[] {
    const {view, origins, dests, needs} = this;
    const found = [];
    for (let row = 0, at = 0; row < needs.length; row++, at += ROW) {
      const firstDay = view.getInt32(at + FIRST_DAY);
      const lastDay = view.getInt32(at + LAST_DAY);
      if (firstDay > last || lastDay < first) continue;
      if (!isInside(box, view.getFloat64(at + LAT), view.getFloat64(at + LNG))) continue;
      if (!passes(origins[row]!, dests[row]!)) continue;
      found.push({
        student: view.getFloat64(at + STUDENT),
        origin: origins[row]!,
        dest: dests[row]!,
        firstDay,
        lastDay,
        endsAt: view.getFloat64(at + ENDS_AT),
        needs: needs[row]!,
      });
    }
    return found;
  }

  private place(id: string): Place | undefined {
    return cached(this.sharedPlaces, id, () => this.geography.place(id));
  }

  private makeRoom(rows: number): void {
    if (rows * ROW <= this.bytes.length) return;
    const larger = Buffer.alloc(Math.ceil(1.25 * rows) * ROW);
    this.bytes.copy(larger);
    this.bytes = larger;
    this.view = new DataView(larger.buffer);
  }
}
