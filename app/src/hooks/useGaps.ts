import {NEAR_MILES, type Place} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useDirectionsQuery} from '../api/trips';
import {useAppSelector, type Gap} from '../store';

export const isFar = (gap: Gap | undefined): gap is Gap => Boolean(gap && gap.miles > NEAR_MILES);

/** A search measured the gap from its own stop. From another stop, a far one is measured again. */
function useGap(searched: Gap | undefined, stop: Place): Gap | undefined {
  const moved = isFar(searched) && searched.stop.id !== stop.id;
  const {currentData} = useDirectionsQuery(
    moved ? {origin: stop.id, dest: searched.asked.id} : skipToken,
  );
  if (moved) return currentData && {...searched, stop, miles: currentData.miles};
  return searched?.stop.id === stop.id ? searched : undefined;
}

export const useOpenedRide = (tripId: string) =>
  useAppSelector(({recents}) => recents.rides.find(ride => ride.tripId === tripId));

/** How far her stops on a trip lie from the places that she searched for, if a search led to it. */
export function useGaps(tripId: string, pickup: Place, dropoff: Place) {
  const opened = useOpenedRide(tripId);
  return {pickup: useGap(opened?.pickup, pickup), dropoff: useGap(opened?.dropoff, dropoff)};
}
