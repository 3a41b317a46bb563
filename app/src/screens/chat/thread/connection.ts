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

interface Handlers {
  /** Fetches what was missed. */
  catchUp(): Promise<Access>;
  onConnected(): void;
  onDropped(): void;
  onEvent(event: ServerEvent): void;
}

/** Keeps a socket open whenever the thread is, until it is stopped. */
export function openConnection(link: ChatLink, handlers: Handlers) {
  let socket: ChatSocket | undefined;
  let isOpen = false;
  let failures = 0;
  // Each disconnect starts a new attempt, and the callbacks of earlier ones are ignored.
  let attempt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let awaitingAnswer = false;

  function next(step: () => void, delay: number) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function disconnect() {
    attempt += 1;
    clearTimeout(timer);
    socket?.close();
    [socket, isOpen, awaitingAnswer] = [undefined, false, false];
  }

  function dropped() {
    disconnect();
    handlers.onDropped();
    next(connect, retryDelay(failures++));
  }

  function closed(access: Access) {
    disconnect();
    if (access === 'closed') next(connect, REOPENING_CHECK);
  }

  // A socket can die without closing, as when a phone changes network. Only silence shows it.
  function send(event: ClientEvent) {
    if (!isOpen) return;
    if (!awaitingAnswer) next(dropped, ANSWER_TIMEOUT);
    awaitingAnswer = true;
    socket?.send(event);
  }

  function receive(event: ServerEvent) {
    if (event.type === 'pong') failures = 0;
    awaitingAnswer = false;
    next(() => send({type: 'ping'}), PING_INTERVAL);
    handlers.onEvent(event);
  }

  function connect() {
    const mine = attempt;
    const ifCurrent =
      <Args extends unknown[]>(step: (...args: Args) => void) =>
      (...args: Args) =>
        void (mine === attempt && step(...args));
    const catchUpThen = (step?: () => void) =>
      handlers.catchUp().then(
        ifCurrent((access: Access) => (access === 'open' ? step?.() : closed(access))),
        ifCurrent(dropped),
      );

    void catchUpThen(() => {
      next(dropped, ANSWER_TIMEOUT);
      socket = link.connect({
        onOpen: ifCurrent(() => {
          isOpen = true;
          send({type: 'ping'});
          handlers.onConnected();
          // The socket carries only what follows its opening.
          void catchUpThen();
        }),
        onEvent: ifCurrent(receive),
        onClose: ifCurrent(dropped),
      });
    });
  }

  connect();
  return {send, isOpen: () => isOpen, stop: disconnect};
}

export type Connection = ReturnType<typeof openConnection>;
