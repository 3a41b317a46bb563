import {HOUR} from '@carpool/core';
import {withRoom} from './lists';

export interface Period {
  from: number;
  until: number;
}

const SLOT = 12 * HOUR;
const SLOTS_PER_PAGE = 32;
const slotOf = (instant: number) => Math.floor(instant / SLOT);
const pageOf = (slot: number) => Math.floor(slot / SLOTS_PER_PAGE);
const bitOf = (slot: number) => 1 << (slot & (SLOTS_PER_PAGE - 1));

/** The half day that an instant lies in. */
export const slotAround = (instant: number): Period => ({
  from: slotOf(instant) * SLOT,
  until: (slotOf(instant) + 1) * SLOT,
});

/** In which half days each route has a departure, so that a search need not read the idle ones. */
export class RunningTimes {
  /** A page holds a word for each route, with a bit for each half day. */
  private readonly pages = new Map<number, {words: Int32Array; bitsSet: number}>();

  set(routeNo: number, instant: number, isRunning: boolean): void {
    const slot = slotOf(instant);
    const page = this.pages.get(pageOf(slot)) ?? {words: new Int32Array(0), bitsSet: 0};
    page.words = withRoom(page.words, routeNo);
    if (((page.words[routeNo]! & bitOf(slot)) !== 0) === isRunning) return;
    page.words[routeNo]! ^= bitOf(slot);
    page.bitsSet += isRunning ? 1 : -1;
    if (page.bitsSet > 0) this.pages.set(pageOf(slot), page);
    else this.pages.delete(pageOf(slot));
  }

  /** Keeps every route that has a departure in the period, and few others. */
  keepRunning(routeNos: number[], {from, until}: Period): number[] {
    const found = routeNos.map(() => 0);
    for (let slot = slotOf(from); slot <= slotOf(until - 1);) {
      const page = pageOf(slot);
      let bits = 0;
      for (; pageOf(slot) === page && slot <= slotOf(until - 1); slot++) bits |= bitOf(slot);
      const words = this.pages.get(page)?.words;
      if (!words) continue;
      // With no branch on a word, the processor fetches many from memory at once.
      for (let at = 0; at < routeNos.length; at++) {
        if (routeNos[at]! < words.length) found[at]! |= words[routeNos[at]!]! & bits;
      }
    }
    return routeNos.filter((_, at) => found[at] !== 0);
  }
}
