import type {ClientEvent, ClosedReason, Message, ServerEvent} from '@carpool/core';
import type {ChatLink, SocketHandlers} from '../src/api/chat';

const PAGE_SIZE = 3;

/** An in-process stand-in for the server. Its socket echoes each message and acks it. */
export function createEchoLink() {
  const stored: Message[] = [];
  const sockets = new Set<SocketHandlers>();
  const faults = {
    unreachable: false,
    /** Open sockets hear nothing, though what they send still arrives. */
    silent: false,
    refusal: undefined as string | undefined,
    closedReason: null as ClosedReason | null,
  };

  function emit(to: SocketHandlers, event: ServerEvent) {
    if (!faults.silent) setTimeout(() => sockets.has(to) && to.onEvent(event));
  }

  function store(senderId: string, body: string, clientId?: string) {
    const message = {
      id: String(stored.length + 1),
      senderId,
      body,
      sentAt: new Date().toISOString(),
      clientId,
    };
    stored.push(message);
    sockets.forEach(socket => emit(socket, {type: 'message', ...message}));
  }

  function answer(event: ClientEvent): ServerEvent {
    if (event.type === 'ping') return {type: 'pong'};
    const {body, clientId} = event;
    if (faults.refusal) return {type: 'error', code: 'refused', message: faults.refusal, clientId};
    if (!stored.some(message => message.clientId === clientId)) store('me', body, clientId);
    return {type: 'ack', clientId};
  }

  const link: ChatLink = {
    async fetch({after = '', before = Infinity}) {
      if (faults.unreachable) throw new Error('Unreachable');
      const wanted = stored.slice(Number(after), Number(before) - 1);
      return {
        messages: after ? wanted.slice(0, PAGE_SIZE) : wanted.slice(-PAGE_SIZE),
        hasMore: wanted.length > PAGE_SIZE,
        open: faults.closedReason === null,
        closedReason: faults.closedReason,
      };
    },
    connect(handlers) {
      if (!faults.unreachable) sockets.add(handlers);
      setTimeout(faults.unreachable ? handlers.onClose : handlers.onOpen);
      return {
        send: event => sockets.has(handlers) && emit(handlers, answer(event)),
        close: () => sockets.delete(handlers),
      };
    },
  };

  return {
    link,
    stored,
    sockets,
    faults,
    /** The other person writes. */
    reply: (body: string) => store('them', body),
    drop: () => [...sockets].forEach(socket => sockets.delete(socket) && socket.onClose()),
  };
}
