import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {DeadlineHandlers} from '../deadlines/runner';
import type {EventSubscription} from '../events';
import type {Services} from '../services';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What one area of the product adds to the server. */
export interface Feature {
  routes?(app: Api, services: Services): void | Promise<void>;
  deadlines?: DeadlineHandlers;
  /** Run in a lane of their own, so that a fan-out never delays a payment. */
  bulkDeadlines?: DeadlineHandlers;
  subscriptions?: EventSubscription[];
}
