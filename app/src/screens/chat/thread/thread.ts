import type {ServerEvent} from '@carpool/core';
import {nanoid} from 'nanoid';
import type {ChatLink} from '../../../api/chat';
import {toApiError} from '../../../api/errors';
import {serverNow} from '../../../api/serverClock';
import type {UnsentMessage} from '../../../store/unsentChat';
import {ANSWER_TIMEOUT, openLine, type Line} from './line';
import {startingState, withMessages, type SendStatus, type ThreadState} from './state';

/** One booking's conversation, apart from how it is drawn. */
export function createThread(bookingId: string, link: ChatLink, unsent: UnsentMessage[] = []) {
  let state = startingState(unsent);
  let line: Line | undefined;
  // Only HTTP moves this on: a message from the socket says nothing of those before it.
  let fetchedTo: string | undefined;
  let onSent: (() => void) | undefined;
  let fetching: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();
  const ackTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function update(change: Partial<ThreadState>) {
    state = {...state, ...change};
    listeners.forEach(listener => listener());
    if (state.outgoing.every(({status}) => status !== 'sending')) onSent?.();
  }

  function mark(clientId: string, status: SendStatus, problem?: string) {
    clearTimeout(ackTimers.get(clientId));
    ackTimers.delete(clientId);
    const outgoing = state.outgoing.map(one =>
      one.clientId === clientId ? {...one, status, problem} : one,
    );
    update({outgoing});
  }

  const transmit = ({clientId, body}: UnsentMessage) =>
    line?.send({type: 'send', bookingId, body, clientId});

  /** Sending again is safe, since the server stores a clientId once. */
  function attempt(message: UnsentMessage) {
    const {clientId} = message;
    mark(clientId, 'sending');
    ackTimers.set(
      clientId,
      setTimeout(() => mark(clientId, 'failed'), ANSWER_TIMEOUT),
    );
    transmit(message);
  }

  async function fetchMissed(): Promise<boolean> {
    const first = fetchedTo === undefined;
    const {messages, hasMore, open, closedReason} = await link.fetch({after: fetchedTo});
    fetchedTo = messages.at(-1)?.id ?? fetchedTo ?? '0';
    const hasEarlier = first ? hasMore : state.hasEarlier;
    update({
      ...withMessages(state, messages),
      hasEarlier,
      closedReason,
      loaded: true,
      error: undefined,
    });
    return hasMore && !first ? fetchMissed() : open;
  }

  function catchUp(): Promise<boolean> {
    const open = fetching.then(fetchMissed).catch((error: unknown) => {
      const {status, code} = toApiError(error);
      const ended = code === 'chat_closed';
      update(ended ? {...startingState([]), loaded: true, closedReason: 'ended'} : {error});
      // Neither a thread whose time is up nor someone else's will ever open.
      if (ended || status === 404) return false;
      throw error;
    });
    fetching = open.catch(() => undefined);
    return open;
  }

  function onEvent(event: ServerEvent) {
    if (event.type === 'message') update(withMessages(state, [event]));
    if (event.type === 'ack') mark(event.clientId, 'sent');
    if (event.type === 'error' && event.clientId) mark(event.clientId, 'failed', event.message);
  }

  function onUp() {
    update({reconnecting: false});
    state.outgoing.filter(({status}) => status === 'sending').forEach(transmit);
  }

  function disconnect() {
    line?.stop();
    [line, onSent] = [undefined, undefined];
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Starts afresh, without waiting out a backoff. */
    connect() {
      disconnect();
      line = openLine(link, {catchUp, onEvent, onUp, onDown: () => update({reconnecting: true})});
    },
    /** Disconnects once nothing is on its way, and tells if one of those messages failed. */
    leave(onFailure?: () => void) {
      const sending = state.outgoing.filter(({status}) => status === 'sending');
      const failed = ({clientId}: UnsentMessage) =>
        state.outgoing.some(one => one.clientId === clientId && one.status === 'failed');
      if (sending.length === 0) return disconnect();
      onSent = () => {
        disconnect();
        if (sending.some(failed)) onFailure?.();
      };
    },
    send(body: string) {
      const message = {clientId: nanoid(), body, writtenAt: serverNow().toISOString()};
      update({outgoing: [...state.outgoing, {...message, status: 'sending'}]});
      attempt(message);
    },
    retry: (clientId: string) =>
      state.outgoing.filter(one => one.clientId === clientId).forEach(attempt),
    discard: (clientId: string) =>
      update({outgoing: state.outgoing.filter(one => one.clientId !== clientId)}),
    async loadEarlier() {
      const {messages, hasMore} = await link.fetch({before: state.messages[0]?.id});
      update({...withMessages(state, messages), hasEarlier: hasMore});
    },
  };
}

export type Thread = ReturnType<typeof createThread>;
