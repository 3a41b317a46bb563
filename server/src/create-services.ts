import {migrate} from './db/migrate';
import {loadGeography} from './geography';
import {createLocalPush} from './notices/push';
import {createLocalGateway} from './payments/local-gateway';
import {followCampuses} from './schools/campuses';
import {createSecrets} from './secrets';
import type {Services} from './services';

type Parts = Pick<Services, 'settings' | 'database' | 'clock' | 'mailer' | 'log'> & {
  secret: string;
};

/** Migrates the database and wires up what every way of starting shares. */
export async function createServices({secret, ...parts}: Parts): Promise<Services> {
  const {db} = parts.database;
  await migrate(db);
  const services: Services = {
    ...parts,
    db,
    secrets: createSecrets(secret),
    geography: loadGeography(),
    gateway: createLocalGateway(db, parts.clock),
    push: createLocalPush(parts.log),
  };
  await followCampuses(services);
  return services;
}
