import {addDays, dayIn, type Stop} from '@carpool/core';
import type {Gap, RecentSearch} from '../store';
import {useOpenedRide} from './useGaps';
import {useOpenSearch} from './useOpenSearch';

/** The place that she searched for, unless she then chose another stop. */
const wantedAt = ({place}: Stop, gap?: Gap) => (gap?.stop.id === place.id ? gap.asked : place);

const dayAt = ({at, place}: Stop) => dayIn(at, place.timeZone);

/** Opens Find on the results for a ride like this one, or for its way back. */
export function useSearchAgain(tripId: string, {pickup, dropoff}: {pickup: Stop; dropoff: Stop}) {
  const openSearch = useOpenSearch();
  const opened = useOpenedRide(tripId);
  const [from, to] = [wantedAt(pickup, opened?.pickup), wantedAt(dropoff, opened?.dropoff)];

  const search = (wanted: Omit<RecentSearch, 'seats'>) => openSearch({...wanted, seats: 1});

  return {
    replacement: () => search({origin: from, dest: to, date: dayAt(pickup)}),
    wayBack: () => search({origin: to, dest: from, date: addDays(dayAt(dropoff), 1)}),
  };
}
