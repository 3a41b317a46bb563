import type {Place} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface RecentSearch {
  origin: Place;
  dest: Place;
  date: string;
  seats: number;
}

const MAX_PLACES = 8;
const MAX_SEARCHES = 5;

const initialState: {places: Place[]; searches: RecentSearch[]} = {places: [], searches: []};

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
    recentsCleared: () => initialState,
  },
});

export const {placeUsed, searchMade, recentsCleared} = recentsSlice.actions;
