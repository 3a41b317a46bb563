import type {Command} from 'commander';
import {createLog} from '../production/log';
import {readSettings, serverSettings} from '../production/settings';
import {startServer} from '../production/start-server';
import {tuneV8} from '../tune-v8';
import {builtWebApp, stopSignal} from './running';
import {settingsHelp} from './settings-help';

async function serve() {
  const settings = readSettings(serverSettings);
  const log = createLog(process.stdout);
  tuneV8();
  const server = await startServer(settings, log, builtWebApp());
  log.info({signal: await stopSignal()}, 'Shutting down');
  await server.close();
  log.info('Stopped');
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the production server')
    .addHelpText('after', settingsHelp(serverSettings))
    .action(serve);
}
