import type {ClosedReason, Message} from '@carpool/core';
import type {UnsentMessage} from '../../../store/unsentChat';

export type SendStatus = 'sending' | 'sent' | 'failed';

export interface Outgoing extends UnsentMessage {
  status: SendStatus;
  /** The server's reason, when it refused the message. */
  problem?: string;
}

export interface ThreadState {
  loaded: boolean;
  /** Why the last fetch failed. */
  error?: unknown;
  /** Oldest first. */
  messages: Message[];
  /** The student's own messages, until the server's copies arrive. */
  outgoing: Outgoing[];
  hasEarlier: boolean;
  closedReason: ClosedReason | null;
  reconnecting: boolean;
}

export const startingState = (unsent: UnsentMessage[]): ThreadState => ({
  loaded: false,
  messages: [],
  outgoing: unsent.map(message => ({...message, status: 'failed'})),
  hasEarlier: false,
  closedReason: null,
  reconnecting: false,
});

/** A message may come by socket and by HTTP, in any order, and is shown once. */
export function withMessages({messages, outgoing}: ThreadState, arrived: Message[]) {
  const byId = new Map([...messages, ...arrived].map(message => [message.id, message]));
  const confirmed = new Set(arrived.map(({clientId}) => clientId));
  return {
    messages: [...byId.values()].sort((one, other) => Number(one.id) - Number(other.id)),
    outgoing: outgoing.filter(({clientId}) => !confirmed.has(clientId)),
  };
}

export const unsentOf = (outgoing: Outgoing[]): UnsentMessage[] =>
  outgoing
    .filter(({status}) => status !== 'sent')
    .map(({clientId, body, writtenAt}) => ({clientId, body, writtenAt}));
