import {startPostgres} from '../postgres';
import {readCounts} from '../read-counts';
import {createWorld} from '../world';
import {tryCursors} from './try-cursors';
import {tryRoutes} from './try-routes';
import {trySocket} from './try-socket';

const {seed, rounds, calls} = readCounts({seed: 1, rounds: 5, calls: 40});

const postgres = await startPostgres();
process.on('exit', postgres.remove).on('SIGINT', () => process.exit(130));
const databases = {PostgreSQL: await postgres.createDatabase(), PGlite: undefined};
const tally: Record<number, number> = {};
let faultCount = 0;

function report(label: string, faults: string[], statuses: number[]) {
  for (const status of statuses) tally[status] = (tally[status] ?? 0) + 1;
  faultCount += faults.length;
  console.log([`${label}: ${faults.length} faults`, ...faults].join('\n'));
}

for (const [name, databaseUrl] of Object.entries(databases)) {
  const world = await createWorld({databaseUrl});
  const url = await world.listen();
  const cursors = await tryCursors(world);
  report(`${name}, ${cursors.statuses.length} cursors`, cursors.faults, cursors.statuses);
  for (let round = 0; round < rounds; round++) {
    const options = {seed: seed + round, calls};
    const routes = await tryRoutes(world, options);
    const faults = [...routes.faults, ...(await trySocket(world, url, options)).faults];
    report(`${name}, seed ${options.seed}`, faults, Object.values(routes.statuses).flat());
  }
  await world.close();
}

console.table(tally);
const requests = Object.values(tally).reduce((sum, count) => sum + count, 0);
console.log(
  `${faultCount} faults in ${requests} requests, ${2 * rounds * calls} frames and as many handshakes.`,
);
process.exitCode = faultCount > 0 ? 1 : 0;
