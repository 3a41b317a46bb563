import type {Logger} from 'pino';
import type {Clock} from './clock';
import type {EventSubscription} from './events';
import type {Database} from './db/database';
import type {Geography, RoadRoute} from '../geo/geography';
import type {Mailer} from './mail/mailer';
import type {Push} from '../features/notices/push';
import type {PaymentGateway} from '../features/payments/gateway';
import type {Secrets} from './secrets';

export interface Settings {
  mode: 'production' | 'demo' | 'stand-in';
  /** Where students reach this server, with no trailing slash. */
  publicUrl: string;
  /** The rate behind suggested prices. */
  centsPerMile: number;
  /** Where reports are mailed, and where students can write. */
  supportEmail?: string;
}

export const DEFAULT_CENTS_PER_MILE = 15;

/** Everything that logic needs from outside itself. */
export interface Services {
  settings: Settings;
  db: Database;
  clock: Clock;
  secrets: Secrets;
  geography: Geography;
  gateway: PaymentGateway;
  mailer: Mailer;
  push: Push;
  log: Logger;
  /** The usual seat price for a drive, in cents. Call it outside a transaction. */
  suggestPrice(route: Pick<RoadRoute, 'miles' | 'stops'>): Promise<number>;
  subscriptions: EventSubscription[];
}
