import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** A proxy before a test's database, whose connections can go silent without closing. */
export async function startStallingProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port)};
  const links = new Set<{client: Socket; server: Socket; sent: string}>();
  let trigger: string | undefined;

  const stall = ({client, server}: {client: Socket; server: Socket}) => {
    client.unpipe().pause();
    server.unpipe().pause();
  };

  const proxy = createServer(client => {
    const link = {client, server: connect(target), sent: ''};
    links.add(link);
    client.on('data', bytes => {
      link.sent += bytes;
      if (!trigger || !bytes.includes(trigger)) return;
      trigger = undefined;
      stall(link);
    });
    for (const socket of [client, link.server]) socket.on('error', () => undefined);
    client.pipe(link.server).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.port = String((proxy.address() as AddressInfo).port);

  return {
    url: url.href,
    /** Stalls the next connection to send this text, before it gets its answer. */
    stallNext: (text: string) => void (trigger = text),
    /** Stalls each connection that has sent this text. */
    stallPast(text: string) {
      for (const link of links) if (link.sent.includes(text)) stall(link);
    },
    close() {
      proxy.close();
      for (const {client, server} of links) [client, server].forEach(socket => socket.destroy());
    },
  };
}
