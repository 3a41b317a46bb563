import {DAY, HOUR} from '@carpool/core';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {bitOf, blockOf} from './route-numbers';
import {Timetables} from './timetables';

const START = Date.parse('2027-03-01T00:00:00Z');
const ROUTE_NOS = [0, 1, 2, 500];
const toLastPickup = routeNo => Math.min(10, 3 * routeNo) * HOUR;
const instants = fc.nat(40 * 24).map(hours => START + hours * HOUR);
const trips = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    routeNo: fc.constantFrom(...ROUTE_NOS),
    departAt: instants,
    isRemoved: fc.boolean(),
  }),
  {selector: ({id}) => id, maxLength: 120, size: 'max'},
);

it('keeps the routes that pick up in a period, and none that is over a day from it', () => {
  const offer = {priceCents: 2000, seatsFree: 1, luggage: null};
  fc.assert(
    fc.property(trips, instants, fc.integer({min: 1, max: 8}), (all, from, days) => {
      const timetables = new Timetables(toLastPickup);
      for (const trip of all) timetables.add(trip.routeNo, 0, {...trip, ...offer});
      for (const {routeNo, id, departAt, isRemoved} of all) {
        if (isRemoved) timetables.remove(routeNo, id, departAt);
      }
      const until = from + days * DAY;
      const runningWithin = slack =>
        all
          .filter(trip => !trip.isRemoved)
          .filter(
            ({routeNo, departAt}) =>
              departAt + toLastPickup(routeNo) >= from - slack && departAt < until + slack,
          )
          .map(({routeNo}) => routeNo);
      const choose = timetables.byTime.during({from, until});
      const kept = ROUTE_NOS.filter(no => choose(blockOf(no)) & bitOf(no));
      expect(kept).toEqual(expect.arrayContaining(runningWithin(0)));
      expect(runningWithin(DAY)).toEqual(expect.arrayContaining(kept));
    }),
    {seed: 7, numRuns: 300, unbiased: true},
  );
});
