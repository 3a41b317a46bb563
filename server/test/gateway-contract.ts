import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import type {Outcome, PaymentGateway} from '../src/features/payments/gateway';

/** A gateway in its test mode, with its own tokens for each kind of card and bank. */
export interface GatewayUnderTest {
  gateway: PaymentGateway;
  cards: {good: string; declined: string; losesAnswer: string};
  banks: {good: string; failing: string};
  /** Moves the gateway's test clock. */
  goTo(instant: Date): unknown;
}

const DECLINED = {status: 'declined'};
const request = (amountCents = 4000) => ({key: randomUUID(), bookingId: randomUUID(), amountCents});

function succeeded(outcome: Outcome | undefined) {
  if (outcome?.status !== 'succeeded') throw new Error(`Expected success: ${outcome?.status}`);
  return outcome;
}

/** What the server relies on. Every gateway must pass it. */
export function testGatewayContract(name: string, setUp: () => GatewayUnderTest): void {
  async function held() {
    const {gateway, cards} = setUp();
    const {ref, terms} = succeeded(await gateway.hold({...request(), card: cards.good}));
    if (!terms) throw new Error('A hold must come with its terms');
    return {gateway, terms, onHold: (cents?: number) => ({...request(cents), holdId: ref})};
  }

  describe(`${name} keeps the gateway contract`, () => {
    test('it knows its tokens from card numbers and card references', async () => {
      const {gateway, terms} = await held();
      expect(Object.values(setUp().cards).map(gateway.isCardToken)).not.toContain(false);
      const others = ['4242424242424242', '4242 4242 4242 4242', terms.cardRef, ''];
      expect(others.map(gateway.isCardToken)).not.toContain(true);
      expect(await gateway.connectBank('000123456789')).toBeUndefined();
      const account = (await gateway.connectBank(setUp().banks.good)) ?? '';
      expect(await gateway.bankName(account)).toMatch(/\w/);
    });

    test('a key gives one outcome, however often it is sent or looked up', async () => {
      const {gateway, cards} = setUp();
      for (const card of [cards.good, cards.declined]) {
        const hold = {...request(), card};
        expect(await gateway.lookUp(hold.key)).toBeUndefined();
        const [first, twin] = await Promise.all([gateway.hold(hold), gateway.hold(hold)]);
        expect(first.status).toBe(card === cards.good ? 'succeeded' : 'declined');
        expect([twin, await gateway.lookUp(hold.key)]).toEqual([first, first]);
      }
    });

    test('a hold whose answer was lost can be looked up', async () => {
      const {gateway, cards} = setUp();
      const hold = {...request(), card: cards.losesAnswer};
      await expect(gateway.hold(hold)).rejects.toThrow();
      expect(succeeded(await gateway.lookUp(hold.key)).terms).toBeDefined();
    });

    test('a hold is captured once, for no more than it holds', async () => {
      const {gateway, onHold} = await held();
      expect(await gateway.capture(onHold(4001))).toEqual(DECLINED);
      const part = onHold(1200);
      expect(succeeded(await gateway.capture(part))).toEqual(await gateway.capture(part));
      expect(await gateway.capture(onHold(100))).toEqual(DECLINED);
      expect(await gateway.void(onHold())).toEqual(DECLINED);
    });

    test('a voided hold cannot be captured', async () => {
      const {gateway, onHold} = await held();
      succeeded(await gateway.void(onHold()));
      expect(await gateway.capture(onHold())).toEqual(DECLINED);
    });

    test('only captured money is refunded, once', async () => {
      const {gateway, onHold} = await held();
      expect(await gateway.refund(onHold())).toEqual(DECLINED);
      succeeded(await gateway.capture(onHold(1200)));
      expect(await gateway.refund(onHold(1201))).toEqual(DECLINED);
      const refund = onHold(1200);
      expect(succeeded(await gateway.refund(refund))).toEqual(await gateway.refund(refund));
      expect(await gateway.refund(onHold(1))).toEqual(DECLINED);
    });

    test('a lapsed hold cannot be captured, but can be voided and its card held again', async () => {
      const {gateway, terms, onHold} = await held();
      await setUp().goTo(new Date(terms.expiresAt));
      expect(await gateway.capture(onHold())).toEqual(DECLINED);
      succeeded(await gateway.void(onHold()));
      succeeded(await gateway.hold({...request(), card: terms.cardRef}));
    });

    test('a payout reaches a good bank once and is declined by a failing one', async () => {
      const {gateway, banks} = setUp();
      const to = async (bank: string) => ({
        ...request(),
        accountId: String(await gateway.connectBank(bank)),
      });
      const payout = await to(banks.good);
      const first = succeeded(await gateway.createPayout(payout));
      expect(await gateway.createPayout(payout)).toEqual(first);
      expect(await gateway.createPayout(await to(banks.failing))).toEqual(DECLINED);
    });
  });
}
