import type {WebSocket} from '@fastify/websocket';
import {ApiError} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {createConnection, refuse, type Admission, type Connection} from './connection';
import {HEARTBEAT_INTERVAL, MAX_SOCKETS_PER_STUDENT} from './limits';

/**
 * This process's sockets. A notification carries only the id of a booking or a student, and wakes
 * their sockets to look at the database, so one that is repeated or late does no harm.
 */
export async function createHub(services: Services) {
  const connections = new Set<Connection>();
  const bySubject = new Map<string, Set<Connection>>();

  await services.db.listen('chat', {
    onMessage: id => bySubject.get(id)?.forEach(({wake}) => wake()),
    onReconnect: () => connections.forEach(({wake}) => wake()),
  });
  const heartbeats = setInterval(
    () => connections.forEach(({heartbeat}) => heartbeat()),
    HEARTBEAT_INTERVAL,
  ).unref();

  const socketsOf = (id: string) =>
    [...(bySubject.get(id) ?? [])].filter(({viewerId}) => viewerId === id).length;

  return {
    join(socket: WebSocket, admission: Admission) {
      const {bookingId, viewerId, otherId} = admission.thread;
      if (socketsOf(viewerId) >= MAX_SOCKETS_PER_STUDENT) {
        return refuse(
          socket,
          new ApiError(429, 'too_many_sockets', 'You have too many chats open'),
        );
      }
      const connection = createConnection(services, socket, admission);
      const subjects = [bookingId, viewerId, otherId];
      connections.add(connection);
      for (const id of subjects)
        bySubject.set(id, (bySubject.get(id) ?? new Set()).add(connection));
      socket.on('close', () => {
        for (const id of subjects) {
          const watchers = bySubject.get(id);
          watchers?.delete(connection);
          if (watchers?.size === 0) bySubject.delete(id);
        }
        void connection.settled().then(() => connections.delete(connection));
      });
      // For whatever happened during the handshake.
      connection.wake();
    },
    /** Waits for messages that are being stored. */
    async stop() {
      clearInterval(heartbeats);
      await Promise.all([...connections].map(({settled}) => settled()));
    },
  };
}
