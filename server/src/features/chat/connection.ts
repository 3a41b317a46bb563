import type {ServerEvent} from '@carpool/core';
import type {WebSocket} from '@fastify/websocket';
import {ApiError, tooFast} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {parseFrame} from './frames';
import {MAX_FRAMES_PER_HEARTBEAT, MAX_UNSENT_BYTES} from './limits';
import {readMessages, storeMessage} from './messages';
import {loadOpenThread, type Thread, type ChatUser} from './thread';

const SERVER_ERROR = 1011;
/** A refusal closes the socket with this plus its HTTP status. */
const REFUSED = 4000;
/** Refusals that end the socket rather than one message. */
const FINAL_STATUSES = [401, 403, 404];

export interface Admission {
  user: ChatUser;
  thread: Thread;
  /** The socket delivers every message that follows this one. */
  after: string;
}

/** Gives the reason as an event, since clients can't rely on seeing a close frame's. */
export function refuse(socket: WebSocket, {status, code, message}: ApiError, clientId?: string) {
  socket.send(JSON.stringify({type: 'error', code, message, clientId} satisfies ServerEvent));
  socket.close(REFUSED + status);
}

/** One socket. Its work runs a step at a time, and what it delivers is always read from the table. */
export function createConnection(services: Services, socket: WebSocket, admission: Admission) {
  const {user, thread} = admission;
  let {after} = admission;
  let work = Promise.resolve();
  let wakeQueued = false;
  let answeredPing = true;
  let frames = 0;
  let waiting = 0;

  const isOpen = () => socket.readyState === socket.OPEN;

  function emit(event: ServerEvent) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  function fail(err: unknown, clientId?: string) {
    if (!(err instanceof ApiError)) {
      // The database's own account of a failure can quote the message.
      services.log.error({bookingId: thread.bookingId, reason: String(err)}, 'Chat failed');
      // The client reconnects, fetches what it missed and sends again what wasn't acked.
      socket.close(SERVER_ERROR);
    } else if (FINAL_STATUSES.includes(err.status)) refuse(socket, err, clientId);
    else emit({type: 'error', code: err.code, message: err.message, clientId});
  }

  function inTurn(step: () => Promise<void>, clientId?: string) {
    waiting += 1;
    work = work
      .then(step)
      .catch(err => fail(err, clientId))
      .finally(() => (waiting -= 1));
  }

  async function deliver() {
    for (let more = true; more && isOpen();) {
      const {messages, hasMore} = await readMessages(services.db, user, {after});
      // Checked after reading, so that nothing written since a sign-out can slip through.
      await loadOpenThread(services, user);
      for (const message of messages) emit({type: 'message', ...message});
      after = messages.at(-1)?.id ?? after;
      more = hasMore;
    }
  }

  /** Delivers what is new, or closes the socket if its student may no longer be here. */
  function wake() {
    if (wakeQueued) return;
    wakeQueued = true;
    inTurn(() => {
      wakeQueued = false;
      return deliver();
    });
  }

  socket.on('pong', () => (answeredPing = true));
  socket.on('message', data => {
    if (!isOpen()) return;
    frames += 1;
    if (Math.max(frames, waiting) > MAX_FRAMES_PER_HEARTBEAT) {
      return refuse(socket, tooFast('This socket sent too much at once'));
    }
    const event = parseFrame(String(data));
    if (event.type !== 'send') return emit(event.type === 'ping' ? {type: 'pong'} : event);
    inTurn(async () => {
      await storeMessage(services, user, event);
      await deliver();
      emit({type: 'ack', clientId: event.clientId});
    }, event.clientId);
  });

  return {
    viewerId: user.viewerId,
    wake,
    heartbeat() {
      if (!answeredPing) return socket.terminate();
      [answeredPing, frames] = [false, 0];
      socket.ping();
      if (services.clock.now() >= thread.closesAt) wake();
    },
    settled: () => work,
  };
}

export type Connection = ReturnType<typeof createConnection>;
