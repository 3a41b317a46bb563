import {CHAT_PROTOCOL, TICKET_PREFIX} from '@carpool/core';
import type {SocketCredentials} from './types';

export async function openSocket(url: string, {getTicket}: SocketCredentials): Promise<WebSocket> {
  return new WebSocket(url, [CHAT_PROTOCOL, TICKET_PREFIX + (await getTicket())]);
}
