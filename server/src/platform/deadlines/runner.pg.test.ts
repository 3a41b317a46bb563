import {HOUR, MINUTE, shift} from '@carpool/core';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, test, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {createDeadlineRunner} from './runner';
import {AT_ONCE, schedule} from './schedule';

const world = useWorld({postgres: true});
const quietServices = () => ({
  ...world.services,
  log: world.services.log.child({}, {level: 'silent'}),
});
const runnerOf = (handlers, options = {}) =>
  createDeadlineRunner(quietServices(), [{handlers, ...options}]);

test('competing runners do each deadline once, and only when it is due', async () => {
  const done = [];
  const handlers = {count: async (_services, id) => void done.push(id)};
  const runners = [1, 2, 3].map(() => runnerOf(handlers));
  const runAll = () => Promise.all(runners.map(runner => runner.runDue()));
  const ids = Array.from({length: 100}, (_, index) => String(index));
  for (const id of ids)
    await schedule(world.services.db, 'count', id, shift(world.clock.now(), HOUR));

  await runAll();
  expect(done).toEqual([]);
  await world.advance(HOUR);
  await runAll();
  expect(done.toSorted()).toEqual(ids.toSorted());
});

test('a failed deadline is tried again later', async () => {
  let tries = 0;
  const runner = runnerOf({
    async flaky() {
      if (++tries === 1) throw new Error('Not this time');
    },
  });
  await schedule(world.services.db, 'flaky', 'x', AT_ONCE);
  await runner.runDue();
  expect(tries).toBe(1);
  await world.advance(MINUTE);
  await runner.runDue();
  await runner.runDue();
  expect(tries).toBe(2);
});

test('a deadline that schedules itself again is kept', async () => {
  let runs = 0;
  const runner = runnerOf({
    async hourly({db, clock}, id) {
      runs += 1;
      await schedule(db, 'hourly', id, shift(clock.now(), HOUR));
    },
  });
  await schedule(world.services.db, 'hourly', 'x', AT_ONCE);
  await runner.runDue();
  await world.advance(HOUR);
  await runner.runDue();
  expect(runs).toBe(2);
});

test('a steady stream of urgent work does not keep dated work waiting', async () => {
  const done = [];
  const runner = runnerOf({
    dated: async () => void done.push('dated'),
    async urgent({db}, id) {
      done.push('urgent');
      if (Number(id) < 20) await schedule(db, 'urgent', String(Number(id) + 1), AT_ONCE);
    },
  });
  await schedule(world.services.db, 'dated', 'x', world.clock.now());
  await schedule(world.services.db, 'urgent', '1', AT_ONCE);
  await runner.runDue();
  expect(done.slice(0, 3)).toEqual(['urgent', 'dated', 'urgent']);
  expect(done).toHaveLength(21);
});

test('work that outlasts its lease is not taken over', async () => {
  let runs = 0;
  const slow = () => {
    runs += 1;
    return sleep(2500);
  };
  const [first, second] = [1, 2].map(() => runnerOf({slow}, {lease: 1800}));
  await schedule(world.services.db, 'slow', 'x', AT_ONCE);
  second.start();
  await first.runDue();
  await second.stop();
  expect(runs).toBe(1);
});

test('a lane that is stuck holds up no other, and fills only its own workers', async () => {
  const stuck = [];
  const urgent = vi.fn(async () => undefined);
  const runner = createDeadlineRunner(world.services, [
    {handlers: {stuck: () => new Promise(resolve => stuck.push(resolve))}, concurrency: 2},
    {handlers: {urgent}},
  ]);
  for (const id of 'abc') await schedule(world.services.db, 'stuck', id, AT_ONCE);
  runner.start();
  await vi.waitFor(() => expect(stuck).toHaveLength(2), 20_000);
  await schedule(world.services.db, 'urgent', 'x', AT_ONCE);
  await vi.waitFor(() => expect(urgent).toHaveBeenCalled(), 20_000);
  expect(stuck).toHaveLength(2);
  const stopping = runner.stop();
  for (const release of stuck) release();
  await stopping;
});

test('idle lanes share one poll', async () => {
  const queries = vi.spyOn(world.services.db.getExecutor(), 'executeQuery');
  onTestFinished(() => queries.mockRestore());
  const runner = createDeadlineRunner(world.services, [
    {handlers: {first: vi.fn()}, concurrency: 5},
    {handlers: {second: vi.fn()}},
  ]);
  runner.start();
  await runner.stop();
  expect(queries).toHaveBeenCalledOnce();
});
