import {MINUTE, SECOND} from '@carpool/core';
import type {Quota} from '../../platform/http/quota';

export const MESSAGES_PER_PAGE = 50;
/** Room for the longest message with every character escaped. */
export const MAX_FRAME_BYTES = 16 * 1024;
export const HEARTBEAT_INTERVAL = 25 * SECOND;
export const MAX_FRAMES_PER_HEARTBEAT = 300;
/** In each server process. */
export const MAX_SOCKETS_PER_STUDENT = 20;
/** A reader this far behind is dropped, and catches up over HTTP. */
export const MAX_UNSENT_BYTES = 1024 * 1024;
export const TICKET_LIFE = 30 * SECOND;
export const HANDSHAKE_TIMEOUT = 10 * SECOND;

export const MESSAGES_SENT: Quota = {
  name: 'chat-messages',
  limit: 120,
  window: MINUTE,
  message: "You're sending messages too fast. Wait a minute.",
};

export const TICKETS_ISSUED: Quota = {
  name: 'chat-tickets',
  limit: 120,
  window: MINUTE,
  message: "You're opening chats too fast. Wait a minute.",
};
