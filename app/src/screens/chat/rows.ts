import type {IMessage} from 'react-native-gifted-chat';
import type {SendStatus, ThreadState} from './thread/state';

export interface ChatRow extends IMessage {
  /** The clientId of the student's own message, so that its row outlives the confirmation. */
  _id: string;
  /** Only the student's own messages have one. */
  status?: SendStatus;
  problem?: string;
}

/** Newest first, as the list takes them. */
export function toRows({messages, outgoing}: ThreadState, myId: string): ChatRow[] {
  const stored = messages.map(({id, clientId, senderId, body, sentAt}): ChatRow => ({
    _id: clientId ?? `message ${id}`,
    text: body,
    createdAt: new Date(sentAt),
    user: {_id: senderId},
    status: senderId === myId ? 'sent' : undefined,
  }));
  const waiting = outgoing.map(({clientId, body, writtenAt, status, problem}): ChatRow => ({
    _id: clientId,
    text: body,
    createdAt: new Date(writtenAt),
    user: {_id: myId},
    status,
    problem,
  }));
  return [...stored, ...waiting].reverse();
}
