import type {Command} from 'commander';
import {hide, refund, reinstate, suspend} from '../operator/disputes';
import {withServices} from './with-services';

const COMMANDS = [
  ['refund <bookingId>', 'give the rider back all that a booking cost them', refund],
  ['suspend <email>', 'sign a student out and cancel their rides (or give a user id)', suspend],
  ['reinstate <email>', 'lift a suspension (or give a user id)', reinstate],
  ['hide-rating <id>', 'take a rating off a profile and out of its average', hide],
] as const;

export function addDisputeCommands(program: Command): void {
  for (const [usage, description, run] of COMMANDS) {
    program
      .command(usage)
      .description(description)
      .action((subject: string) => withServices(services => run(services, subject.trim())));
  }
}
