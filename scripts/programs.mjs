import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const PATH = (process.env.PATH ?? '').split(delimiter);
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Chromium or Chrome, where one is installed. The headless shell comes first, as the lightest. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => PATH.map(folder => join(folder, name)))
    .concat(MAC_CHROME)
    .find(existsSync);

// Debian keeps the server programs off the PATH.
const debianFolders = (existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [])
  .sort((one, other) => Number(other) - Number(one))
  .map(version => join(DEBIAN_POSTGRES, version, 'bin'));

/** The folder of PostgreSQL's server programs, where they are installed. */
export const postgresPrograms = [...debianFolders, ...PATH].find(folder =>
  ['initdb', 'pg_ctl', 'postgres'].every(name => existsSync(join(folder, name))),
);

export const pgbouncerPath = [...PATH, '/usr/sbin']
  .map(folder => join(folder, 'pgbouncer'))
  .find(existsSync);
