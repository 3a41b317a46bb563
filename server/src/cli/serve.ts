import type {Command} from 'commander';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {createLog} from '../production/log';
import {readSettings} from '../production/settings';
import {startServer} from '../production/start-server';

const WEB_ROOT = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

async function serve() {
  const settings = readSettings(process.env);
  if (!existsSync(join(WEB_ROOT, 'index.html'))) {
    throw new Error('The web app is not built. Run: npm run build:web -w app');
  }
  const log = createLog();
  const server = await startServer(settings, log, WEB_ROOT);
  // The listeners stay, since npm and a terminal may each deliver the same signal.
  const signal = await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({signal}, 'Shutting down');
  await server.close();
  log.info('Stopped');
}

export function addServeCommand(program: Command): void {
  program.command('serve').description('run the production server').action(serve);
}
