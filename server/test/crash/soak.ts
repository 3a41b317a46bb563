import {setTimeout as sleep} from 'node:timers/promises';
import {checkMoney} from '../money-invariants';
import {createDice} from '../simulation/dice';
import type {Cluster} from './cluster';
import {createJournal} from './journal';
import {eventually, watchRecovery} from './recovery';
import type {ServerProcess} from './server-process';
import {startTraffic} from './traffic';

export interface SoakOptions {
  seed: number;
  kills: number;
  /** Of PostgreSQL: immediate and fast by turns. */
  restarts: number;
  students: number;
  /** Ends the 30-second leases of killed servers at the end, in place of waiting them out. */
  hurry?: boolean;
  onProgress?(news: string): void;
}

/** Kills servers and restarts PostgreSQL under load, and throws if anything was lost or went wrong. */
export async function soak(cluster: Cluster, options: SoakOptions) {
  const {kills, restarts, onProgress} = options;
  const {servers, postgres, world} = cluster;
  const {db} = world.services;
  const dice = createDice(-options.seed);
  const journal = createJournal();
  let requestsCut = 0;

  async function killOne(server: ServerProcess) {
    await sleep(dice.between(300, 1500));
    await eventually('a request was in flight', () => server.inFlight > 0);
    requestsCut += server.inFlight;
    await server.kill();
    await Promise.all([checkMoney(db), server.start()]);
  }

  async function restartPostgres(halt: () => void) {
    const checkRecovery = await watchRecovery(cluster);
    halt();
    try {
      for (const server of servers) {
        const {status} = await server.call('GET /health');
        if (status !== 503) journal.faults.push(`Health was ${status} with the database down`);
      }
      await sleep(dice.between(500, 2000));
    } finally {
      postgres.start();
    }
    await checkRecovery();
    await checkMoney(db);
  }

  const traffic = await startTraffic(cluster, journal, options);
  try {
    for (let [killed, restarted] = [0, 0]; killed < kills || restarted < restarts;) {
      if (restarted * kills < killed * restarts || killed === kills) {
        await restartPostgres(restarted++ % 2 === 0 ? postgres.crash : postgres.stop);
      } else await killOne(servers[killed++ % 2]!);
      if (servers.some(({died}) => died)) throw new Error('A server ended by itself');
      onProgress?.(`${killed} kills, ${restarted} restarts, ${journal.told.size} bookings`);
    }
  } finally {
    await traffic.stop();
  }

  const stoppedAt = performance.now();
  if (options.hurry) await db.updateTable('deadlines').set({leasedUntil: null}).execute();
  await eventually('all work settled', () => checkMoney(db, {settled: true}).then(() => true));
  const settledInSeconds = Math.round((performance.now() - stoppedAt) / 1000);
  await journal.check(db);
  return {tally: journal.tally, requestsCut, settledInSeconds};
}
