import {MINUTE, SECOND} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../services';

const MAX_SKEW = MINUTE;
const CHECK_INTERVAL = 10 * SECOND;

type Parts = Pick<Services, 'db' | 'clock'>;

/**
 * Reads the database's clock, and gives a function that says how far this process's is from it, if
 * too far. It counts on from the reading by the monotonic clock, so it sees a jump at once.
 */
export async function compareClocks({db, clock}: Parts): Promise<() => string | undefined> {
  const askedAt = performance.now();
  const {rows} = await sql<{now: Date}>`select clock_timestamp() as now`.execute(db);
  const origin = rows[0]!.now.getTime() - (askedAt + performance.now()) / 2;
  return () => {
    const skew = clock.now().getTime() - (origin + performance.now());
    if (Math.abs(skew) <= MAX_SKEW) return undefined;
    const seconds = Math.round(Math.abs(skew) / SECOND);
    return `This machine's clock is ${seconds} seconds ${skew > 0 ? 'ahead of' : 'behind'} the database's. Set both by NTP.`;
  };
}

/** Keeps comparing, since either clock can be set while a server runs. */
export async function watchClock(services: Parts & Pick<Services, 'log'>) {
  let findProblem = await compareClocks(services);
  async function check() {
    findProblem = await compareClocks(services);
    const problem = findProblem();
    if (problem) services.log.error(`${problem} Until then this server does no work.`);
  }
  // While the database is away the last reading stands, and requests report the outage.
  const timer = setInterval(() => check().catch(() => undefined), CHECK_INTERVAL).unref();
  return {isWrong: () => findProblem() !== undefined, stop: () => clearInterval(timer)};
}
