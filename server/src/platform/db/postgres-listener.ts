import {Mutex} from 'async-mutex';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Subscription} from './database';

const RECONNECT_DELAY_MS = 500;

/** One LISTEN connection for the process, opened on first use and reopened when it drops or goes silent. */
export function createListener(connection: pg.ClientConfig, heartbeat: number, log: Logger) {
  const subscriptions: {channel: string; subscription: Subscription}[] = [];
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  const asking = new Mutex();

  /** A connection that fails to answer is ended, and so replaced. */
  const ask = (client: pg.Client, text: string) =>
    asking
      .runExclusive(() => client.query(text))
      .catch(async err => {
        if (!closed) log.warn({err}, 'The notification connection does not answer');
        await client.end();
        throw err;
      });

  const subscribe = (client: pg.Client, channel: string) =>
    ask(client, `listen ${pg.escapeIdentifier(channel)}`);

  async function connect() {
    const client = new pg.Client(connection);
    client.on('error', err => log.warn({err}, 'Lost the notification connection'));
    client.on('end', reconnectSoon);
    client.on('notification', message => {
      for (const {channel, subscription} of subscriptions) {
        if (channel === message.channel) subscription.onMessage(message.payload ?? '');
      }
    });
    await client.connect();
    const heartbeats = setInterval(() => {
      if (!asking.isLocked()) ask(client, 'select').catch(() => undefined);
    }, heartbeat);
    client.on('end', () => clearInterval(heartbeats));
    client.on('end', () => subscriptions.forEach(({subscription}) => subscription.onDrop?.()));
    return client;
  }

  function reconnectSoon() {
    if (closed || retry) return;
    retry = setTimeout(() => {
      retry = undefined;
      resume().catch(reconnectSoon);
    }, RECONNECT_DELAY_MS);
  }

  async function resume() {
    const client = await (current = connect());
    for (const {channel} of subscriptions) await subscribe(client, channel);
    for (const {subscription} of subscriptions) subscription.onReconnect?.();
  }

  return {
    async listen(channel: string, subscription: Subscription) {
      subscriptions.push({channel, subscription});
      await subscribe(await (current ??= connect()), channel);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await current?.then(
        client => client.end(),
        () => undefined,
      );
      for (const {subscription} of subscriptions) await subscription.onClose?.();
    },
  };
}
