import {MINUTE, SECOND, shift} from '@carpool/core';
import {sql, type Selectable} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {Db} from '../../platform/db/database';
import type {Tables} from '../../platform/db/tables';
import {writeTogether, type Write} from '../../platform/db/write-together';
import {AT_ONCE, scheduleWrite} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import type {Outcome} from './gateway';
import type {PaymentContext} from './order';

type OperationRow = Selectable<Tables['paymentOperations']>;
export type Intent = Pick<OperationRow, 'kind' | 'target' | 'amountCents'> & {
  platformCents?: number;
};
export type Operation = Required<Intent> & Pick<OperationRow, 'id' | 'bookingId' | 'unanswered'>;

/** A stored operation, ready to be sent. */
export interface Attempt {
  operation: Operation;
  /** It was found pending, so the gateway may already have it. */
  resumed?: boolean;
}

/** Stores what is about to be asked of the gateway, with the deadline that finishes it after a crash. */
export async function beginOperation(
  {trx, now}: PaymentContext,
  bookingId: string,
  intent: Intent,
  ...alongside: Write[]
): Promise<Attempt> {
  const operation = {id: randomUUID(), bookingId, platformCents: 0, unanswered: 0, ...intent};
  await writeTogether(trx, [
    ...alongside,
    trx.insertInto('paymentOperations').values({...operation, createdAt: now}),
    scheduleWrite(trx, 'settle_booking', bookingId, AT_ONCE),
  ]);
  return {operation};
}

/** SQL, for a query on bookings: the one operation that still awaits its answer, if any. */
export const pendingOperationId = sql<string | null>`(
  select id from payment_operations where booking_id = bookings.id and status = 'pending')`;

export async function operationStatus(db: Db, id: string) {
  const {status} = await db
    .selectFrom('paymentOperations')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return status;
}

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

/** Undefined when the gateway gave no answer. Never call it inside a transaction. */
export async function send(services: Services, {operation, resumed}: Attempt) {
  try {
    const known = resumed ? await services.gateway.lookUp(operation.id) : undefined;
    return known ?? (await call(services, operation));
  } catch (err) {
    const {id: key, kind, bookingId} = operation;
    services.log.warn({err, key, kind, bookingId}, 'The gateway gave no answer');
    return undefined;
  }
}

/** Gives the time to look a pending operation up again. */
export async function recordNoAnswer({trx, now}: PaymentContext, {id, unanswered}: Operation) {
  await trx
    .updateTable('paymentOperations')
    .set({unanswered: unanswered + 1})
    .where('id', '=', id)
    .execute();
  return shift(now, Math.min(SECOND * (2 ** unanswered - 1), 10 * MINUTE));
}
