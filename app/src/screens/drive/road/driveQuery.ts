import type {DirectionsQuery, Place} from '@carpool/core';
import type {Road} from './RoadEditor';

export const driveQuery = (origin: Place, dest: Place, vias: Place[] = []): DirectionsQuery => ({
  origin: origin.id,
  dest: dest.id,
  via: vias.map(({id}) => id).join(',') || undefined,
});

/** A choice of road and stops, as the API takes it. */
export const toTripChanges = ({vias, stopsOnTheWay, skippedStopIds}: Partial<Road>) => ({
  viaIds: vias?.map(({id}) => id),
  stopsOnTheWay,
  skippedStopIds,
});
