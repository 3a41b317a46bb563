// Runs every suite that this machine can, and says which it can't. With `--no-skip`, that is a failure.
import {createRequire} from 'node:module';
import {NODE_FLAGS} from './node-flags.mjs';
import {chromiumPath, pgbouncerPath, postgresPrograms} from './programs.mjs';
import {runLabelled} from './run.mjs';

const skipped = [
  !postgresPrograms && 'the PostgreSQL tests: initdb, pg_ctl and postgres were not found',
  !pgbouncerPath && 'the PgBouncer tests: pgbouncer was not found',
  !chromiumPath && 'the browser tests: Chromium was not found (set CHROMIUM_PATH to name it)',
].filter(Boolean);

if (skipped.length > 0 && process.argv.includes('--no-skip')) {
  for (const reason of skipped) console.error(`Can't run ${reason}`);
  process.exit(1);
}

const excluded = [!postgresPrograms && '*.pg.test.ts', !pgbouncerPath && 'pgbouncer.pg.test.ts']
  .filter(Boolean)
  .map(files => ` --exclude "**/${files}"`);

// Jest's and Playwright's workers take Node's flags from the process that starts them.
const node = program =>
  `node ${NODE_FLAGS.join(' ')} "${createRequire(import.meta.url).resolve(program)}"`;
const jest = `cd app && ${node('jest/bin/jest')}`;

// Two lanes run side by side, so that no core idles while a suite starts, waits or ends. The unit
// tests have one worker, since with a cold cache each would compile the same files.
const lanes = [
  {
    'rules and server': `vitest run${excluded.join('')}`,
    ...(chromiumPath && {browser: `${node('@playwright/test/cli')} test`}),
  },
  {
    'app unit': `${jest} --runInBand`,
    phone: `${jest} --config=jest.phone.config.js --maxWorkers=75%`,
  },
];

const results = [];
await Promise.all(
  lanes.map(async suites => {
    for (const [name, commandLine] of Object.entries(suites)) {
      const start = Date.now();
      const ok = await runLabelled(name, commandLine);
      results.push({name, ok, seconds: Math.round((Date.now() - start) / 1000)});
    }
  }),
);

console.log();
for (const {name, ok, seconds} of results)
  console.log(`${ok ? 'Passed' : 'FAILED'}: ${name} tests (${seconds} s)`);
for (const reason of skipped) console.log(`SKIPPED ${reason}`);
const failures = results.filter(({ok}) => !ok).length;
console.log(
  `Suites: ${results.length - failures} passed, ${failures} failed, ${skipped.length} skipped`,
);
process.exit(failures > 0 ? 1 : 0);
