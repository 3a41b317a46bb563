import {isGoodPrice, toWholeDollars} from './fair-price';
import {MAX_PRICE_CENTS, MIN_PRICE_CENTS, nearestLegalPrice} from './price';

export interface SeatPrice {
  priceCents: number;
  partWayFares: boolean;
}

/** How far a rider goes, and how far the whole trip does. */
export interface LegMiles {
  legMiles: number;
  tripMiles: number;
}

type Milestone = {miles: number};

/** Takes a trip's stops and two of them, in driving order. */
export const milesBetween = (
  stops: readonly Milestone[],
  pickup: Milestone,
  dropoff: Milestone,
): LegMiles => ({legMiles: dropoff.miles - pickup.miles, tripMiles: stops.at(-1)!.miles});

// In whole tenths of a mile, so that a float's error can't round half of $40 up to $21.
const shareOf = (cents: number, {legMiles, tripMiles}: LegMiles) =>
  (cents * Math.round(legMiles * 10)) / Math.round(tripMiles * 10);

/**
 * What a rider pays. With part-way fares it is her share of the seat price by miles, rounded up to
 * a dollar, never under the lowest legal price and never over the seat price.
 */
export function fareFor({priceCents, partWayFares}: SeatPrice, miles: LegMiles): number {
  if (!partWayFares) return priceCents;
  const share = Math.ceil(shareOf(priceCents, miles) / 100) * 100;
  return Math.min(priceCents, Math.max(MIN_PRICE_CENTS, share));
}

/** A trip's suggested price before the $60 limit, so that half of a long trip isn't judged by $30. */
export const usualPrice = (suggestedCents: number, tripMiles: number, centsPerMile: number) =>
  suggestedCents < MAX_PRICE_CENTS
    ? suggestedCents
    : Math.max(suggestedCents, toWholeDollars(tripMiles * centsPerMile));

/** Whether a fare is well under the usual one for its own leg. See `usualPrice`. */
export const isGoodFare = (fareCents: number, usualPriceCents: number, miles: LegMiles): boolean =>
  isGoodPrice(fareCents, nearestLegalPrice(Math.round(shareOf(usualPriceCents, miles))));
