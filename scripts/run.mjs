import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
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

/** The same for a command that runs beside others: each line that it prints starts with its label. */
export async function runLabelled(label, commandLine) {
  const child = spawn(commandLine, {cwd: root, shell: true, stdio: ['ignore', 'pipe', 'pipe']});
  for (const input of [child.stdout, child.stderr])
    createInterface({input}).on('line', line => console.log(`[${label}] ${line}`));
  const [status] = await once(child, 'close');
  return status === 0;
}
