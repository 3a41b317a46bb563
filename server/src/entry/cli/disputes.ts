import type {Command} from 'commander';
import {hide, refund, reinstate, suspend} from '../operator/disputes';
import {databaseSettings, ledgerSettings} from '../production/settings';
import {settingsHelp} from './settings-help';
import {withDatabase, withServices} from './with-services';

export function addDisputeCommands(program: Command): void {
  program
    .command('refund <bookingId>')
    .description('give the rider back all that a booking cost them')
    .addHelpText('after', settingsHelp(ledgerSettings))
    .action((id: string) => withServices(services => refund(services, id.trim())));
  program
    .command('suspend <email-or-id>')
    .description('sign a student out, bar them and cancel their rides')
    .addHelpText('after', settingsHelp(ledgerSettings))
    .action((who: string) => withServices(services => suspend(services, who.trim())));
  program
    .command('reinstate <email-or-id>')
    .description('lift a suspension')
    .addHelpText('after', settingsHelp(databaseSettings))
    .action((who: string) => withDatabase(parts => reinstate(parts, who.trim())));
  program
    .command('hide-rating <ratingId>')
    .description('take a rating off a profile and out of its average')
    .addHelpText('after', settingsHelp(databaseSettings))
    .action((id: string) => withDatabase(parts => hide(parts, id.trim())));
}
