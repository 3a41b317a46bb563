import {Command} from 'commander';
import {version} from '../../../../package.json';
import {OPERATING_MANUAL} from '../../data-files';
import {addDemoCommand} from './demo';
import {addDisputeCommands} from './disputes';
import {reportFailure} from './failure';
import {addSchoolCommands} from './schools';
import {addServeCommand} from './serve';
import {addStatusCommand} from './status';

const program = new Command('carpool')
  .description('Runs and looks after Carpool, where college students share car trips.')
  .version(version)
  .showHelpAfterError('Add --help for usage.')
  .addHelpText(
    'after',
    `\nSettings are environment variables, listed by: carpool <command> --help\nManual: ${OPERATING_MANUAL}`,
  );
addDemoCommand(program);
addServeCommand(program);
addStatusCommand(program);
addSchoolCommands(program);
addDisputeCommands(program);

// `carpool schools list | head` closes the pipe early, and a full disk must not end a server.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE' && error.code !== 'ENOSPC') throw error;
});
await program.parseAsync().catch(reportFailure);
