import {dayIn, type Trip} from '@carpool/core';
import {toApiError} from '../../../api';
import {useChangeTripMutation} from '../../../api/trips';
import {showToast} from '../../../components';
import {t} from '../../../i18n';
import {termsOf} from '../demand/wanted';
import {WantedOnRoute} from '../demand/WantedOnRoute';
import {toTripChanges} from '../road/driveQuery';
import type {Road} from '../road/RoadEditor';

/** Shown until someone books, since the road is fixed from then on. */
export function WantedRides({trip}: {trip: Trip}) {
  const [changeTrip, {isLoading}] = useChangeTripMutation();
  if (trip.status !== 'open' || trip.seats.some(({state}) => state === 'booked')) return null;

  async function add(road: Partial<Road>, place: string) {
    const {error} = await changeTrip({id: trip.id, changes: toTripChanges(road)});
    if (error) showToast(toApiError(error).message, 'error');
    else showToast(t('demand.added', {place}), 'success');
  }

  return (
    <WantedOnRoute
      origin={trip.origin}
      dest={trip.dest}
      date={dayIn(trip.departAt, trip.origin.timeZone)}
      stops={trip.stops}
      price={trip}
      terms={termsOf(trip)}
      adding={isLoading}
      onAdd={add}
    />
  );
}
