// Builds what the package ships, for `npm pack` and for an install from git.
import {run} from './run.mjs';

// npm also prepares after a plain install in a checkout, which ships nothing and lacks this variable.
if (process.env.npm_package_resolved) {
  delete process.env.WEB_ROOT;
  const built = run('node scripts/set-up.mjs --web') && run('node scripts/bundle-command.mjs');
  process.exit(built ? 0 : 1);
}
