import {nearestLegalPrice, PRICE_RANGE_MESSAGE} from './price';

type TypedPrice =
  | {cents: number; problem?: undefined; nearestCents?: undefined}
  /** `nearestCents` is offered when the only fault is the range. */
  | {cents?: undefined; problem: string; nearestCents?: number};

const MAX_TYPED_LENGTH = 40;

const DIGIT = /\p{Nd}/u;
const DOLLARS_BEFORE = /^(usd? ?\$|\$ ?usd?|usd|\$) ?/;
const DOLLARS_AFTER = / ?(usd? ?\$|\$ ?usd?|usd|\$|(us )?dollars?|bucks)$/;
const PER_SEAT = / ?((\/ ?|per |a )(seat|person)|each)$/;
const SIGN = /^[-+] ?/;
const AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const DIGITS_ONLY = 'Write the price in digits, like 25 or 19.99';

/** The first that fits says why text is not an amount. */
const CAUSES: [RegExp, string][] = [
  [/(?!\$)\p{Sc}|eur|gbp|cad|pound|peso|rupee|yen|cent/u, 'Give the price in US dollars, like 25'],
  [/\d ?(-|to|or) ?\$?\d/, 'Enter one price, not a range'],
  [/^[\d.,]+( [\d.,]+)+$/, 'Remove the space inside the number'],
  [/^\d+([,']\d{3})+(\.\d*)?$/, `That reads as thousands of dollars. ${PRICE_RANGE_MESSAGE}.`],
  [/^\d*[.,]\d{3,}$/, 'Use at most two digits for the cents, like 25.99'],
  [/^\d*([.,]\d*){2,}$/, 'Use just one decimal point, like 25.50'],
];

/** Unicode sets out every script's digits in runs of ten, from zero. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

/** The same text as a US keyboard would have typed it. */
const inPlainCharacters = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[٫。]/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/،/g, ',')
    .replace(/\s+/g, ' ')
    .trim();

/** Reads a seat price as people type or paste it. It never rounds, and never guesses. */
export function parsePrice(typed: string): TypedPrice {
  if (typed.trim().length > MAX_TYPED_LENGTH) return {problem: 'That is too long to be a price'};
  // Normalising would turn 2⁵ into 25.
  if (/\p{No}/u.test(typed)) return {problem: DIGITS_ONLY};

  const text = inPlainCharacters(typed);
  const bare = text.replace(PER_SEAT, '').replace(DOLLARS_AFTER, '');
  const signed = bare.replace(/^([-+]) ?\$/, '$1').replace(DOLLARS_BEFORE, '');
  const amount = signed.replace(SIGN, '');
  if (/^[.,]?$/.test(amount)) return {problem: 'Enter a price'};

  const [matched, dollars = '', fraction = ''] = AMOUNT.exec(amount) ?? [];
  if (!matched) return {problem: CAUSES.find(([shape]) => shape.test(amount))?.[1] ?? DIGITS_ONLY};

  const size = Number(dollars + fraction.padEnd(2, '0'));
  const cents = signed.startsWith('-') ? -size : size;
  const nearestCents = nearestLegalPrice(cents);
  return cents === nearestCents ? {cents} : {problem: PRICE_RANGE_MESSAGE, nearestCents};
}
