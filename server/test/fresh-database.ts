import {PGlite} from '@electric-sql/pglite';
import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {columnParsers, type Database} from '../src/platform/db/database';
import {databaseOn} from '../src/platform/db/embedded';
import {migrate} from '../src/platform/db/migrate';
import {migrations} from '../src/platform/db/migrations';
import {rememberRows} from './remember-rows';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const FOLDER = here('../../node_modules/.cache/test-database');

/** Each of these makes a copy smaller, and so quicker to start. */
const SLIMMING = [
  'update pg_database set datistemplate = false',
  'drop database template0',
  'drop database template1',
  "alter system set shared_buffers = '16MB'",
  // Its timer would keep the process alive.
  'alter system set log_startup_progress_interval = 0',
  'checkpoint',
];

async function saveTemplate(file: string) {
  const pglite = await PGlite.create({initDbStartParams: ['--wal-segsize=1']});
  await migrate(databaseOn(pglite));
  for (const statement of SLIMMING) await pglite.exec(statement);
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  // Other test processes may be reading or saving the same template.
  const draft = `${file}.${randomUUID()}`;
  await mkdir(FOLDER, {recursive: true});
  await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
  await rename(draft, file);
}

async function startFromTemplate() {
  const pinnedVersions = await readFile(here('../../package.json'));
  const recipe = JSON.stringify([migrations, SLIMMING]);
  const file = `${FOLDER}/${createHash('sha1').update(pinnedVersions).update(recipe).digest('hex')}.tar`;
  if (!existsSync(file)) await saveTemplate(file);
  const loadDataDir = new Blob([await readFile(file)]);
  const pglite = await PGlite.create({loadDataDir, parsers: columnParsers});
  return {pglite, restore: await rememberRows(pglite)};
}

const idle: Awaited<ReturnType<typeof startFromTemplate>>[] = [];

/**
 * A private, migrated, in-memory database. Starting PGlite takes longer than most tests, so a closed
 * one is emptied and used again, unless its schema has changed or it has grown large.
 */
export async function openFreshDatabase(): Promise<Database> {
  const instance = idle.pop() ?? (await startFromTemplate());
  let isOpen = true;
  // Work that outlives its test must not reach the next one's rows.
  function pglite() {
    if (!isOpen) throw new Error('The database is closed');
    return instance.pglite;
  }
  return databaseOn({
    query: (...args) => pglite().query(...args),
    exec: (...args) => pglite().exec(...args),
    listen: (...args) => pglite().listen(...args),
    async close() {
      const used = pglite();
      isOpen = false;
      if (await instance.restore()) idle.push(instance);
      else await used.close();
    },
  });
}

/** Without this, their timers keep the process alive for up to ten seconds. */
export const closeIdleDatabases = () =>
  Promise.all(idle.splice(0).map(({pglite}) => pglite.close()));
