import type {Db} from './db/database';
import type {Services} from './services';

/** Runs in the transaction that caused the event, so a throw undoes it. Slow work sets a deadline. */
type EventHandler<Payload> = (services: Services, trx: Db, event: Payload) => Promise<void>;

/** What a feature lists in its `subscriptions`. */
export interface EventSubscription {
  event: symbol;
  handler: EventHandler<never>;
}

/** Lets a feature set off work in features above it, without importing them. */
export function defineEvent<Payload>() {
  const event = Symbol();
  return {
    subscribe: (handler: EventHandler<Payload>): EventSubscription => ({event, handler}),

    /** Runs the handlers one after another, in the order of the features. */
    async emit(services: Services, trx: Db, payload: Payload): Promise<void> {
      for (const subscription of services.subscriptions) {
        if (subscription.event !== event) continue;
        await (subscription.handler as EventHandler<Payload>)(services, trx, payload);
      }
    },
  };
}
