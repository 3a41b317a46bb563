import {SECOND} from '@carpool/core';
import type {Services} from '../services';
import type {DeadlineKind, DeadlinePayloads} from './kinds';
import {createLane, type LaneOptions} from './lane';
import {dueKinds} from './lease';

/**
 * Runs outside any transaction, possibly late and, after a crash, again: so it reads the present
 * state before it acts. One that throws is retried with backoff.
 */
export type DeadlineHandler<Payload> = (services: Services, payload: Payload) => Promise<void>;

export type DeadlineHandlers = {[Kind in DeadlineKind]?: DeadlineHandler<DeadlinePayloads[Kind]>};

export interface DeadlineRunner {
  /** Resolves once nothing that this process could claim is due. */
  runDue(): Promise<void>;
  start(): void;
  /** Waits for the handlers that are running. */
  stop(): Promise<void>;
}

const POLL_INTERVAL = SECOND / 2;

/** One poll serves every lane. Nothing is claimed while `isPaused` says so. */
export function createDeadlineRunner(
  services: Services,
  laneOptions: LaneOptions[],
  isPaused = () => false,
): DeadlineRunner {
  const {db, clock, log} = services;
  let latestPoll = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  const lanes = laneOptions.map(lane => createLane(services, lane, () => !stopped && !isPaused()));
  const kinds = lanes.flatMap(lane => lane.kinds);

  async function wakeLanes() {
    const due = await dueKinds(db, kinds, clock.now());
    for (const lane of lanes) if (due.some(kind => lane.kinds.includes(kind))) lane.wake();
  }

  function poll() {
    latestPoll = wakeLanes()
      .catch(err => log.error({err}, 'Could not read deadlines'))
      .then(() => {
        if (!stopped) timer = setTimeout(poll, POLL_INTERVAL);
      });
  }

  // Work in one lane may schedule more in another.
  async function runDue() {
    for (let foundWork = true; foundWork;) {
      foundWork = false;
      for (const lane of lanes) if (await lane.runDue()) foundWork = true;
    }
  }

  return {
    runDue,
    start: poll,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await latestPoll;
      await runDue();
    },
  };
}
