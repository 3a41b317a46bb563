import {features} from './features';
import {mailDeadlines} from '../platform/mail/outbox';
import type {Services} from '../platform/services';
import {createDeadlineRunner, type DeadlineRunner} from '../platform/deadlines/runner';

/** Mail has runners of its own, so that a slow mail server never holds up money. One keeps its order. */
export function createWorkers(services: Services, {mailsAtOnce = 1} = {}): DeadlineRunner {
  const handlers = Object.fromEntries(
    features.flatMap(({deadlines = {}}) => Object.entries(deadlines)),
  );
  const lanes = [handlers, ...Array.from({length: mailsAtOnce}, () => mailDeadlines)];
  const runners = lanes.map(lane => createDeadlineRunner(services, lane));
  return {
    async runDue() {
      for (const runner of runners) await runner.runDue();
    },
    start: () => runners.forEach(runner => runner.start()),
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
