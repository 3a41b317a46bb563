import {
  blockedSeatsProblem,
  chosenStops,
  offeredSeats,
  parsePrice,
  tripChangesSchema,
  type KnownTerms,
  type NewTrip,
} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {toApiError} from '../../../api';
import {useCarsQuery} from '../../../api/cars';
import {useDirectionsQuery} from '../../../api/trips';
import {useMe} from '../../../hooks';
import {t} from '../../../i18n';
import {useAppSelector} from '../../../store';
import {readDeparture} from '../departure';
import {priceText} from '../price/usePriceControl';
import {driveQuery, toTripChanges} from '../road/driveQuery';
import type {Problems} from './steps';

/** The saved draft with its defaults filled in, and what it would publish. */
export function useTripDraft() {
  const me = useMe();
  const draft = useAppSelector(state => state.tripDraft);
  const {dest, vias, pickupNote} = draft;
  const origin = draft.origin ?? me.campus;

  const route = useDirectionsQuery(dest ? driveQuery(origin, dest, vias) : skipToken);
  const refusal = route.error && !route.isFetching ? toApiError(route.error).fields : {};
  const directions = route.currentData;

  const garage = useCarsQuery();
  const cars = garage.data?.cars ?? [];
  const car = cars.find(({id}) => id === draft.carId) ?? cars[0];
  // A repeated trip's car may have been removed, and the one in its place may be smaller.
  const blockedSeats = draft.blockedSeats.filter(seatNo => !car || seatNo <= car.layout);
  const price = draft.price ?? (directions ? priceText(directions.suggestedPriceCents) : '');

  const seats = car && offeredSeats(car.layout, blockedSeats).length;
  const terms: KnownTerms = {
    departAt: readDeparture(draft.departure, origin.timeZone).departAt,
    seats,
    // The first step comes before the question.
    luggage: draft.luggage ?? (draft.step > 0 ? 'unstated' : undefined),
  };

  /** Called at the moment of a tap, since a time that was far enough ahead may no longer be. */
  function check(): {problems: Problems; trip?: NewTrip} {
    const {departAt, problem: timeProblem} = readDeparture(draft.departure, origin.timeZone);
    const {cents: priceCents, problem: priceProblem} = parsePrice(price);
    const problems = {
      originId: refusal.origin,
      destId: dest ? refusal.dest : t('drive.route.chooseDest'),
      departAt: timeProblem,
      viaIds: refusal.via,
      carId: car ? undefined : t(garage.data ? 'drive.car.required' : 'drive.car.notLoaded'),
      blockedSeats: car && blockedSeatsProblem(car.layout, blockedSeats),
      priceCents: priceProblem,
      pickupNote: tripChangesSchema.safeParse({pickupNote}).error?.issues[0]?.message,
    };
    if (!dest || !departAt || !car || !priceCents) return {problems};
    const {partWayFares, luggage} = draft;
    const ids = {originId: origin.id, destId: dest.id, carId: car.id};
    const terms = {departAt, priceCents, partWayFares, pickupNote, blockedSeats, luggage};
    return {problems, trip: {...ids, ...toTripChanges(draft), ...terms}};
  }

  return {
    draft: {...draft, origin, price, blockedSeats},
    route,
    stops: directions && chosenStops(directions.stops, draft),
    refusal,
    garage,
    car,
    seats: seats ?? 0,
    terms,
    check,
  };
}
