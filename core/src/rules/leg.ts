import {pickupStops} from './pickup-stops';

export interface ChosenStops {
  pickupId?: string;
  dropoffId?: string;
}

/**
 * The part of a trip that a rider travels, and the stops that each end could move to.
 * A link can name any stops, so one that can't be booked gives way to the trip's own end.
 */
export function chooseLeg<Stop extends {place: {id: string}; minutes: number}>(
  stops: Stop[],
  {pickupId, dropoffId}: ChosenStops,
) {
  const boardable = pickupStops(stops);
  const pickup = boardable.find(({place}) => place.id === pickupId) ?? stops[0];
  const dropoffs = pickup ? stops.slice(stops.indexOf(pickup) + 1) : [];
  const dropoff = dropoffs.find(({place}) => place.id === dropoffId) ?? dropoffs.at(-1);
  if (!pickup || !dropoff) throw new Error('A trip has at least two stops.');
  return {pickup, dropoff, pickups: boardable.slice(0, stops.indexOf(dropoff)), dropoffs};
}
