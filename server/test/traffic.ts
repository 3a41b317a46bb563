import type {IncomingMessage, Server} from 'node:http';
import type {Socket} from 'node:net';

/** What a browser may download, gzipped, to draw its first screen. */
export const FIRST_LOAD_LIMIT = 700_000;

/** The bytes that a server sends during some work, as if its clients took only this encoding. */
export async function bytesSent(
  server: Server,
  encoding: 'gzip' | 'br',
  work: () => Promise<unknown>,
): Promise<number> {
  const sentBefore = new Map<Socket, number>();
  const watch = ({headers, socket}: IncomingMessage) => {
    headers['accept-encoding'] = encoding;
    if (!sentBefore.has(socket)) sentBefore.set(socket, socket.bytesWritten);
  };
  server.prependListener('request', watch);
  await work().finally(() => server.off('request', watch));
  return [...sentBefore].reduce((sum, [socket, before]) => sum + socket.bytesWritten - before, 0);
}
