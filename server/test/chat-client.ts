import {CHAT_PROTOCOL, TICKET_PREFIX, type ServerEvent} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {WebSocket, type ClientOptions} from 'ws';
import type {World} from './world';

type EventOf<Type> = Extract<ServerEvent, {type: Type}>;

/** A real socket on a thread. A refused handshake rejects with its status in the message. */
export async function openChat(
  serverUrl: string,
  bookingId: string,
  {token, ticket}: {token?: string; ticket?: string},
  options: ClientOptions = {},
) {
  const socket = new WebSocket(
    `${serverUrl.replace('http', 'ws')}/bookings/${bookingId}/chat`,
    ticket ? [TICKET_PREFIX + ticket, CHAT_PROTOCOL] : [],
    {headers: token ? {authorization: `Bearer ${token}`} : {}, ...options},
  );
  const events: ServerEvent[] = [];
  socket.on('message', data => events.push(JSON.parse(String(data)) as ServerEvent));
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await new Promise((resolve, reject) => socket.on('open', resolve).on('error', reject));

  const all = <Type extends ServerEvent['type']>(type: Type) =>
    events.filter((event): event is EventOf<Type> => event.type === type);

  return {
    socket,
    events,
    closed,
    all,
    bodies: () => all('message').map(({body}) => body),
    /** Gives the ack or the error that answers it. */
    send: (body: string, clientId: string = randomUUID()) =>
      new Promise<ServerEvent>((resolve, reject) => {
        const check = () => {
          const event = events.at(-1);
          if (event?.type !== 'ack' && event?.type !== 'error') return;
          if (event.clientId !== clientId) return;
          socket.off('message', check);
          resolve(event);
        };
        socket.setMaxListeners(0).on('message', check);
        socket.send(JSON.stringify({type: 'send', bookingId, body, clientId}));
        void closed.then(code => reject(new Error(`The socket closed with ${code}`)));
      }),
  };
}

export type Chat = Awaited<ReturnType<typeof openChat>>;

/** A held booking, 72 hours ahead, between two new students. */
export async function bookedPair(world: World) {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver);
  const {id} = await world.book(rider, trip);
  return {driver, rider, trip, id};
}
