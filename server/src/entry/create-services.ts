import {migrate} from '../platform/db/migrate';
import {loadGeography} from '../geo/geography';
import {createLocalPush} from '../features/notices';
import {createLocalGateway} from '../features/payments';
import {followCampuses} from '../features/members/schools/campuses';
import {suggestPrice} from '../features/pricing';
import {createSecrets} from '../platform/secrets';
import type {Services} from '../platform/services';
import {features} from './features';

type Parts = Pick<Services, 'settings' | 'db' | 'clock' | 'mailer' | 'log'> & {
  secret: string;
};

/** Adds the services that query `db`. Call it again to have the same services use another. */
export function bindServices(parts: Omit<Services, 'gateway' | 'suggestPrice'>): Services {
  const services: Services = {
    ...parts,
    gateway: createLocalGateway(parts.db, parts.clock),
    suggestPrice: async route => (await suggestPrice(services, route)).suggestedPriceCents,
  };
  return services;
}

/** Migrates the database and wires up what every way of starting shares. */
export async function createServices({secret, ...parts}: Parts): Promise<Services> {
  await migrate(parts.db);
  const services = bindServices({
    ...parts,
    secrets: createSecrets(secret),
    geography: loadGeography(),
    push: createLocalPush(parts.log),
    subscriptions: features.flatMap(({subscriptions = []}) => subscriptions),
  });
  await followCampuses(services);
  return services;
}
