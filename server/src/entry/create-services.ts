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

/** Migrates the database and wires up what every way of starting shares. */
export async function createServices({secret, ...parts}: Parts): Promise<Services> {
  const {db} = parts;
  await migrate(db);
  const services: Services = {
    ...parts,
    secrets: createSecrets(secret),
    geography: loadGeography(),
    gateway: createLocalGateway(db, parts.clock),
    push: createLocalPush(parts.log),
    suggestPrice: async route => (await suggestPrice(services, route)).suggestedPriceCents,
    subscriptions: features.flatMap(({subscriptions = []}) => subscriptions),
  };
  await followCampuses(services);
  return services;
}
