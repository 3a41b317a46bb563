import {
  DAY,
  FARE_HISTORY_DAYS,
  MAX_FARES_FOR_MEDIAN,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
} from '@carpool/core';
import fc from 'fast-check';
import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {medianRecentFare} from './recent-fares';

const world = useWorld();

const JOURNEYS = [
  {from: 'Austin, TX', to: 'Dallas', counts: true},
  {from: 'Dallas', to: 'Austin, TX', counts: true},
  {from: 'Irving, TX', to: 'University of Texas at Austin', counts: true},
  {from: 'Austin, TX', to: 'Waco', counts: false},
];

const anyFare = fc.record({
  journey: fc.constantFrom(...JOURNEYS),
  driver: fc.nat(6),
  cents: fc.constantFrom(1500, 2025, 2050, 4000, 6000),
  daysAgo: fc.constantFrom(0, 30, 179, 181),
  isRefunded: fc.constantFrom(false, false, false, true),
});
type Fare = typeof anyFare extends fc.Arbitrary<infer Value> ? Value : never;

const run = (query: ReturnType<typeof sql>) => query.execute(world.services.db);

// Fares alone are far quicker to store than the rides behind them.
beforeAll(() => run(sql`alter table carried_fares drop constraint carried_fares_booking_id_fkey`));

async function store({journey, driver, cents, daysAgo, isRefunded}: Fare) {
  const [id, from, to] = [crypto.randomUUID(), world.place(journey.from), world.place(journey.to)];
  await run(sql`
    insert into carried_fares values (${id},
      corridor_of(map_cell(${from.lat}, ${from.lng}), map_cell(${to.lat}, ${to.lng})),
      ${shift(world.clock.now(), -daysAgo * DAY)}, ${from.id}, ${to.id}, ${`driver ${driver}`}, ${cents})`);
  if (isRefunded) await run(sql`delete from carried_fares where booking_id = ${id}`);
}

function plainMedian(fares: Fare[]) {
  const counted = fares.filter(
    ({journey, daysAgo, isRefunded}) =>
      journey.counts && daysAgo <= FARE_HISTORY_DAYS && !isRefunded,
  );
  if (new Set(counted.map(({driver}) => driver)).size < MIN_DRIVERS_FOR_MEDIAN) return undefined;
  const cents = counted.map(fare => fare.cents).sort((a, b) => a - b);
  return Math.round((cents[(cents.length - 1) >> 1]! + cents[cents.length >> 1]!) / 2);
}

const median = () =>
  medianRecentFare(world.services, world.place('Austin, TX'), world.place('Dallas'));

test('the median is that of the recent fares on the route, as fares come, go and age', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyFare, {minLength: 8, maxLength: 30, size: 'max'}), async fares => {
      for (const fare of fares) await store(fare);
      expect(await median()).toBe(plainMedian(fares));
      await run(sql`delete from carried_fares`);
    }),
    {seed: 18, numRuns: 25},
  );
});

test('a busy route goes by its latest fares', async () => {
  for (let at = 0; at < 2.5 * MAX_FARES_FOR_MEDIAN; at++) {
    const age = at < MAX_FARES_FOR_MEDIAN ? {daysAgo: 1, cents: 3000} : {daysAgo: 90, cents: 2000};
    await store({journey: JOURNEYS[at % 3], driver: at % 7, isRefunded: false, ...age});
  }
  expect(await median()).toBe(3000);
});
