import type {Student, World} from './world';

type Driver = Awaited<ReturnType<World['driver']>>;

/** A trip on which every rider has boarded, leaving the clock at its departure. */
export async function shareRide(world: World, driver: Driver, riders: Student[]) {
  const trip = await world.postTrip(driver, {hoursAhead: 3});
  const bookings = [];
  for (const [index, rider] of riders.entries()) {
    bookings.push(await world.book(rider, trip, {seat: index + 2}));
  }
  for (const booking of bookings) await world.board(driver, booking);
  return {trip, bookingIds: bookings.map(({id}) => id)};
}
