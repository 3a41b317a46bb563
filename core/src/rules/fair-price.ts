import {MAX_PRICE_CENTS, MIN_PRICE_CENTS, nearestLegalPrice} from './price';
import {boardingSplit} from './splits';

const BAND_PERCENT = 15;
export const FARE_HISTORY_DAYS = 180;
export const FARE_HISTORY_MILES = 20;
/** Fewer drivers could set the suggestion between them, or be recognised in it. */
export const MIN_DRIVERS_FOR_MEDIAN = 5;
/** A busy route's typical fare comes from this many of its latest fares. */
export const MAX_FARES_FOR_MEDIAN = 200;

/** A typical car and pump price: the fuel figure is only ever shown as an estimate. */
export const MILES_PER_GALLON = 28;
export const CENTS_PER_GALLON = 330;

export interface PriceBand {
  lowCents: number;
  highCents: number;
}

/** The legal prices within 15% of the suggestion. */
export const priceBand = (suggestedPriceCents: number): PriceBand => ({
  lowCents: nearestLegalPrice(Math.ceil((suggestedPriceCents * (100 - BAND_PERCENT)) / 100)),
  highCents: nearestLegalPrice(Math.floor((suggestedPriceCents * (100 + BAND_PERCENT)) / 100)),
});

export const isGoodPrice = (priceCents: number, suggestedPriceCents: number): boolean =>
  priceCents < priceBand(suggestedPriceCents).lowCents;

export const toWholeDollars = (cents: number) => Math.round(cents / 100) * 100;

/** The miles at the rate in whole dollars, and the end of the range that overruled them, if any. */
export function priceByDistance(miles: number, centsPerMile: number) {
  const cents = toWholeDollars(miles * centsPerMile);
  const limit = cents < MIN_PRICE_CENTS ? 'min' : cents > MAX_PRICE_CENTS ? 'max' : null;
  return {priceCents: nearestLegalPrice(cents), limit} as const;
}

export const estimateFuelCents = (miles: number): number =>
  Math.max(100, toWholeDollars((miles / MILES_PER_GALLON) * CENTS_PER_GALLON));

/** What a driver takes home if every free seat is filled at this price, beside the fares booked. */
export function earningsAt(priceCents: number, seats: number, bookedFares: number[] = []) {
  const {driverShareCents, platformShareCents} = boardingSplit(priceCents);
  return {
    feeCents: platformShareCents,
    perSeatCents: driverShareCents,
    totalCents: bookedFares.reduce(
      (sum, fare) => sum + boardingSplit(fare).driverShareCents,
      driverShareCents * seats,
    ),
  };
}
