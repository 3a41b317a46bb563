import type {ClosedReason, Message} from '@carpool/core';
import type {SavedThread} from '../../../store/savedChat';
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
  /** The student's own messages, in the order written, until the server's copies arrive. */
  outgoing: Outgoing[];
  hasEarlier: boolean;
  closedReason: ClosedReason | null;
  reconnecting: boolean;
}

export const startingState = (unsent: UnsentMessage[], saved?: SavedThread): ThreadState => ({
  loaded: saved !== undefined,
  messages: [],
  outgoing: unsent.map(message => ({...message, status: 'failed'})),
  hasEarlier: false,
  closedReason: null,
  reconnecting: false,
  ...saved,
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

export function unsentOf(outgoing: Outgoing[]): UnsentMessage[] {
  // While one is on its way, any of them may go after this was saved.
  const still = outgoing.every(({status}) => status !== 'sending');
  return outgoing
    .filter(({status}) => status !== 'sent')
    .map(({clientId, body, writtenAt, neverLeft}) => ({
      clientId,
      body,
      writtenAt,
      neverLeft: neverLeft && still,
    }));
}

/** Whether a failed message surely never arrived. Otherwise only its ack may have been lost. */
export const isUndelivered = ({neverLeft, problem}: Outgoing, {closedReason}: ThreadState) =>
  Boolean(neverLeft) || problem !== undefined || closedReason !== null;
