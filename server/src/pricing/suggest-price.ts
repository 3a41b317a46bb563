import {priceBand, priceByDistance, type Directions} from '@carpool/core';
import type {RoadRoute} from '../geography';
import type {Services} from '../services';
import {endsOf} from '../trips/summary';
import {medianRecentFare} from './recent-fares';

export async function suggestPrice(
  services: Services,
  route: Pick<RoadRoute, 'miles' | 'stops'>,
): Promise<Pick<Directions, 'suggestedPriceCents' | 'suggestion'>> {
  const {centsPerMile} = services.settings;
  const {first, last} = endsOf(route.stops);
  const median = await medianRecentFare(services, first.place, last.place);
  const {priceCents, limit} = median
    ? {priceCents: median, limit: null}
    : priceByDistance(route.miles, centsPerMile);
  const reason = median ? 'recent_fares' : 'distance';
  return {
    suggestedPriceCents: priceCents,
    suggestion: {reason, centsPerMile, limit, ...priceBand(priceCents)},
  };
}
