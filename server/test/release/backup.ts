import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {postgresPrograms} from '../../../scripts/programs.mjs';

const run = (program: string, ...args: string[]) =>
  void execFileSync(join(postgresPrograms ?? '', program), args);

// These are the commands in docs/operating.md.
export const backUp = (databaseUrl: string, file: string) =>
  run('pg_dump', '--format=custom', `--file=${file}`, databaseUrl);

export function restore(file: string, databaseUrl: string): void {
  const options = ['--no-owner', '--no-privileges', '--single-transaction'];
  run('pg_restore', ...options, `--dbname=${databaseUrl}`, file);
  run('vacuumdb', '--analyze-only', '--quiet', databaseUrl);
}
