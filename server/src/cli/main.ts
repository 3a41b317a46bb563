import {Command} from 'commander';
import {addDisputeCommands} from './disputes';
import {addSchoolCommands} from './schools';
import {addServeCommand} from './serve';

const program = new Command('carpool').description(
  'Runs and looks after a Carpool server. Settings come from the environment: see docs/operating.md.',
);
addServeCommand(program);
addDisputeCommands(program);
addSchoolCommands(program);

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
