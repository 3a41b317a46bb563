/** A browser can't set a header on a socket, so it offers this subprotocol and its ticket as another. */
export const CHAT_PROTOCOL = 'carpool-chat';
export const TICKET_PREFIX = 'ticket.';
