import {parseArgs} from 'node:util';
import * as z from 'zod';
import {startPostgres} from '../postgres';
import {createWorld} from '../world';
import {simulate} from './simulate';

const {values} = parseArgs({
  options: {steps: {type: 'string', default: '10000'}, seed: {type: 'string', default: '1'}},
});
const count = z.coerce.number().int().nonnegative();
const {steps, seed} = z.object({steps: count, seed: count}).parse(values);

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
