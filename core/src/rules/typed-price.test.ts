import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMoney, formatPrice, MAX_PRICE_CENTS, MIN_PRICE_CENTS} from './price';
import {parsePrice} from './typed-price';

const SEEDED = {seed: 1560, numRuns: 500};

test.each([
  [2500, ['25', '$25', '25.', '25.00', ' $ 25 ', '25$', '025', '+25', '25,', '$25.00 USD']],
  [2500, ['USD 25', 'usd25', 'US$25', '25 dollars', '25 Bucks', '$25/seat', '25 per seat']],
  [2500, ['２５', '＄２５．００', '٢٥', '۲۵', '२५', '𝟚𝟝', '\u200e25\u00a0$', '25\n']],
  [2550, ['25.5', '25,50', '25,5', '٢٥٫٥', '２５。５']],
  [1999, ['19.99']],
  [1500, ['15']],
  [6000, ['60']],
])('%i cents is read from %j', (cents, spellings) => {
  for (const typed of spellings) expect(parsePrice(typed), typed).toEqual({cents});
});

test.each([
  [1500, ['14.99', '12', '0', '-20', '−20', '–20', '-$20', '$-20', '.50', '1,5']],
  [6000, ['60.01', '2500', '9'.repeat(30)]],
])('%i cents is offered, and the range named, for %j', (nearestCents, spellings) => {
  for (const typed of spellings) {
    expect(parsePrice(typed), typed).toEqual({
      problem: 'A seat must cost between $15 and $60',
      nearestCents,
    });
  }
});

test.each([
  ['Enter a price', ['', '  ', '$', '.']],
  ['two digits for the cents', ['25.999', '25.500', '25,5000']],
  ['thousands', ['2,500', '25,000', '1,025.50', '٢٥٬٠٠٠']],
  ['in digits', ['2e1', 'twenty', '0x19', '25k', '2⁵', '25½', '25%', '(25)', '--25', 'NaN']],
  ['space', ['2 5', '25 50', '25. 50']],
  ['one decimal point', ['25.5.0', '25..', '1.025,50']],
  ['US dollars', ['€25', '25 £', '25 euros', '2500 cents', '25¢']],
  ['not a range', ['20-25', '$20 to $25']],
  ['too long', ['0'.repeat(100_000) + '25']],
])('the cause "%s" is named', (cause, spellings) => {
  for (const typed of spellings) {
    expect(parsePrice(typed), typed).toEqual({problem: expect.stringContaining(cause)});
  }
});

test('formatting and parsing are inverses for all 4,501 prices', () => {
  const prices = Array.from({length: 4501}, (_, step) => MIN_PRICE_CENTS + step);
  expect(prices.at(-1)).toBe(MAX_PRICE_CENTS);
  for (const format of [formatMoney, formatPrice]) {
    expect(prices.map(cents => parsePrice(format(cents)).cents)).toEqual(prices);
  }
});

test('script, separator, currency and padding never change the amount', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 9999}),
      fc.constantFrom('latn', 'arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide'),
      fc.constantFrom('.', ','),
      fc.constantFrom('#', '$#', ' $ # ', '#$', 'USD #', '# dollars', '\t#\u00a0'),
      (cents, numberingSystem, point, frame) => {
        const digits = new Intl.NumberFormat('en', {numberingSystem, minimumIntegerDigits: 2});
        const amount = digits.format(Math.trunc(cents / 100)) + point + digits.format(cents % 100);
        const legal = cents >= 1500 && cents <= 6000;
        expect(parsePrice(frame.replace('#', amount)).cents).toBe(legal ? cents : undefined);
      },
    ),
    SEEDED,
  );
});

test('any text gives either a problem or a legal price made of exactly the digits typed', () => {
  const priceLike = fc.string({unit: fc.constantFrom(...'0123452345.,$- e'), maxLength: 6});
  fc.assert(
    fc.property(fc.oneof(priceLike, fc.string()), typed => {
      const {cents, problem} = parsePrice(typed);
      if (cents === undefined) return problem !== '';
      const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
      return cents >= 1500 && cents <= 6000 && significant(typed) === significant(String(cents));
    }),
    {...SEEDED, numRuns: 5000},
  );
});
