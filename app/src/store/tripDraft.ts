import type {Luggage, Place} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {changeChecked} from './changes';

/** A day and time on the clocks where a trip starts. */
export interface Departure {
  day: string;
  time: string;
  /** Which of the two, for a time that happens twice as the clocks go back. */
  occurrence: number | null;
}

/** The trip being posted. It is saved on the phone, so closing the app loses nothing. */
export interface TripDraft {
  step: number;
  /** Null stands for the student's campus. */
  origin: Place | null;
  dest: Place | null;
  vias: Place[];
  stopsOnTheWay: boolean;
  skippedStopIds: string[];
  departure: Departure;
  /** For a return: the day on which the outbound trip arrives. */
  earliestDay: string | null;
  /** Null stands for the newest car. */
  carId: string | null;
  blockedSeats: number[];
  /** As typed. Null follows the suggestion. */
  price: string | null;
  partWayFares: boolean;
  luggage: Luggage | null;
  pickupNote: string;
}

const blank: TripDraft = {
  step: 0,
  origin: null,
  dest: null,
  vias: [],
  stopsOnTheWay: true,
  skippedStopIds: [],
  departure: {day: '', time: '09:00', occurrence: null},
  earliestDay: null,
  carId: null,
  blockedSeats: [],
  price: null,
  partWayFares: true,
  luggage: null,
  pickupNote: '',
};

export const tripDraftSlice = createSlice({
  name: 'tripDraft',
  initialState: blank,
  reducers: {
    draftEdited: (draft, {payload}: PayloadAction<Partial<TripDraft>>) => ({...draft, ...payload}),
    draftStarted: (_, {payload}: PayloadAction<Partial<TripDraft>>) => ({...blank, ...payload}),
  },
  // After a restart, no screen is waiting to clear the draft of a trip that went live.
  extraReducers: builder =>
    builder.addCase(changeChecked, (draft, {payload: {endpoint, outcome}}) =>
      endpoint === 'postTrip' && outcome.state === 'done' ? {...blank, carId: draft.carId} : draft,
    ),
});

export const {draftEdited, draftStarted} = tripDraftSlice.actions;
