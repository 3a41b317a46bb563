import {
  chooseLeg,
  dayIn,
  daySchema,
  fareFor,
  idSchema,
  isRidePath,
  milesBetween,
  type ChosenStops,
  type Preview,
} from '@carpool/core';
import type {Services} from '../../platform/services';
import {timeAtStop} from '../rides';

async function previewRide(
  {db, clock}: Services,
  tripId: string,
  chosen: ChosenStops,
): Promise<Preview | undefined> {
  if (!idSchema.safeParse(tripId).success) return undefined;
  const trip = await db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(['status', 'departAt', 'priceCents', 'partWayFares', 'seatsFree', 'stops'])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
  if (!trip) return undefined;

  const {status, departAt, stops, seatsFree} = trip;
  const {pickup, dropoff} = chooseLeg(stops, chosen);
  const pickupAt = timeAtStop(departAt, pickup);
  // The deadline that marks a trip as departed may run late.
  const overdue = status !== 'cancelled' && clock.now() >= departAt;
  return {
    status: status === 'completed' || overdue ? 'departed' : status,
    origin: pickup.place,
    dest: dropoff.place,
    date: dayIn(pickupAt, pickup.place.timeZone),
    ride: {
      departAt: departAt.toISOString(),
      pickupAt: pickupAt.toISOString(),
      fareCents: fareFor(trip, milesBetween(stops, pickup, dropoff)),
      seatsFree,
    },
  };
}

/** Reads only the alert that the link names, so nobody can ask whether a route is wanted. */
async function previewWanted(
  {db, geography, clock}: Services,
  params: Record<string, string>,
): Promise<Preview | undefined> {
  const [origin, dest] = [params.origin, params.dest].map(id => geography.place(id ?? ''));
  if (!origin || !dest) return undefined;
  const today = dayIn(clock.now(), origin.timeZone);
  const alertId = idSchema.safeParse(params.alert).data;
  const alert =
    alertId &&
    (await db
      .selectFrom('alerts')
      .select('date')
      .where(({and}) => and({id: alertId, originId: origin.id, destId: dest.id}))
      .where('lastDate', '>=', today)
      .executeTakeFirst());
  const ends = {origin, dest, ride: null};
  if (alert) return {status: 'wanted', date: alert.date < today ? today : alert.date, ...ends};
  const date = daySchema.safeParse(params.date).data ?? null;
  if (date !== null && date < today) return {status: 'passed', date, ...ends};
  // A link that names no alert is only put into words.
  return {status: params.alert === undefined ? 'wanted' : 'ended', date, ...ends};
}

/** What anyone may know of the ride at a path of the app, if there is one. */
export async function previewOf(services: Services, path: string): Promise<Preview | undefined> {
  if (!isRidePath(path)) return undefined;
  const [screen = '', query] = path.split('?');
  const [, tripId] = screen.split('/');
  const params = Object.fromEntries(new URLSearchParams(query));
  return tripId ? previewRide(services, tripId, params) : previewWanted(services, params);
}
