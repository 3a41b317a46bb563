import {pino} from 'pino';
import {buildApp} from '../app';
import {createSettableClock} from '../clock';
import {createServices} from '../create-services';
import {openEmbeddedDatabase} from '../db/embedded';
import {openPostgres} from '../db/postgres';
import {createWorkers} from '../deadlines/workers';
import {createLocalMailer} from '../mail/local-mailer';
import {addStarterSchools} from '../schools/add-starter-schools';
import {randomToken} from '../secrets';
import {DEFAULT_CENTS_PER_MILE} from '../services';
import {addClockRoute} from './clock-route';
import {addFaults} from './faults';
import {addGatewayRoute} from './gateway-route';
import {addOutboxRoute} from './outbox-route';

export interface StandInOptions {
  /** PostgreSQL in place of the in-memory database. */
  databaseUrl?: string;
  secret?: string;
  webRoot?: string;
}

/** The real server with starter schools, no people, and controls for its clock, mail and faults. */
export async function createStandIn({databaseUrl, secret, webRoot}: StandInOptions = {}) {
  const log = pino({level: 'error'});
  const clock = createSettableClock();
  const mailer = createLocalMailer();
  const services = await createServices({
    settings: {
      mode: 'stand-in',
      publicUrl: 'http://127.0.0.1',
      centsPerMile: DEFAULT_CENTS_PER_MILE,
    },
    database: databaseUrl ? openPostgres(databaseUrl, log) : await openEmbeddedDatabase(),
    secret: secret ?? randomToken(),
    clock,
    mailer,
    log,
  });
  await addStarterSchools(services);
  const workers = createWorkers(services);
  const app = await buildApp(services, {
    webRoot,
    extend(api) {
      addFaults(api);
      addClockRoute(api, clock, workers);
      addGatewayRoute(api, services);
      addOutboxRoute(api, mailer, workers);
    },
  });
  return {
    app,
    services,
    clock,
    workers,
    /** Listens on loopback, starts the deadlines and gives the address. */
    async listen(port = 0): Promise<string> {
      services.settings.publicUrl = await app.listen({host: '127.0.0.1', port});
      workers.start();
      return services.settings.publicUrl;
    },
    async close(): Promise<void> {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await workers.stop();
      await services.database.close();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof createStandIn>>;
