import type {Command} from 'commander';
import {readStatus} from '../operator/status';
import {databaseSettings} from '../production/settings';
import {settingsHelp} from './settings-help';
import {withDatabase} from './with-services';

export function addStatusCommand(program: Command): void {
  program
    .command('status')
    .description('show late work, stuck payments and open reports, and exit with 1 on trouble')
    .addHelpText('after', settingsHelp(databaseSettings))
    .action(() =>
      withDatabase(async ({db}) => {
        const {text, isTrouble} = await readStatus(db);
        if (isTrouble) process.exitCode = 1;
        return text;
      }),
    );
}
