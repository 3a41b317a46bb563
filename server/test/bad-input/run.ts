import {startPostgres} from '../postgres';
import {readCounts} from '../read-counts';
import {createWorld} from '../world';
import {tryRoutes} from './try-routes';
import {trySocket} from './try-socket';

const {seed, rounds, calls} = readCounts({seed: 1, rounds: 5, calls: 40});

const postgres = await startPostgres();
process.on('exit', postgres.remove).on('SIGINT', () => process.exit(130));
const databases = {PostgreSQL: await postgres.createDatabase(), PGlite: undefined};
const tally: Record<number, number> = {};
let faultCount = 0;

for (const [name, databaseUrl] of Object.entries(databases)) {
  const world = await createWorld({databaseUrl});
  const url = await world.listen();
  for (let round = 0; round < rounds; round++) {
    const options = {seed: seed + round, calls};
    const routes = await tryRoutes(world, options);
    const faults = [...routes.faults, ...(await trySocket(world, url, options)).faults];
    for (const status of Object.values(routes.statuses).flat()) {
      tally[status] = (tally[status] ?? 0) + 1;
    }
    faultCount += faults.length;
    console.log([`${name}, seed ${options.seed}: ${faults.length} faults`, ...faults].join('\n'));
  }
  await world.close();
}

console.table(tally);
const requests = Object.values(tally).reduce((sum, count) => sum + count, 0);
console.log(
  `${faultCount} faults in ${requests} requests, ${2 * rounds * calls} frames and as many handshakes.`,
);
process.exitCode = faultCount > 0 ? 1 : 0;
