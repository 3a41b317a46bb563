import type {Trip} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useDirectionsQuery, useTripQuery} from '../../../api/trips';
import {driveQuery} from '../road/driveQuery';
import {draftFrom, roadOf} from './draftFrom';
import {Prefill, type PrefillProps} from './Prefill';

function useRoad(trip: Trip | undefined, reverse: boolean) {
  const road = trip && roadOf(trip, reverse);
  return useDirectionsQuery(road ? driveQuery(road.origin, road.dest, road.vias) : skipToken);
}

/** Fills the draft from an earlier trip. */
export function Repost({
  tripId,
  reverse,
  ...props
}: PrefillProps & {tripId: string; reverse: boolean}) {
  const {currentData: trip, error} = useTripQuery(tripId);
  const outbound = useRoad(trip, false);
  const planned = useRoad(trip, reverse);
  const ready = [outbound, planned].every(road => road.currentData !== undefined || road.isError);
  const fresh =
    trip && ready ? draftFrom(trip, reverse, outbound.currentData, planned.currentData) : undefined;
  return <Prefill {...props} fresh={fresh} error={trip ? undefined : error} />;
}
