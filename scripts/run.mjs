import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line from the project's root. A quiet one prints only if it fails. */
export function run(commandLine, {quiet = false} = {}) {
  const {status, stdout, stderr} = spawnSync(commandLine, {
    cwd: root,
    shell: true,
    stdio: quiet ? 'pipe' : 'inherit',
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (quiet && status !== 0) console.error(stdout, stderr);
  return status === 0;
}
