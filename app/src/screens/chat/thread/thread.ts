import type {ServerEvent} from '@carpool/core';
import {nanoid} from 'nanoid';
import type {ChatLink} from '../../../api/chat';
import {toApiError} from '../../../api/errors';
import {serverNow} from '../../../api/serverClock';
import type {SavedThread} from '../../../store/savedChat';
import type {UnsentMessage} from '../../../store/unsentChat';
import {ANSWER_TIMEOUT, openConnection, type Access, type Connection} from './connection';
import {startingState, withMessages, type Outgoing, type ThreadState} from './state';

/** One booking's conversation, apart from how it is drawn. */
export function createThread(
  bookingId: string,
  link: ChatLink,
  unsent: UnsentMessage[] = [],
  saved?: SavedThread,
) {
  let state = startingState(unsent, saved);
  let connection: Connection | undefined;
  // Only HTTP moves this on: a message from the socket says nothing of those before it.
  let fetchedTo: string | undefined;
  let onItsWay: string | undefined;
  let onSent: (() => void) | undefined;
  let fetching: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();
  const ackTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function update(change: Partial<ThreadState>) {
    state = {...state, ...change};
    listeners.forEach(listener => listener());
    sendNext();
    if (state.outgoing.every(({status}) => status !== 'sending')) onSent?.();
  }

  function mark(clientId: string, change: Partial<Outgoing> & Pick<Outgoing, 'status'>) {
    clearTimeout(ackTimers.get(clientId));
    ackTimers.delete(clientId);
    if (change.status === 'sending')
      ackTimers.set(
        clientId,
        setTimeout(() => mark(clientId, {status: 'failed'}), ANSWER_TIMEOUT),
      );
    update({
      outgoing: state.outgoing.map(one => (one.clientId === clientId ? {...one, ...change} : one)),
    });
  }

  /**
   * Only the oldest unsent message is ever on its way, so none overtakes another. It goes again on
   * each new socket, which is safe since the server stores a clientId once.
   */
  function sendNext() {
    const next = state.outgoing.find(({status}) => status !== 'sent');
    if (!next || next.problem || next.clientId === onItsWay || !connection?.isOpen()) return;
    const {clientId, body} = next;
    onItsWay = clientId;
    connection.send({type: 'send', bookingId, body, clientId});
    mark(clientId, {status: 'sending', neverLeft: false});
  }

  function retry() {
    for (const {clientId, status, problem} of state.outgoing) {
      if (status !== 'failed') continue;
      if (problem) onItsWay = undefined;
      mark(clientId, {status: 'sending', problem: undefined});
    }
  }

  async function fetchMissed(): Promise<Access> {
    const first = fetchedTo === undefined;
    const {messages, hasMore, open, closedReason} = await link.fetch({after: fetchedTo});
    fetchedTo = messages.at(-1)?.id ?? fetchedTo ?? '0';
    const hasEarlier = first ? hasMore : state.hasEarlier;
    update({
      // The first page replaces what the phone saved, which may have a gap after it or be erased.
      ...withMessages(first ? {...state, messages: []} : state, messages),
      hasEarlier,
      closedReason,
      loaded: true,
      error: undefined,
    });
    return hasMore && !first ? fetchMissed() : open ? 'open' : 'closed';
  }

  function catchUp(): Promise<Access> {
    const access = fetching.then(fetchMissed).catch((error: unknown) => {
      const {status, code} = toApiError(error);
      const ended = code === 'chat_closed';
      update(ended ? {...startingState([]), loaded: true, closedReason: 'ended'} : {error});
      // Neither a thread whose time is up nor someone else's will ever open.
      if (ended || status === 404) return 'over' as const;
      throw error;
    });
    fetching = access.catch(() => undefined);
    return access;
  }

  function onEvent(event: ServerEvent) {
    if (event.type === 'message') update(withMessages(state, [event]));
    if (event.type === 'ack') mark(event.clientId, {status: 'sent', problem: undefined});
    if (event.type === 'error' && event.clientId)
      mark(event.clientId, {status: 'failed', problem: event.message});
  }

  function onConnected() {
    onItsWay = undefined;
    update({reconnecting: false});
  }

  function disconnect() {
    connection?.stop();
    [connection, onSent] = [undefined, undefined];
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
      connection = openConnection(link, {
        catchUp,
        onEvent,
        onConnected,
        onDropped: () => update({reconnecting: true}),
      });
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
      const message = {
        clientId: nanoid(),
        body,
        writtenAt: serverNow().toISOString(),
        neverLeft: true,
      };
      retry();
      state = {...state, outgoing: [...state.outgoing, {...message, status: 'sending'}]};
      mark(message.clientId, {status: 'sending'});
    },
    /** Tries every unsent message again, in the order written. */
    retry,
    discard: (clientId: string) =>
      update({outgoing: state.outgoing.filter(one => one.clientId !== clientId)}),
    async loadEarlier() {
      const {messages, hasMore} = await link.fetch({before: state.messages[0]?.id});
      update({...withMessages(state, messages), hasEarlier: hasMore});
    },
  };
}

export type Thread = ReturnType<typeof createThread>;
