import {MINUTE, SECOND, shift} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../services';
import type {DeadlineKind, DeadlinePayloads} from './kinds';

/**
 * Handlers run outside any transaction, possibly late and, after a crash, again: each reads the
 * present state before it acts. One that throws is retried with backoff.
 */
export type DeadlineHandlers = {[Kind in DeadlineKind]?: Handler<DeadlinePayloads[Kind]>};
type Handler<Payload> = (services: Services, payload: Payload) => Promise<void>;

export interface DeadlineRunner {
  /** Resolves once nothing that this process could claim is due. */
  runDue(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

const POLL_INTERVAL = SECOND / 2;
const retryDelay = (failures: number) => Math.min(5 * SECOND * 2 ** failures, 10 * MINUTE);

export function createDeadlineRunner(
  services: Services,
  handlers: DeadlineHandlers,
): DeadlineRunner {
  const {db, clock, log} = services;
  const kinds = Object.keys(handlers);
  let latestRun = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  // A lease, on the database's own clock, lets another process take over from one that died.
  const claimNext = (upToId = Number.MAX_SAFE_INTEGER) =>
    db
      .updateTable('deadlines')
      .set({leasedUntil: sql`now() + interval '30 seconds'`})
      .where('id', '=', next =>
        next
          .selectFrom('deadlines')
          .select('id')
          .where('dueAt', '<=', clock.now())
          .where('id', '<=', upToId)
          .where('kind', '=', sql<string>`any(${kinds})`)
          .where(sql<boolean>`(leased_until is null or leased_until < now())`)
          .orderBy('dueAt')
          .orderBy('id')
          .limit(1)
          .forUpdate()
          .skipLocked(),
      )
      .returningAll()
      .returning(sql<number>`(select max(id) from deadlines)`.as('newestId'))
      .executeTakeFirst();

  /** Leaves work added meanwhile to the next round, or urgent work would starve all that is dated. */
  async function runRound(): Promise<boolean> {
    let upToId: number | undefined;
    while (!stopped) {
      const deadline = await claimNext(upToId);
      if (!deadline) break;
      upToId ??= deadline.newestId;
      const {id, kind, subjectId, revision, failures} = deadline;
      // A changed revision means that it was scheduled again meanwhile, and that stands.
      const unchanged = sql<boolean>`id = ${id} and revision = ${revision}`;
      try {
        await (handlers[kind as DeadlineKind] as Handler<string>)(services, subjectId);
        const deleted = await db.deleteFrom('deadlines').where(unchanged).executeTakeFirst();
        if (deleted.numDeletedRows > 0n) continue;
      } catch (err) {
        log.error({err, kind, subjectId}, 'Deadline failed and will be retried');
        const dueAt = shift(clock.now(), retryDelay(failures));
        await db
          .updateTable('deadlines')
          .set({dueAt, failures: failures + 1})
          .where(unchanged)
          .execute();
      }
      await db.updateTable('deadlines').set({leasedUntil: null}).where('id', '=', id).execute();
    }
    return upToId !== undefined;
  }

  async function drain() {
    for (let foundWork = true; foundWork;) foundWork = await runRound();
  }

  const runDue = () => (latestRun = latestRun.then(drain, drain));

  async function poll() {
    await runDue().catch(err => log.error({err}, 'Could not read deadlines'));
    if (!stopped) timer = setTimeout(poll, POLL_INTERVAL);
  }

  return {
    runDue,
    start: () => void poll(),
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await Promise.allSettled([latestRun]);
    },
  };
}
