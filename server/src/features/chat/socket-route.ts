import {CHAT_PROTOCOL, idParamsSchema, SECOND} from '@carpool/core';
import websocket from '@fastify/websocket';
import type {Socket} from 'node:net';
import {PUBLIC} from '../../platform/http/authentication';
import type {Api} from '../../platform/http/feature';
import type {Services} from '../../platform/services';
import {identify} from './admission';
import type {Admission} from './connection';
import {createHub} from './hub';
import {HANDSHAKE_TIMEOUT, MAX_FRAME_BYTES} from './limits';
import {latestMessageId} from './messages';
import {loadOpenThread} from './thread';

const GOING_AWAY = 1001;

export async function addSocketRoute(app: Api, services: Services): Promise<void> {
  const hub = await createHub(services);

  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: offered => offered.has(CHAT_PROTOCOL) && CHAT_PROTOCOL,
    },
    // An oversized or garbled frame is the sender's fault, and ws has already begun to close.
    errorHandler: (err, _socket, request) => request.log.debug({err}, 'Bad chat frame'),
    async preClose() {
      for (const socket of app.websocketServer.clients) {
        socket.close(GOING_AWAY);
        setTimeout(() => socket.terminate(), SECOND).unref();
      }
      app.websocketServer.close();
      await hub.stop();
    },
  });
  // Node stops watching a connection that asks to upgrade, even one that is then refused.
  app.server.prependListener('upgrade', (_request, socket: Socket) =>
    socket.setTimeout(HANDSHAKE_TIMEOUT, () => socket.destroy()),
  );

  app.decorateRequest('admission');
  app.get(
    '/bookings/:id/chat',
    {
      ...PUBLIC,
      websocket: true,
      schema: {params: idParamsSchema},
      async preHandler(request) {
        const user = await identify(services, request);
        const thread = await loadOpenThread(services, user);
        // Read before the socket opens, so that a fetch made once it is open leaves no gap.
        const after = await latestMessageId(services.db, thread.bookingId);
        request.setDecorator<Admission>('admission', {user, thread, after});
      },
    },
    (socket, request) => hub.join(socket, request.getDecorator<Admission>('admission')),
  );
}
