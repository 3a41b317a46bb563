import {HOLD_LIFE, shift} from '@carpool/core';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {Clock} from '../../platform/clock';
import type {Db} from '../../platform/db/database';
import type {Write} from '../../platform/db/write-together';
import type {GatewayRequest, Outcome, PaymentGateway} from './gateway';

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
const succeeded = (prefix: string): Outcome => ({status: 'succeeded', ref: newRef(prefix)});

/** A gateway that takes test tokens and moves no real money. It commits apart from its caller. */
export function createLocalGateway(db: Db, clock: Clock): PaymentGateway {
  const lookUp = async (key: string) =>
    (
      await db
        .selectFrom('localGatewayRequests')
        .select('outcome')
        .where('key', '=', key)
        .executeTakeFirst()
    )?.outcome ?? undefined;

  /** Declines if `change` finds no row. A repeated key fails the whole statement, and so undoes it. */
  async function once(kind: string, request: GatewayRequest, outcome: Outcome, change?: Write) {
    const {key, bookingId, amountCents} = request;
    try {
      const {rows} = await sql<{outcome: Outcome}>`
        with changed as (${change ?? sql`select`})
        insert into local_gateway_requests values (${key}, ${kind}, ${bookingId}, ${amountCents},
          (case when exists (select from changed) then ${JSON.stringify(outcome)}
            else ${JSON.stringify(DECLINED)} end)::jsonb)
        returning outcome`.execute(db);
      return rows[0]?.outcome ?? DECLINED;
    } catch (error) {
      const first = await lookUp(key);
      if (!first) throw error;
      return first;
    }
  }

  const changeHold = (holdId: string) =>
    db.updateTable('localGatewayHolds').where('id', '=', holdId).returning('id');

  return {
    isTest: true,
    lookUp,
    isCardToken: text => CARD_TOKENS.has(text),

    async connectBank(bankToken) {
      const account = BANK_ACCOUNTS.get(bankToken);
      return account && newRef(account);
    },

    bankName: async accountId =>
      accountId.startsWith(FAILING_ACCOUNT)
        ? 'Closed test account ···· 1113'
        : 'Test Bank ···· 6789',

    async hold(request) {
      const {bookingId, amountCents, card} = request;
      const cardRef = CARD_REFS.get(card);
      if (!cardRef) return once('hold', request, DECLINED);
      const [id, expiresAt] = [newRef('hold'), shift(clock.now(), HOLD_LIFE)];
      const outcome = await once(
        'hold',
        request,
        {status: 'succeeded', ref: id, terms: {cardRef, expiresAt: expiresAt.toISOString()}},
        db
          .insertInto('localGatewayHolds')
          .values({id, bookingId, amountCents, expiresAt})
          .returning('id'),
      );
      if (card === 'tok_timeout') throw new Error('The gateway timed out');
      return outcome;
    },

    capture(request) {
      const change = changeHold(request.holdId)
        .set({state: 'captured', capturedCents: request.amountCents})
        .where('state', '=', 'held')
        .where('expiresAt', '>', clock.now())
        .where('amountCents', '>=', request.amountCents);
      return once('capture', request, succeeded('capture'), change);
    },

    void(request) {
      const change = changeHold(request.holdId)
        .set({state: sql`case when expires_at > ${clock.now()} then 'voided' else state end`})
        .where('state', 'in', ['held', 'voided']);
      return once('void', request, succeeded('void'), change);
    },

    refund(request) {
      const refundedCents = sql<number>`refunded_cents + ${request.amountCents}`;
      const change = changeHold(request.holdId)
        .set({state: 'refunded', refundedCents})
        .where('capturedCents', '>=', refundedCents);
      return once('refund', request, succeeded('refund'), change);
    },

    createPayout: request =>
      once(
        'payout',
        request,
        request.accountId.startsWith(FAILING_ACCOUNT) ? DECLINED : succeeded('payout'),
      ),
  };
}
