import {startPostgres} from '../postgres';
import {readCounts} from '../read-counts';
import {createWorld} from '../world';
import {simulate} from './simulate';

const {steps, seed} = readCounts({steps: 10_000, seed: 1});

const postgres = await startPostgres({fsync: 'off', jit: 'off'});
const world = await createWorld({databaseUrl: await postgres.createDatabase()});
try {
  const started = Date.now();
  const onProgress = (step: number) =>
    console.log(`${step} steps in ${Math.round((Date.now() - started) / 1000)} s`);
  const tally = await simulate(world, {steps, seed, onProgress});
  console.table(Object.fromEntries(Object.entries(tally).sort()));
  console.log(`Every money rule held through ${steps} steps of seed ${seed}.`);
} finally {
  await world.close();
  postgres.remove();
}
