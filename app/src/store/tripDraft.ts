import type {Place} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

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
  stopsOnTheWay: boolean;
  skippedStopIds: string[];
  departure: Departure;
  /** Null stands for the newest car. */
  carId: string | null;
  blockedSeats: number[];
  /** As typed. Null follows the suggestion. */
  price: string | null;
  pickupNote: string;
  /** Set at the first try to publish, and kept for every retry. */
  idempotencyKey: string | null;
}

const blank: TripDraft = {
  step: 0,
  origin: null,
  dest: null,
  stopsOnTheWay: true,
  skippedStopIds: [],
  departure: {day: '', time: '09:00', occurrence: null},
  carId: null,
  blockedSeats: [],
  price: null,
  pickupNote: '',
  idempotencyKey: null,
};

export const tripDraftSlice = createSlice({
  name: 'tripDraft',
  initialState: blank,
  reducers: {
    draftEdited: (draft, {payload}: PayloadAction<Partial<TripDraft>>) => ({...draft, ...payload}),
    draftStarted: (_, {payload}: PayloadAction<Partial<TripDraft>>) => ({...blank, ...payload}),
  },
});

export const {draftEdited, draftStarted} = tripDraftSlice.actions;
