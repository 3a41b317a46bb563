import {batched} from '../../../platform/db/batched';
import {followsFrom} from '../../../platform/db/history';
import type {Services} from '../../../platform/services';
import type {Viewer} from '../../members';
import {OpenTrips} from './open-trips';
import {MAX_CHANGES, readChanges, type Changes} from './queries';
import {IndexView} from './view';

export type {IndexedTrip} from './trip-rows';
export type {IndexedLeg, IndexedRoute, IndexView} from './view';

/** This process's copy of every open trip. Nothing outside this folder knows how it is stored. */
export interface TripIndex {
  /**
   * Calls `look` on a view that includes everything committed before this call. The view and all
   * that it gives are good only until `look` returns, so `look` must not await.
   */
  view<Result>(viewer: Viewer, look: (view: IndexView) => Result): Promise<Result>;
}

function mustReload({position}: OpenTrips, changes: Changes): boolean {
  if (!followsFrom(position, changes)) return true;
  return changes.trips?.length === MAX_CHANGES || changes.userIds?.length === MAX_CHANGES;
}

/** Reads the open trips once, then catches up with the database before every search. */
export async function openTripIndex(services: Services): Promise<TripIndex> {
  let open = await OpenTrips.read(services);

  async function catchUp(viewerIds: string[]): Promise<Changes> {
    const changes = await readChanges(services, open.position.snapshot, [...new Set(viewerIds)]);
    if (mustReload(open, changes)) {
      services.log.info('Reading the open trips afresh for search');
      open = await OpenTrips.read(services);
      return changes;
    }
    const [trips, userIds] = [changes.trips ?? [], changes.userIds ?? []];
    if (trips.length + userIds.length > 0) {
      await open.update(
        trips,
        trips.flatMap(({now}) => now ?? []),
        userIds,
      );
    }
    open.position.snapshot = changes.snapshot;
    return changes;
  }

  const joinNextCatchUp = batched(catchUp, {oneAtATime: true});

  return {
    async view(viewer, look) {
      const {ties} = await joinNextCatchUp(viewer.id);
      const hidden = [viewer.id];
      let bookingIds: Map<string, string> | undefined;
      for (const [viewerId, subjectId, bookingId] of ties ?? []) {
        if (viewerId !== viewer.id) continue;
        if (bookingId) (bookingIds ??= new Map()).set(subjectId, bookingId);
        else hidden.push(subjectId);
      }
      const view = new IndexView(open, viewer, services.clock.now().getTime(), bookingIds);
      return open.drivers.hiding(hidden, () => look(view));
    },
  };
}
