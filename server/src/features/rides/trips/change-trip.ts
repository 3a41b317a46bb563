import {
  blockedSeatsProblem,
  DAY,
  departureProblem,
  DRIVER_SEAT,
  limitsLuggage,
  type TripChanges,
} from '@carpool/core';
import {conflict, forbidden, notFound} from '../../../platform/http/errors';
import {spendQuota, type Quota} from '../../../platform/http/quota';
import type {Services} from '../../../platform/services';
import {transitionSeats, tripStatusAfter, updateTrip} from '../states/apply';
import {tripChanged} from '../states/events';
import type {LockedTrip} from '../states/lock';
import {withTrip} from '../states/settle';
import {changedRoute, moveToRoute} from './change-route';
import {scheduleTripDeadlines} from './deadlines';
import {isTimeFixed} from './load-trip';
import {refuseDriverOverlap} from './overlaps';
import {refuseProblems} from './refuse-problems';

/** Each one mails the riders. */
const NOTE_CHANGES: Quota = {
  name: 'change-note',
  limit: 20,
  window: DAY,
  message: "You've changed this note a lot today. Tell your riders in chat.",
};

const LUGGAGE_LIMITS: Quota = {
  ...NOTE_CHANGES,
  name: 'limit-luggage',
  message: "You've changed the luggage a lot today. Tell your riders in chat.",
};

/** Bookings keep the fare that they were made at, whatever happens to the price here. */
export async function changeTrip(
  services: Services,
  driverId: string,
  tripId: string,
  {priceCents, partWayFares, pickupNote, luggage, blockedSeats, ...changes}: TripChanges,
): Promise<void> {
  const route = await services.db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(['driverId', 'routeId', 'pickupNote', 'luggage'])
    .select(['miles', 'minutes', 'via', 'polyline', 'stops'])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
  if (!route) throw notFound('trip');
  if (route.driverId !== driverId)
    throw forbidden('not_driver', 'Only the driver can change a trip');
  if ((pickupNote ?? route.pickupNote) !== route.pickupNote)
    await spendQuota(services, NOTE_CHANGES, tripId);
  if (luggage !== undefined && limitsLuggage(route.luggage, luggage))
    await spendQuota(services, LUGGAGE_LIMITS, tripId);
  const newRoute = changedRoute(services, route, changes);
  const suggestedPriceCents =
    (priceCents ?? newRoute) && (await services.suggestPrice(newRoute ?? route));

  await withTrip(services, tripId, async locked => {
    const {trx, trip: before, now} = locked;
    refuseIfOver(locked);
    const departAt = new Date(changes.departAt ?? before.departAt);
    const moves = departAt.getTime() !== before.departAt.getTime();
    refuseProblems({
      departAt: moves ? departureProblem(departAt, now) : undefined,
      blockedSeats: blockedSeats && blockedSeatsProblem(before.carLayout, blockedSeats),
    });
    if (moves) await refuseIfTimeFixed(locked);

    // The new route was planned before the lock, from the one that the trip had then.
    if (newRoute && before.routeId !== route.routeId) {
      throw conflict('trip_changed', 'The route has just changed. Check it and try again.');
    }
    const routeId = newRoute && (await moveToRoute(locked, newRoute));
    const price = {priceCents, partWayFares, suggestedPriceCents};
    await updateTrip(locked, {departAt, routeId, pickupNote, luggage, ...price});
    // An overlap that is already stored stands, unless this change could widen it.
    if (moves || (newRoute && newRoute.minutes > route.minutes)) {
      await refuseDriverOverlap(trx, locked.trip);
    }
    if (blockedSeats) await blockSeats(locked, [DRIVER_SEAT, ...blockedSeats]);
    if (moves) await scheduleTripDeadlines(trx, locked.trip);
    await tripChanged.emit(services, trx, {trip: locked.trip, before, now});
  });
}

function refuseIfOver({trip, now}: LockedTrip): void {
  if (trip.status === 'cancelled') throw conflict('trip_closed', 'This trip was cancelled');
  if (trip.departAt <= now || !tripStatusAfter(trip, 'depart')) {
    throw conflict('trip_closed', "This trip has left, so it can't be changed");
  }
}

async function refuseIfTimeFixed({trx, trip}: LockedTrip): Promise<void> {
  const fixed = trx.selectFrom('trips').select('id').where('id', '=', trip.id).where(isTimeFixed);
  if (await fixed.executeTakeFirst()) {
    throw conflict('time_fixed', "The time can't change now that someone has booked");
  }
}

/** Blocks exactly these seats, and frees the rest of those that nobody has booked. */
async function blockSeats(locked: LockedTrip, blocked: number[]): Promise<void> {
  const seats = await locked.trx
    .selectFrom('seats')
    .select(['seatNo', 'state'])
    .where('tripId', '=', locked.trip.id)
    .orderBy('seatNo')
    .execute();
  const seatsThatAre = (wanted: (typeof seats)[number]['state'], isListed: boolean) =>
    seats
      .filter(({seatNo, state}) => state === wanted && blocked.includes(seatNo) === isListed)
      .map(({seatNo}) => seatNo);
  const [taken] = seatsThatAre('booked', true);
  if (taken) throw conflict('seat_taken', `Seat ${taken} is booked, so it can't be blocked`);
  await transitionSeats(locked, 'block', seatsThatAre('available', true));
  await transitionSeats(locked, 'unblock', seatsThatAre('blocked', false));
}
