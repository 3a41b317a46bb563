import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chownSync, existsSync, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {postgresPrograms} from '../../scripts/programs.mjs';

export function freePort(): Promise<number> {
  return new Promise(resolve => {
    const server = createServer().listen(0, '127.0.0.1', () => {
      const {port} = server.address() as AddressInfo;
      server.close(() => resolve(port));
    });
  });
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']).toString());
  return {uid: idOfNobody('-u'), gid: idOfNobody('-g')};
}

/**
 * A throwaway PostgreSQL server on loopback. `settings` are its `-c` options.
 * Given a folder, it keeps its data there for the next start.
 */
export async function startPostgres(
  settings: Record<string, string> = {fsync: 'off'},
  keptIn?: string,
) {
  const programs = postgresPrograms;
  if (!programs) throw new Error("PostgreSQL's server programs are not installed");
  const folder = keptIn ?? mkdtempSync(join(tmpdir(), 'carpool-postgres-'));
  mkdirSync(folder, {recursive: true});
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });
  const port = await freePort();
  const options = Object.entries({
    ...settings,
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => void run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const crash = () => void run('pg_ctl', 'stop', '-m', 'immediate');
  const urlOf = (name: string) => `postgres://postgres@127.0.0.1:${port}/${name}`;

  if (!existsSync(join(folder, 'data'))) {
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  }
  start();
  return {
    start,
    crash,
    urlOf,
    stop: () => void run('pg_ctl', 'stop', '-m', 'fast'),
    /** Makes an empty database and gives its URL. */
    async createDatabase(): Promise<string> {
      const name = `carpool_${randomUUID().replaceAll('-', '')}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    remove() {
      crash();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
