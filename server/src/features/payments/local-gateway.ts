import {DAY, shift} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import type {Clock} from '../../platform/clock';
import type {Db, Trx} from '../../platform/db/database';
import type {GatewayRequest, Outcome, PaymentGateway} from './gateway';

const HOLD_LIFE = 7 * DAY;
const DECLINED: Outcome = {status: 'declined'};

const CARD_TOKENS = new Set(['tok_ok', 'tok_declined', 'tok_timeout', 'tok_declines_later']);
/** The cards that can be held, each with the reference that its hold gives back. */
const CARD_REFS = new Map([
  ['tok_ok', 'card_ok'],
  ['tok_timeout', 'card_ok'],
  ['tok_declines_later', 'card_declined'],
  ['card_ok', 'card_ok'],
]);
const FAILING_ACCOUNT = 'acct_failing';
const BANK_ACCOUNTS = new Map([
  ['btok_ok', 'acct_ok'],
  ['btok_failing', FAILING_ACCOUNT],
]);

const newRef = (prefix: string) => `${prefix}_${randomUUID()}`;
const outcomeOf = (done: boolean, prefix: string): Outcome =>
  done ? {status: 'succeeded', ref: newRef(prefix)} : DECLINED;

const findOutcome = async (db: Db, key: string) =>
  (
    await db
      .selectFrom('localGatewayRequests')
      .select('outcome')
      .where('key', '=', key)
      .executeTakeFirst()
  )?.outcome ?? undefined;

/** A gateway that takes test tokens and moves no real money. It commits apart from its caller. */
export function createLocalGateway(db: Db, clock: Clock): PaymentGateway {
  const once = (
    kind: string,
    {key, bookingId, amountCents}: GatewayRequest,
    work: (trx: Trx) => Promise<Outcome>,
  ) =>
    db.transaction().execute(async trx => {
      // A twin request waits here until the first has committed.
      const first = await trx
        .insertInto('localGatewayRequests')
        .values({key, kind, bookingId, amountCents})
        .onConflict(existing => existing.doNothing())
        .returning('key')
        .executeTakeFirst();
      if (!first) return (await findOutcome(trx, key)) ?? DECLINED;
      const outcome = await work(trx);
      await trx.updateTable('localGatewayRequests').set({outcome}).where('key', '=', key).execute();
      return outcome;
    });

  const changeHold = (trx: Trx, holdId: string) =>
    trx.updateTable('localGatewayHolds').where('id', '=', holdId).returning('id');

  return {
    isCardToken: text => CARD_TOKENS.has(text),

    async connectBank(bankToken) {
      const account = BANK_ACCOUNTS.get(bankToken);
      return account && newRef(account);
    },

    async hold(request) {
      const outcome = await once('hold', request, async trx => {
        const cardRef = CARD_REFS.get(request.card);
        if (!cardRef) return DECLINED;
        const {bookingId, amountCents} = request;
        const [id, expiresAt] = [newRef('hold'), shift(clock.now(), HOLD_LIFE)];
        await trx
          .insertInto('localGatewayHolds')
          .values({id, bookingId, amountCents, expiresAt})
          .execute();
        return {status: 'succeeded', ref: id, terms: {cardRef, expiresAt: expiresAt.toISOString()}};
      });
      if (request.card === 'tok_timeout') throw new Error('The gateway timed out');
      return outcome;
    },

    capture: request =>
      once('capture', request, async trx => {
        const captured = await changeHold(trx, request.holdId)
          .set({state: 'captured', capturedCents: request.amountCents})
          .where('state', '=', 'held')
          .where('expiresAt', '>', clock.now())
          .where('amountCents', '>=', request.amountCents)
          .execute();
        return outcomeOf(captured.length > 0, 'capture');
      }),

    void: request =>
      once('void', request, async trx => {
        const released = await changeHold(trx, request.holdId)
          .set(row => ({
            state: row
              .case()
              .when('expiresAt', '>', clock.now())
              .then('voided' as const)
              .else(row.ref('state'))
              .end(),
          }))
          .where('state', 'in', ['held', 'voided'])
          .execute();
        return outcomeOf(released.length > 0, 'void');
      }),

    refund: request =>
      once('refund', request, async trx => {
        const refunded = await changeHold(trx, request.holdId)
          .set(row => ({
            state: 'refunded',
            refundedCents: row('refundedCents', '+', request.amountCents),
          }))
          .where(row =>
            row(row('refundedCents', '+', request.amountCents), '<=', row.ref('capturedCents')),
          )
          .execute();
        return outcomeOf(refunded.length > 0, 'refund');
      }),

    createPayout: request =>
      once('payout', request, async () =>
        outcomeOf(!request.accountId.startsWith(FAILING_ACCOUNT), 'payout'),
      ),

    lookUp: key => findOutcome(db, key),
  };
}
