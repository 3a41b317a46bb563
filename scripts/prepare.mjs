// Builds what the package ships, for `npm pack` and for an install from git.
import {lstatSync, readdirSync, renameSync, unlinkSync} from 'node:fs';
import {join} from 'node:path';
import {run} from './run.mjs';

const {env} = process;

/**
 * To prepare a git dependency, npm runs `npm install` in a temporary clone. Under `--global` that
 * inherits the flag, moves the real install aside and links the clone, soon deleted, in its place.
 */
function undoGlobalLink() {
  const modules = join(env.npm_config_global_prefix, 'lib/node_modules');
  const installed = join(modules, env.npm_package_name);
  if (!lstatSync(installed, {throwIfNoEntry: false})?.isSymbolicLink()) return;
  const aside = readdirSync(modules).find(name => name.startsWith(`.${env.npm_package_name}-`));
  unlinkSync(installed);
  if (aside) renameSync(join(modules, aside), installed);
}

if (env._PACOTE_NO_PREPARE_) {
  // That install is still running. npm prepares again when it packs the clone.
  if (env.npm_config_global === 'true') undoGlobalLink();
} else if (env.npm_package_resolved) {
  // A plain install in a checkout ships nothing, and lacks that variable.
  for (const name of ['WEB_ROOT', 'npm_config_global', 'npm_config_prefix', 'npm_config_dry_run'])
    delete env[name];
  const built = run('node scripts/set-up.mjs --web') && run('node scripts/bundle-command.mjs');
  process.exitCode = built ? 0 : 1;
}
