export const MIN_PRICE_CENTS = 1500;
export const MAX_PRICE_CENTS = 6000;

/** "$40.00": for receipts and sums. */
export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  const dollars = String(Math.trunc(size / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '-' : ''}$${dollars}.${String(size % 100).padStart(2, '0')}`;
}

/** "$40" or "$19.99": for price tags. */
export const formatPrice = (cents: number): string => formatMoney(cents).replace(/\.00$/, '');

export const PRICE_RANGE_MESSAGE = `A seat must cost between ${formatPrice(MIN_PRICE_CENTS)} and ${formatPrice(MAX_PRICE_CENTS)}`;

export const nearestLegalPrice = (cents: number): number =>
  Math.min(MAX_PRICE_CENTS, Math.max(MIN_PRICE_CENTS, cents));

/** The next whole dollar up or down, stopping at the ends of the range. */
export const stepPrice = (cents: number, direction: 1 | -1): number =>
  nearestLegalPrice(((direction > 0 ? Math.floor : Math.ceil)(cents / 100) + direction) * 100);
