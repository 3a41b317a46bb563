import type {IMessage} from 'react-native-gifted-chat';
import {isUndelivered, type SendStatus, type ThreadState} from './thread/state';

export interface ChatRow extends IMessage {
  /** The clientId of the student's own message, so that its row outlives the confirmation. */
  _id: string;
  /** Only the student's own messages have one. */
  status?: SendStatus | 'unconfirmed';
  problem?: string;
}

/** Newest first, as the list takes them. */
export function toRows(state: ThreadState, myId: string): ChatRow[] {
  const {messages, outgoing} = state;
  const stored = messages.map(({id, clientId, senderId, body, sentAt}): ChatRow => ({
    _id: clientId ?? `message ${id}`,
    text: body,
    createdAt: new Date(sentAt),
    user: {_id: senderId},
    status: senderId === myId ? 'sent' : undefined,
  }));
  const waiting = outgoing.map((one): ChatRow => ({
    _id: one.clientId,
    text: one.body,
    createdAt: new Date(one.writtenAt),
    user: {_id: myId},
    status: one.status === 'failed' && !isUndelivered(one, state) ? 'unconfirmed' : one.status,
    problem: one.problem,
  }));
  return [...stored, ...waiting].reverse();
}
