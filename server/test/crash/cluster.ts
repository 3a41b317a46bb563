import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {freePort, startPostgres} from '../postgres';
import {createWorld} from '../world';
import {ServerProcess} from './server-process';

const secret = 'shared by every process in the cluster';

async function startMailbox() {
  const recipients: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, {envelope}, done) =>
      stream.resume().on('end', () => {
        recipients.push(...envelope.rcptTo.map(({address}) => address));
        done();
      }),
  });
  // Killed servers reset their connections.
  smtp.on('error', () => undefined);
  const port = await freePort();
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {url: `smtp://127.0.0.1:${port}`, recipients, close: () => smtp.close()};
}

/**
 * Two production servers, started at once on an empty database, with a mail server. `world` shares
 * the database to set scenes and read results. It runs no deadlines: those are the servers' work.
 */
export async function startCluster() {
  const [postgres, mailbox] = [await startPostgres({fsync: 'on'}), await startMailbox()];
  const databaseUrl = await postgres.createDatabase();
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'carpool@example.edu',
    PUBLIC_URL: 'https://carpool.example.edu',
    SECRET: secret,
    TRUST_PROXY: 'loopback',
  };
  const servers = [new ServerProcess(settings), new ServerProcess(settings)] as const;
  /** Does all that matters before its first wait, so that it can run as the process exits. */
  function remove() {
    process.off('exit', remove);
    for (const server of servers) void server.kill();
    mailbox.close();
    postgres.remove();
  }
  process.on('exit', remove);

  try {
    await Promise.all(servers.map(server => server.start()));
    const world = await createWorld({databaseUrl, secret});
    world.clock.release();
    world.services.log.level = 'silent';
    return {postgres, servers, mailbox, world, close: () => world.close().finally(remove)};
  } catch (error) {
    remove();
    throw error;
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
