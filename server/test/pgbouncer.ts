import {spawn} from 'node:child_process';
import {mkdtempSync, chmodSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pgbouncerPath} from '../../scripts/programs.mjs';
import {freePort, unprivilegedOwner} from './postgres';

/** A throwaway PgBouncer on loopback, with its default settings, before one database. */
export async function startPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  if (!pgbouncerPath) throw new Error('PgBouncer is not installed');
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'carpool-pgbouncer-'));
  chmodSync(folder, 0o755);
  const settings = `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = ${mode}`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  const child = spawn(pgbouncerPath, ['pgbouncer.ini'], {...unprivilegedOwner(), cwd: folder});
  await new Promise((resolve, reject) => {
    let log = '';
    child.stderr.on('data', text => (log += text).includes('process up') && resolve(undefined));
    child.on('exit', () => reject(new Error(`PgBouncer did not start: ${log}`)));
  }).finally(() => rmSync(folder, {recursive: true}));
  url.port = String(port);
  return {url: url.href, stop: () => void child.kill('SIGKILL')};
}
