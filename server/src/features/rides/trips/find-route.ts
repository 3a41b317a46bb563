import type {Place} from '@carpool/core';
import type {RoadRoute} from '../../../geo/geography';
import {invalid} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';

/** The drive between two places, or a 422 on the field that gave the destination. */
export function findRoute(
  {geography}: Services,
  origin: Place,
  dest: Place,
  destField: string,
): RoadRoute {
  if (origin.id === dest.id) {
    throw invalid({[destField]: 'Choose a destination other than where you start'}, 'same_place');
  }
  const route = geography.route(origin, dest);
  if (!route) throw invalid({[destField]: "We can't find a road between these places"}, 'no_route');
  return route;
}
