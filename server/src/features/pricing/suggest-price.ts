import {priceBand, priceByDistance, type Directions} from '@carpool/core';
import type {RoadRoute} from '../../geo/geography';
import type {Services} from '../../platform/services';
import {endsOf} from '../rides';
import {medianRecentFare} from './recent-fares';

type Suggested = Pick<Directions, 'suggestedPriceCents' | 'suggestion'>;

export async function suggestPrice(
  services: Services,
  {miles, stops}: Pick<RoadRoute, 'miles' | 'stops'>,
): Promise<Suggested> {
  const {first, last} = endsOf(stops);
  return toSuggestion(services, miles, await medianRecentFare(services, first.place, last.place));
}

export function toSuggestion({settings}: Services, miles: number, median?: number): Suggested {
  const {centsPerMile} = settings;
  const {priceCents, limit} = median
    ? {priceCents: median, limit: null}
    : priceByDistance(miles, centsPerMile);
  const reason = median ? 'recent_fares' : 'distance';
  return {
    suggestedPriceCents: priceCents,
    suggestion: {reason, centsPerMile, limit, ...priceBand(priceCents)},
  };
}
