import {readPosition, type Position} from '../../../platform/db/history';
import type {Services} from '../../../platform/services';
import {Drivers} from './drivers';
import {
  readDrivers,
  readOpenTrips,
  readRoutes,
  readRouteGroups,
  type OpenTrip,
  type TripSlot,
} from './queries';
import {Routes} from './routes';
import {Timetables} from './timetables';

/** Every open trip, with its route and its driver. */
export class OpenTrips {
  readonly routes: Routes;
  readonly drivers: Drivers;
  readonly timetables = new Timetables(routeNo => this.routes.toLastPickup(routeNo));

  /** `position` says which transactions the copy is known to include. */
  private constructor(
    private readonly services: Services,
    readonly position: Position,
  ) {
    this.routes = new Routes(services.geography);
    this.drivers = new Drivers(services.geography);
  }

  /** What changes during the reading is put right by the first catch-up. */
  static async read(services: Services): Promise<OpenTrips> {
    const open = new OpenTrips(services, await readPosition(services.db));
    let trips: OpenTrip[] = [];
    for (const routeIds of await readRouteGroups(services)) {
      [trips] = await Promise.all([readOpenTrips(services, routeIds), open.update([], trips, [])]);
    }
    await open.update([], trips, []);
    const {byStop, places} = open.routes;
    byStop.arrange(places.inMapOrder());
    places
      .measureAhead()
      .catch((err: unknown) => services.log.error({err}, 'Measuring stops failed'));
    return open;
  }

  /** Reads what it lacks and then changes all at once, so that no search sees half an update. */
  async update(gone: TripSlot[], added: OpenTrip[], changedUserIds: string[]): Promise<void> {
    const {services, routes, drivers, timetables} = this;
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
      const driverNo = routeNo === undefined ? undefined : timetables.remove(routeNo, id, departAt);
      if (driverNo === undefined) continue;
      drivers.countTrips(driverNo, -1);
      left.routeIds.add(routeId);
      left.driverNos.add(driverNo);
    }
    for (const trip of added) this.add(trip);
    for (const id of left.routeIds)
      if (timetables.count(routes.numbers.find(id)!) === 0) routes.drop(id);
    for (const driverNo of left.driverNos) drivers.dropIfIdle(driverNo);
  }

  private add(trip: OpenTrip): void {
    const routeNo = this.routes.numbers.find(trip.routeId);
    const driverNo = this.drivers.numbers.find(trip.driverId);
    // Deleted since the trip was read, and the trip with it.
    if (routeNo === undefined || driverNo === undefined) return;
    this.timetables.add(routeNo, driverNo, trip);
    this.drivers.countTrips(driverNo, 1);
  }
}
