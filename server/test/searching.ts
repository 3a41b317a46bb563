import type {SearchResults} from '@carpool/core';
import type {Db} from '../src/platform/db/database';
import type {TripRow} from '../src/features/rides';
import type {Student, World} from './world';

type Parameters = Record<string, string | number | boolean | undefined>;

export function searchUrl(parameters: Parameters, path = '/trips'): string {
  const given = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `${path}?${new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]))}`;
}

/** Searches between places as they would be typed. */
export const searchAs = (
  world: World,
  rider: Student,
  from: string,
  to: string,
  rest: Parameters,
) =>
  world.succeeded(
    rider.get<SearchResults>(
      searchUrl({origin: world.place(from).id, dest: world.place(to).id, ...rest}),
    ),
  );

/** Follows the cursors to the end. The other fields are the first page's. */
export async function searchAllPages(world: World, rider: Student, parameters: Parameters) {
  const read = (cursor?: string) =>
    world.succeeded(rider.get<SearchResults>(searchUrl({...parameters, cursor})));
  const results = await read();
  while (results.nextCursor) {
    const {trips, nextCursor} = await read(results.nextCursor);
    results.trips.push(...trips);
    results.nextCursor = nextCursor;
  }
  return results;
}

/** Stores copies of a trip's row with some columns changed: far quicker than posting each. */
export async function copyTrip(db: Db, tripId: string, changes: Partial<TripRow>[]) {
  const {id, ...trip} = await db
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', tripId)
    .executeTakeFirstOrThrow();
  const copies = await db
    .insertInto('trips')
    .values(changes.map(change => ({...trip, ...change})))
    .returning('id')
    .execute();
  return copies.map(copy => copy.id);
}
