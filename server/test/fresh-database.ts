import {PGlite} from '@electric-sql/pglite';
import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {columnParsers, type Database} from '../src/platform/db/database';
import {databaseOn} from '../src/platform/db/embedded';
import {migrate} from '../src/platform/db/migrate';
import {migrations} from '../src/platform/db/migrations';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const FOLDER = here('../../node_modules/.cache/test-database');

/** Each of these makes a copy smaller, and so quicker to start. */
const SLIMMING = [
  'update pg_database set datistemplate = false',
  'drop database template0',
  'drop database template1',
  "alter system set shared_buffers = '16MB'",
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

/** A private, migrated, in-memory database. Copying a template is ten times quicker than making one. */
export async function openFreshDatabase(): Promise<Database> {
  const pinnedVersions = await readFile(here('../../package.json'));
  const recipe = JSON.stringify([migrations, SLIMMING]);
  const file = `${FOLDER}/${createHash('sha1').update(pinnedVersions).update(recipe).digest('hex')}.tar`;
  if (!existsSync(file)) await saveTemplate(file);
  const loadDataDir = new Blob([await readFile(file)]);
  return databaseOn(await PGlite.create({loadDataDir, parsers: columnParsers}));
}
