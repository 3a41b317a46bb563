import {SECOND, type ClientEvent, type ServerEvent} from '@carpool/core';
import type {ChatLink, ChatSocket} from '../../../api/chat';

export const ANSWER_TIMEOUT = 10 * SECOND;
export const PING_INTERVAL = 20 * SECOND;
export const REOPENING_CHECK = 10 * SECOND;

/** Doubles from about half a second to 15, spread out so that phones don't all return at once. */
const retryDelay = (failures: number) =>
  Math.min(0.5 * SECOND * 2 ** failures, 15 * SECOND) * (1 - Math.random() / 4);

/** A closed thread may open again, as when a block is lifted. One that is over never will. */
export type Access = 'open' | 'closed' | 'over';

interface Owner {
  /** Fetches what was missed. */
  catchUp(): Promise<Access>;
  onUp(): void;
  onDown(): void;
  onEvent(event: ServerEvent): void;
}

/** Keeps a socket open whenever the thread is, until it is stopped. */
export function openLine(link: ChatLink, owner: Owner) {
  let socket: ChatSocket | undefined;
  let up = false;
  let failures = 0;
  // Each hang-up starts a new turn, and whatever belongs to an earlier one is ignored.
  let turn = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let awaitingAnswer = false;

  function next(step: () => void, delay: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function hangUp() {
    turn += 1;
    clearTimeout(timer);
    socket?.close();
    [socket, up, awaitingAnswer] = [undefined, false, false];
  }

  function dropped() {
    hangUp();
    owner.onDown();
    next(dial, retryDelay(failures++));
  }

  function closed(access: Access) {
    hangUp();
    if (access === 'closed') next(dial, REOPENING_CHECK);
  }

  // A socket can die without closing, as when a phone changes network. Only silence shows it.
  function send(event: ClientEvent) {
    if (!up) return;
    if (!awaitingAnswer) next(dropped, ANSWER_TIMEOUT);
    awaitingAnswer = true;
    socket?.send(event);
  }

  function hear(event: ServerEvent) {
    if (event.type === 'pong') failures = 0;
    awaitingAnswer = false;
    next(() => send({type: 'ping'}), PING_INTERVAL);
    owner.onEvent(event);
  }

  function dial() {
    const mine = turn;
    const inTurn =
      <Args extends unknown[]>(step: (...args: Args) => void) =>
      (...args: Args) =>
        void (mine === turn && step(...args));
    const catchUpThen = (step?: () => void) =>
      owner.catchUp().then(
        inTurn((access: Access) => (access === 'open' ? step?.() : closed(access))),
        inTurn(dropped),
      );

    void catchUpThen(() => {
      next(dropped, ANSWER_TIMEOUT);
      socket = link.connect({
        onOpen: inTurn(() => {
          up = true;
          send({type: 'ping'});
          owner.onUp();
          // The socket carries only what follows its opening.
          void catchUpThen();
        }),
        onEvent: inTurn(hear),
        onClose: inTurn(dropped),
      });
    });
  }

  dial();
  return {send, isUp: () => up, stop: hangUp};
}

export type Line = ReturnType<typeof openLine>;
