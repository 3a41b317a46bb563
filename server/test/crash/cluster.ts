import {productionSettings} from '../command';
import {startMailbox} from '../mailbox';
import {freePort, startPostgres} from '../postgres';
import {createWorld} from '../world';
import {ServerProcess} from './server-process';

/**
 * Two production servers, started at once on an empty database, with a mail server. `world` shares
 * the database to set scenes and read results. It runs no deadlines: those are the servers' work.
 */
export async function startCluster() {
  const postgres = await startPostgres({fsync: 'on'});
  const smtpPort = await freePort();
  const mailbox = await startMailbox(smtpPort);
  const databaseUrl = await postgres.createDatabase();
  const settings = {...productionSettings(databaseUrl, smtpPort), TRUST_PROXY: 'loopback'};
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
    const world = await createWorld({databaseUrl, secret: settings.SECRET});
    world.clock.release();
    world.services.log.level = 'silent';
    return {postgres, servers, mailbox, world, close: () => world.close().finally(remove)};
  } catch (error) {
    remove();
    throw error;
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
