import pg from 'pg';
import type {Logger} from 'pino';
import type {Subscription} from './database';

const RECONNECT_DELAY_MS = 500;

/** One LISTEN connection for the process, opened on first use and reopened when it drops. */
export function createListener(connection: pg.ClientConfig, log: Logger) {
  const subscriptions: {channel: string; subscription: Subscription}[] = [];
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const subscribe = (client: pg.Client, channel: string) =>
    client.query(`listen ${pg.escapeIdentifier(channel)}`);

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
