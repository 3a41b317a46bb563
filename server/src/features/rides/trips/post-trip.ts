import {
  blockedSeatsProblem,
  chosenStops,
  DAY,
  departureProblem,
  offeredSeats,
  unbookedSeats,
  type NewTrip,
  type Trip,
} from '@carpool/core';
import {listCars} from '../cars/garage';
import type {Db, Trx} from '../../../platform/db/database';
import {spendQuota, type Quota} from '../../../platform/http/quota';
import {forbidden, invalid, unauthenticated} from '../../../platform/http/errors';
import {lockUser} from '../../members';
import {knownPlace} from '../../places';
import {saveRoute} from './save-route';
import type {Services} from '../../../platform/services';
import {tripPosted} from '../states/events';
import {scheduleTripDeadlines} from './deadlines';
import {findRouteVia} from './find-route';
import {loadTrip} from './load-trip';
import {refuseDriverOverlap} from './overlaps';
import {refuseProblems} from './refuse-problems';

const POSTING: Quota = {
  name: 'post-trip',
  limit: 200,
  window: DAY,
  message: "You've posted a lot of trips today. Try again tomorrow.",
};

/** A repeat of an idempotency key gives the trip that it first made. */
export async function postTrip(
  services: Services,
  driverId: string,
  newTrip: NewTrip,
  idempotencyKey?: string,
): Promise<Trip> {
  const tripId =
    (await postedBefore(services.db, driverId, idempotencyKey)) ??
    (await createTrip(services, driverId, newTrip, idempotencyKey));
  return loadTrip(services, tripId, driverId);
}

async function postedBefore(db: Db, driverId: string, idempotencyKey?: string) {
  if (idempotencyKey === undefined) return undefined;
  const trip = await db
    .selectFrom('trips')
    .select('id')
    .where('driverId', '=', driverId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return trip?.id;
}

async function createTrip(
  services: Services,
  driverId: string,
  newTrip: NewTrip,
  idempotencyKey?: string,
): Promise<string> {
  const {priceCents, partWayFares, pickupNote, luggage, viaIds, blockedSeats = []} = newTrip;
  const now = services.clock.now();
  const departAt = new Date(newTrip.departAt);
  const origin = knownPlace(services, newTrip.originId, 'originId');
  const dest = knownPlace(services, newTrip.destId, 'destId');
  const route = findRouteVia(services, {origin, dest, viaIds}, {dest: 'destId', via: 'viaIds'});
  const car = (await listCars(services.db, driverId)).find(({id}) => id === newTrip.carId);
  if (!car) throw invalid({carId: 'Choose one of your cars'});
  refuseProblems({
    departAt: departureProblem(departAt, now),
    blockedSeats: blockedSeatsProblem(car.layout, blockedSeats),
  });
  await spendQuota(services, POSTING, driverId);
  const suggestedPriceCents = await services.suggestPrice(route);

  return services.db.transaction().execute(async trx => {
    await lockDriver(trx, driverId);
    const twin = await postedBefore(trx, driverId, idempotencyKey);
    if (twin) return twin;
    const trip = await trx
      .insertInto('trips')
      .values({
        driverId,
        carId: car.id,
        carModel: car.model,
        carColor: car.color,
        carLayout: car.layout,
        carPlate: car.plate,
        routeId: await saveRoute(trx, {...route, stops: chosenStops(route.stops, newTrip)}),
        originName: origin.name,
        originLat: origin.lat,
        originLng: origin.lng,
        destName: dest.name,
        destLat: dest.lat,
        destLng: dest.lng,
        departAt,
        pickupNote,
        luggage,
        priceCents,
        partWayFares,
        suggestedPriceCents,
        seatsFree: offeredSeats(car.layout, blockedSeats).length,
        idempotencyKey,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await refuseDriverOverlap(trx, trip);
    await trx
      .insertInto('seats')
      .values(unbookedSeats(car.layout, blockedSeats).map(seat => ({...seat, tripId: trip.id})))
      .execute();
    await scheduleTripDeadlines(trx, trip);
    await tripPosted.emit(services, trx, {trip, now});
    return trip.id;
  });
}

/** Runs a double tap's requests one at a time, and keeps a trip from slipping past a suspension or deletion. */
async function lockDriver(trx: Trx, driverId: string): Promise<void> {
  const driver = await lockUser(trx, driverId);
  if (driver.isClosed) throw unauthenticated();
  if (driver.payoutAccountId === null) {
    throw forbidden('payout_account_required', 'Connect a payout account before you publish');
  }
}
