import {
  fareFor,
  type KnownTerms,
  type RouteStop,
  type SeatPrice,
  type Trip,
  type Wanted,
} from '@carpool/core';

export type WantedLeg = Wanted & Required<Pick<Wanted, 'leg'>>;

export const withLegs = (wanted: Wanted[] = []) =>
  wanted.filter((each): each is WantedLeg => each.leg !== undefined);

/** The trip, with only these stops, would be listed for them. */
export const isServed = ({leg, vias}: WantedLeg, stops: RouteStop[]) =>
  !vias && [leg.pickupId, leg.dropoffId].every(id => stops.some(({place}) => place.id === id));

/** How many of them would pay their fare at this price. */
export const suitedBy = (price: SeatPrice, {students, priceLimitsCents, leg}: WantedLeg) =>
  students - priceLimitsCents.filter(limit => limit < fareFor(price, leg)).length;

export const termsOf = ({departAt, seatsFree, luggage}: Trip): KnownTerms => ({
  departAt,
  seats: seatsFree,
  luggage: luggage ?? 'unstated',
});
