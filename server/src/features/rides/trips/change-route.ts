import {chosenStops, stopChoicesOf, stopsOnOffer, viasOf, type TripChanges} from '@carpool/core';
import type {RoadRoute, RouteStop} from '../../../geo/geography';
import {conflict} from '../../../platform/http/errors';
import type {Services} from '../../../platform/services';
import {selectTripBookings, type LockedTrip} from '../states/lock';
import {isSeated, SEATED} from '../states/rules';
import {findRouteVia} from './find-route';
import {saveRoute} from './save-route';
import {endsOf} from './summary';

const viaIdsOf = (stops: RouteStop[]) => viasOf(stops).map(({id}) => id);

/** The route with these changes to its road and stops, or undefined if they ask for none. */
export function changedRoute(
  services: Services,
  route: RoadRoute,
  {viaIds, stopsOnTheWay, skippedStopIds}: TripChanges,
): RoadRoute | undefined {
  if (!viaIds && !skippedStopIds && stopsOnTheWay === undefined) return undefined;
  const {first, last} = endsOf(route.stops);
  const [origin, dest] = [first.place, last.place];
  const planned = services.geography.route(origin, dest, viasOf(route.stops));
  const offered = stopsOnOffer(route.stops, planned?.stops ?? []);
  const before = stopChoicesOf(route.stops, offered);

  const road =
    viaIds && String(viaIds) !== String(viaIdsOf(route.stops))
      ? findRouteVia(services, {origin, dest, viaIds}, {dest: 'viaIds', via: 'viaIds'})
      : {...route, stops: offered};
  const stops = chosenStops(road.stops, {
    stopsOnTheWay: stopsOnTheWay ?? (skippedStopIds !== undefined || before.stopsOnTheWay),
    skippedStopIds: skippedStopIds ?? before.skippedStopIds,
  });
  return {...road, stops};
}

/** Stores the trip's new route and gives its id, unless it would take a booked rider elsewhere. */
export async function moveToRoute(locked: LockedTrip, route: RoadRoute): Promise<number> {
  const {trx, trip} = locked;
  const bookings = await selectTripBookings(locked).execute();
  for (const {stops, pickupId, dropoffId} of bookings.filter(isSeated)) {
    if (String(viaIdsOf(stops)) !== String(viaIdsOf(route.stops))) {
      throw conflict('route_fixed', "The road can't change now that someone has booked");
    }
    const lost = stops
      .filter(({place}) => place.id === pickupId || place.id === dropoffId)
      .find(({place}) => !route.stops.some(stop => stop.place.id === place.id));
    if (lost) throw conflict('stop_booked', `A rider has booked ${lost.place.name}, so it stays`);
  }

  // A booking that has ended keeps the stops and times that it was made for.
  await trx
    .updateTable('bookings')
    .set({formerRouteId: trip.routeId})
    .where('tripId', '=', trip.id)
    .where('status', 'not in', SEATED)
    .where('formerRouteId', 'is', null)
    .execute();
  return saveRoute(trx, route);
}
