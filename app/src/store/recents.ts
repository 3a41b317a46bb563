import type {Place, SearchFilters, Suggestions} from '@carpool/core';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

export interface RecentSearch {
  origin: Place;
  dest: Place;
  date: string;
  seats: number;
  /** Given where the search is an alert's. */
  filters?: SearchFilters;
}

/** The road miles between a ride's stop and the place that the rider asked for. */
export interface Gap {
  stop: Place;
  asked: Place;
  miles: number;
}

export interface Gaps {
  pickup?: Gap;
  dropoff?: Gap;
}

/** A result that she opened, so that later screens know where she really wants to go. */
type OpenedRide = Gaps & {tripId: string};

const MAX_RIDES = 30;
const MAX_PLACES = 8;
const MAX_SEARCHES = 5;

interface Recents {
  places: Place[];
  searches: RecentSearch[];
  rides: OpenedRide[];
  /** The server's last answer, which the next start draws while it asks again. */
  suggestions?: Suggestions;
}

const initialState: Recents = {
  places: [],
  searches: [],
  rides: [],
};

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    placeUsed(state, {payload}: PayloadAction<Place>) {
      const others = state.places.filter(place => place.id !== payload.id);
      state.places = [payload, ...others].slice(0, MAX_PLACES);
    },
    searchMade(state, {payload}: PayloadAction<RecentSearch>) {
      const others = state.searches.filter(
        ({origin, dest}) => origin.id !== payload.origin.id || dest.id !== payload.dest.id,
      );
      state.searches = [payload, ...others].slice(0, MAX_SEARCHES);
    },
    rideOpened(state, {payload}: PayloadAction<OpenedRide>) {
      const others = state.rides.filter(({tripId}) => tripId !== payload.tripId);
      state.rides = [payload, ...others].slice(0, MAX_RIDES);
    },
    suggestionsLoaded(state, {payload}: PayloadAction<Suggestions>) {
      // Rides that haven't changed are then not drawn again.
      state.suggestions = copyWithStructuralSharing(original(state)?.suggestions, payload);
    },
  },
});

export const {placeUsed, searchMade, rideOpened, suggestionsLoaded} = recentsSlice.actions;
