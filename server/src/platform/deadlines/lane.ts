import {MINUTE, SECOND, shift} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../services';
import {claimNext, renewLease, type Claimed} from './lease';
import type {DeadlineHandler, DeadlineHandlers} from './runner';

/** Kinds of deadline that share workers. Work in one lane never waits for another lane. */
export interface LaneOptions {
  handlers: DeadlineHandlers;
  /** With one worker, the default, work is done in order. */
  concurrency?: number;
  /** Milliseconds after which another process takes over from one that died. */
  lease?: number;
}

const retryDelay = (failures: number) => Math.min(5 * SECOND * 2 ** failures, 10 * MINUTE);

export function createLane(services: Services, options: LaneOptions, mayRun: () => boolean) {
  const {db, clock, log} = services;
  const {concurrency = 1, lease = 30 * SECOND} = options;
  const handlers = options.handlers as Record<string, DeadlineHandler<string>>;
  const kinds = Object.keys(handlers);
  const workers = new Set<Promise<boolean>>();

  async function run({id, kind, subjectId, revision, failures}: Claimed) {
    // A changed revision means that it was scheduled again meanwhile, and that stands.
    const unchanged = sql<boolean>`id = ${id} and revision = ${revision}`;
    const renewals = setInterval(() => {
      renewLease(db, id, lease).catch(err => log.warn({err, kind}, 'Could not renew a lease'));
    }, lease / 3);
    try {
      await handlers[kind]?.(services, subjectId);
      const deleted = await db.deleteFrom('deadlines').where(unchanged).executeTakeFirst();
      if (deleted.numDeletedRows > 0n) return;
    } catch (err) {
      log.error({err, kind, subjectId}, 'Deadline failed and will be retried');
      const retry = {dueAt: shift(clock.now(), retryDelay(failures)), failures: failures + 1};
      await db.updateTable('deadlines').set(retry).where(unchanged).execute();
    } finally {
      clearInterval(renewals);
    }
    await db.updateTable('deadlines').set({leasedUntil: null}).where('id', '=', id).execute();
  }

  /** Leaves work added meanwhile to the next round, or urgent work would starve all that is dated. */
  async function runRound(): Promise<boolean> {
    let upToId: number | undefined;
    while (mayRun()) {
      const deadline = await claimNext(db, {kinds, now: clock.now(), upToId, lease});
      if (!deadline) break;
      upToId ??= deadline.newestId;
      wake();
      await run(deadline);
    }
    return upToId !== undefined;
  }

  async function drain() {
    let rounds = 0;
    while (await runRound()) rounds += 1;
    return rounds > 0;
  }

  function addWorker() {
    const worker: Promise<boolean> = drain().finally(() => workers.delete(worker));
    workers.add(worker);
    return worker;
  }

  function wake() {
    if (workers.size >= concurrency) return;
    addWorker().catch(err => log.error({err}, 'Could not run deadlines'));
  }

  return {
    kinds,
    /** Starts another worker, if the lane has room for one. */
    wake,
    /** Waits for the workers, then does all that is due. Tells whether there was any work. */
    async runDue(): Promise<boolean> {
      while (workers.size > 0) await Promise.allSettled(workers);
      return kinds.length > 0 && addWorker();
    },
  };
}
