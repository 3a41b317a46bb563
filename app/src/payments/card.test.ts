import fc from 'fast-check';
import {noteServerTime} from '../api/serverClock';
import {cardTokenSchema, digitsOf, TEST_CARDS, testCard, tidyCardNumber, tidyExpiry} from './card';

beforeEach(() => noteServerTime('2027-02-15T15:00:00Z'));

const parse = (typed: object) =>
  cardTokenSchema.safeParse({...testCard('4242424242424242'), ...typed});
const problemWith = (typed: object) => parse(typed).error?.issues[0]?.message;
const keyByKey = (keys: string) => [...keys].reduce((text, key) => tidyExpiry(text + key), '');

test.each(TEST_CARDS)('$number becomes $token and nothing more', ({number, token}) => {
  expect(parse({number}).data).toBe(token);
});

test.each(['4242-4242-4242-4242', ' 4242424242424242\n', '４２４２ 4242 4242 4242'])(
  'reads %j as the test card',
  number => expect(parse({number}).data).toBe('tok_ok'),
);

test.each([
  [{number: ''}, /Enter the card number/],
  [{number: '4242 4242'}, /too short/],
  [{number: '4242 4242 4242 4241'}, /typo/],
  [{number: '5555 5555 5555 4444'}, /Only test cards/],
  [{expiry: '12'}, /MM\/YY/],
  [{expiry: '13/29'}, /month/],
  [{expiry: '01/27'}, /expired/],
  [{expiry: '01/99'}, /year/],
  [{cvc: '12'}, /3 or 4 digits/],
])('refuses %j with the reason', (typed, reason) => {
  expect(problemWith(typed)).toMatch(reason);
});

test('a card is good through its last month', () => {
  expect(problemWith({expiry: '02/27'})).toBeUndefined();
});

test.each([
  ['429', '04/29'],
  ['4/29', '04/29'],
  ['1/29', '01/29'],
  ['1229', '12/29'],
  ['12 / 29', '12/29'],
  ['04-2029', '04/2029'],
])('the expiry %j, typed or pasted, reads %j', (typed, tidied) => {
  expect([tidyExpiry(typed), keyByKey(typed)]).toEqual([tidied, tidied]);
  expect(problemWith({expiry: tidied})).toBeUndefined();
});

test('tidying keeps the digits, settles at once and never traps the delete key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9 /-]{0,19}$/), typed => {
      expect(digitsOf(tidyCardNumber(typed))).toBe(digitsOf(typed));
      for (const tidy of [tidyCardNumber, tidyExpiry]) {
        const text = tidy(typed);
        expect(tidy(text)).toBe(text);
        if (text) expect(tidy(text.slice(0, -1)).length).toBeLessThan(text.length);
      }
    }),
    {seed: 1},
  );
});
