import type {Page} from '@playwright/test';
import type {IncomingMessage, Server} from 'node:http';
import type {Socket} from 'node:net';

/** What a browser may download, gzipped, for its first screen and the code that follows it. */
export const FIRST_LOAD_LIMIT = 700_000;

/** Waits for the code that a page asks for half a second after its first screen. Call it before then. */
export const laterCodeOf = (page: Page) =>
  Promise.all(
    [/\/assets\/screens-/, /\/assets\/animated-/].map(async file =>
      (await page.waitForResponse(file)).finished(),
    ),
  );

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
