import {priceBand, priceByDistance, type Directions} from '@carpool/core';
import type {RoadRoute} from '../geography';
import type {Services} from '../services';

export async function suggestPrice(
  services: Services,
  route: Pick<RoadRoute, 'miles' | 'stops'>,
): Promise<Pick<Directions, 'suggestedPriceCents' | 'suggestion'>> {
  const {centsPerMile} = services.settings;
  const {priceCents, limit} = priceByDistance(route.miles, centsPerMile);
  return {
    suggestedPriceCents: priceCents,
    suggestion: {reason: 'distance', centsPerMile, limit, ...priceBand(priceCents)},
  };
}
