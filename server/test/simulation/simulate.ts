import {DAY, shift, tripWindows} from '@carpool/core';
import {sql} from 'kysely';
import {createDeadlineRunner} from '../../src/platform/deadlines/runner';
import {features} from '../../src/entry/features';
import {ApiError} from '../../src/platform/http/errors';
import {postTrip} from '../../src/features/rides/trips/post-trip';
import {checkMoney, checkMoneyOf} from '../money-invariants';
import type {World} from '../world';
import {ACTIONS, someJump, someLead, somePrice, type Ride} from './actions';
import {createDice} from './dice';
import {Crash, dyingServices, unreliableGateway} from './mishaps';

const PEOPLE = 10;
const RIDES_AT_ONCE = 5;
const TIDY_EVERY = 500;

interface Options {
  steps: number;
  seed: number;
  onProgress?(step: number): void;
}

/**
 * Plays random posts, bookings, cancellations, codes, clock jumps, crashes and gateway faults,
 * checks what each step touched, and ends by checking everything. Gives a count of outcomes.
 */
export async function simulate(world: World, {steps, seed, onProgress}: Options) {
  const {db, clock} = world.services;
  const dice = createDice(seed);
  const served = new Set<string>();
  const gateway = unreliableGateway(world.services.gateway, dice, served);
  const services = {...world.services, gateway};
  const tally: Record<string, number> = {};
  const people = [];
  for (let count = 0; count < PEOPLE; count++) people.push(await world.driver());
  let rides: Ride[] = [];

  // The runner would log a handler's error and retry it. Here it ends the run.
  const failures: unknown[] = [];
  const handlers = features.flatMap(({deadlines, bulkDeadlines}) =>
    Object.entries({...deadlines, ...bulkDeadlines}),
  );
  const runner = createDeadlineRunner(services, [
    {
      handlers: Object.fromEntries(
        handlers.map(([kind, handle]) => [
          kind,
          (_: unknown, id: never) => handle(services, id).catch(error => void failures.push(error)),
        ]),
      ),
    },
  ]);

  async function jump(milliseconds: number, runDeadlines = true) {
    world.clock.set(shift(clock.now(), milliseconds));
    if (runDeadlines) await runner.runDue();
    if (failures.length > 0) throw failures[0];
  }

  async function post({id: driverId, carId}: {id: string; carId: string}) {
    const body = world.tripBody(carId, {
      to: 'Scranton, PA',
      partWayFares: dice.chance(0.6),
      hoursAhead: someLead(dice),
      priceCents: somePrice(dice),
      blockedSeats: dice.chance(0.3) ? [dice.between(2, 5)] : [],
    });
    const {id, stops} = await postTrip(services, driverId, body);
    rides.push({
      id,
      driverId,
      stopIds: stops.map(({place}) => place.id),
      departAt: new Date(body.departAt),
      bookings: [],
    });
  }

  function chooseStep(person: {id: string; carId: string}): [string, Ride[], () => unknown] {
    if (rides.length < RIDES_AT_ONCE) return ['post', [], () => post(person)];
    if (dice.chance(0.14)) return ['jump', rides, () => jump(someJump(dice), dice.chance(0.85))];
    const boarding = rides.filter(({departAt}) => clock.now() >= tripWindows(departAt).codeOpensAt);
    const ride = dice.pick(boarding.length > 0 && dice.chance(0.5) ? boarding : rides);
    const [name, act] = dice.pick(
      Object.entries(ACTIONS).flatMap(([each, [before, after, action]]) =>
        Array.from(
          {length: boarding.includes(ride) ? after : before},
          () => [each, action] as const,
        ),
      ),
    );
    const mortal = dice.chance(0.1) ? dyingServices(services, dice.between(1, 8)) : services;
    const touched = name === 'withdraw' ? rides : [ride];
    return [name, touched, () => act({services: mortal, dice, ride, personId: person.id})];
  }

  for (let step = 1; step <= steps; step++) {
    const [name, touched, act] = chooseStep(dice.pick(people));
    try {
      const outcome = `${name}: ${await outcomeOf(act)}`;
      tally[outcome] = (tally[outcome] ?? 0) + 1;
      await checkMoneyOf(
        db,
        touched.map(({id}) => id),
        [...served],
      );
    } catch (cause) {
      throw new Error(`Step ${step} (${name}) of seed ${seed} failed`, {cause});
    }
    served.clear();
    rides = rides.filter(({departAt}) => clock.now() < shift(departAt, 0.6 * DAY));
    if (step % TIDY_EVERY === 0) {
      await tidy(world, step);
      onProgress?.(step);
    }
  }

  for (let day = 0; day < 40; day++) await jump(DAY);
  await checkMoney(db, {settled: true});
  return tally;
}

async function outcomeOf(act: () => unknown): Promise<string> {
  try {
    await act();
    return 'done';
  } catch (error) {
    if (error instanceof Crash) return 'crashed';
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}

/** Drops unsent mail and keeps the planner informed, so that steps don't slow as history grows. */
async function tidy({services: {db}}: World, step: number) {
  await db.deleteFrom('deadlines').where('kind', 'like', 'send%mail').execute();
  await db.deleteFrom('outbox').execute();
  await sql`vacuum deadlines, outbox`.execute(db);
  if (Number.isInteger(Math.log2(step / TIDY_EVERY))) await sql`analyze`.execute(db);
}
