import type {Selectable} from 'kysely';
import type {BookingRow, Locked} from '../rides/bookings/locked';
import type {Tables} from '../../platform/db/tables';
import type {Services} from '../../platform/services';
import type {Outcome} from './gateway';
import {settleSoon} from './settlement-deadline';

export type Operation = Selectable<Tables['paymentOperations']>;
export type Intent = Pick<Operation, 'kind' | 'target' | 'amountCents'> & {platformCents?: number};

/** Stores what is about to be asked of the gateway, with the deadline that would finish it. */
export async function beginOperation({trx, now}: Locked, booking: BookingRow, intent: Intent) {
  await settleSoon(trx, booking.id);
  return trx
    .insertInto('paymentOperations')
    .values({...intent, bookingId: booking.id, createdAt: now})
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const pendingOperation = ({trx}: Locked, booking: BookingRow) =>
  trx
    .selectFrom('paymentOperations')
    .selectAll()
    .where('bookingId', '=', booking.id)
    .where('status', '=', 'pending')
    .executeTakeFirst();

function call({gateway, secrets}: Services, operation: Operation): Promise<Outcome> {
  const {id: key, bookingId, amountCents, target} = operation;
  const request = {key, bookingId, amountCents};
  switch (operation.kind) {
    case 'capture':
    case 'void':
    case 'refund':
      return gateway[operation.kind]({...request, holdId: target});
    case 'payout':
      return gateway.createPayout({...request, accountId: target});
    default:
      return gateway.hold({...request, card: secrets.unseal(target)});
  }
}

export interface Errand {
  operation: Operation;
  /** It was found pending, so the gateway may already have it. */
  resumed?: boolean;
}

/** Undefined when the gateway gave no answer. Never call it inside a transaction. */
export async function send(services: Services, {operation, resumed}: Errand) {
  try {
    const known = resumed ? await services.gateway.lookUp(operation.id) : undefined;
    return known ?? (await call(services, operation));
  } catch (err) {
    const {id: key, kind, bookingId} = operation;
    services.log.warn({err, key, kind, bookingId}, 'The gateway gave no answer');
    return undefined;
  }
}
