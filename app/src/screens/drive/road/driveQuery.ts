import type {DirectionsQuery, Place} from '@carpool/core';

export const driveQuery = (origin: Place, dest: Place, vias: Place[] = []): DirectionsQuery => ({
  origin: origin.id,
  dest: dest.id,
  via: vias.map(({id}) => id).join(',') || undefined,
});
