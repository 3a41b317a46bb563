import type {Place} from '@carpool/core';
import type {RoadRoute} from '../../../geo/geography';
import {invalid} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {knownPlace} from '../../places';

const NO_ROAD = "We can't find a road between these places";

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
  if (!route) throw invalid({[destField]: NO_ROAD}, 'no_route');
  return route;
}

/** The drive through these places in order, or a 422 on the field at fault. */
export function findRouteVia(
  services: Services,
  {origin, dest, viaIds = []}: {origin: Place; dest: Place; viaIds?: string[]},
  fields: {dest: string; via: string},
): RoadRoute {
  const direct = findRoute(services, origin, dest, fields.dest);
  if (viaIds.length === 0) return direct;
  const vias = viaIds.map(id => knownPlace(services, id, fields.via));
  const waypoints = [origin, dest, ...vias];
  const repeated = waypoints.find(({id}, at) => waypoints.findIndex(other => other.id === id) < at);
  if (repeated) {
    throw invalid({[fields.via]: `${repeated.name} is already on this trip`}, 'same_place');
  }
  const route = services.geography.route(origin, dest, vias);
  if (!route) throw invalid({[fields.via]: NO_ROAD}, 'no_route');
  return route;
}
