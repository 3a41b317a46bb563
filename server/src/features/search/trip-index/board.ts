import {isGoodPrice} from '@carpool/core';
import type {Services} from '../../../platform/services';
import {Drivers} from './drivers';
import {
  readDrivers,
  readOpenTrips,
  readRoutes,
  readSnapshot,
  TRIPS_PER_READ,
  type OpenTrip,
  type TripSlot,
} from './queries';
import {RouteIndex} from './route-index';
import {Timetables} from './timetables';

const BEFORE_ANY_TRIP = {routeId: 0, id: '00000000-0000-0000-0000-000000000000'};

/** This process's copy of every open trip, with its route and its driver. */
export class Board {
  readonly routes: RouteIndex;
  readonly drivers: Drivers;
  readonly trips = new Timetables();

  /** `snapshot` says which transactions the copy is known to include. */
  private constructor(
    private readonly services: Services,
    public snapshot: string,
  ) {
    this.routes = new RouteIndex(services.geography);
    this.drivers = new Drivers(services.geography);
  }

  /** What changes during the reading is put right by the first catch-up. */
  static async read(services: Services): Promise<Board> {
    const board = new Board(services, await readSnapshot(services));
    let trips = await readOpenTrips(services, BEFORE_ANY_TRIP);
    for (;;) {
      const [, following] = await Promise.all([
        board.update([], trips, []),
        trips.length === TRIPS_PER_READ ? readOpenTrips(services, trips.at(-1)!) : undefined,
      ]);
      if (!following) return board;
      trips = following;
    }
  }

  /** Reads what it lacks and then changes all at once, so that no search sees half an update. */
  async update(gone: TripSlot[], added: OpenTrip[], changedUserIds: string[]): Promise<void> {
    const {services, routes, drivers, trips} = this;
    const isKnown = (userId: string) => drivers.numbers.find(userId) !== undefined;
    const routeIds = new Set(
      added.map(({routeId}) => routeId).filter(id => routes.numbers.find(id) === undefined),
    );
    const driverIds = new Set([
      ...added.map(({driverId}) => driverId).filter(id => !isKnown(id)),
      ...changedUserIds.filter(isKnown),
    ]);
    const [routeRows, driverRows] = await Promise.all([
      routeIds.size > 0 ? readRoutes(services, [...routeIds]) : [],
      driverIds.size > 0 ? readDrivers(services, [...driverIds]) : [],
    ]);

    for (const row of routeRows) routes.add(row);
    for (const row of driverRows) drivers.put(row);
    const left = {routeIds: new Set<number>(), driverNos: new Set<number>()};
    for (const {id, routeId, departAt} of gone) {
      const routeNo = routes.numbers.find(routeId);
      const driverNo = routeNo === undefined ? undefined : trips.remove(routeNo, id, departAt);
      if (driverNo === undefined) continue;
      drivers.countTrips(driverNo, -1);
      left.routeIds.add(routeId);
      left.driverNos.add(driverNo);
    }
    for (const trip of added) this.add(trip);
    for (const id of left.routeIds)
      if (trips.count(routes.numbers.find(id)!) === 0) routes.drop(id);
    for (const driverNo of left.driverNos) drivers.dropIfIdle(driverNo);
  }

  private add(trip: OpenTrip): void {
    const {id, departAt, priceCents, seatsFree} = trip;
    const routeNo = this.routes.numbers.find(trip.routeId);
    const driverNo = this.drivers.numbers.find(trip.driverId);
    // Deleted since the trip was read, and the trip with it.
    if (routeNo === undefined || driverNo === undefined) return;
    const goodPrice = isGoodPrice(priceCents, trip.suggestedPriceCents);
    this.trips.add(routeNo, {id, departAt, driverNo, priceCents, seatsFree, goodPrice});
    this.drivers.countTrips(driverNo, 1);
  }
}
