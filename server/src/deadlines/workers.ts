import {features} from '../features';
import {mailDeadlines} from '../mail/outbox';
import type {Services} from '../services';
import {createDeadlineRunner, type DeadlineRunner} from './runner';

/** Mail has a runner of its own, so that a slow mail server never holds up money. */
export function createWorkers(services: Services): DeadlineRunner {
  const handlers = Object.fromEntries(
    features.flatMap(({deadlines = {}}) => Object.entries(deadlines)),
  );
  const runners = [handlers, mailDeadlines].map(lane => createDeadlineRunner(services, lane));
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
