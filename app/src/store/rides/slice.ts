import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {NO_RIDES} from './entries';
import {withAnswer, type RidesAnswer} from './merge';

export const ridesSlice = createSlice({
  name: 'rides',
  initialState: NO_RIDES,
  reducers: {
    ridesReceived: (rides, {payload}: PayloadAction<RidesAnswer>) =>
      withAnswer(original(rides) ?? rides, payload),
    /** The server answered this path with 403 or 404. */
    rideRefused(rides, {payload: path}: PayloadAction<string>) {
      const [, kind, id = ''] = /^\/(bookings|trips)\/([^/]+)$/.exec(path) ?? [];
      const entry = kind === 'trips' ? rides.trips[id] : rides.bookings[id];
      if (entry) entry.outdated = true;
    },
    codesRestored({bookings}, {payload: codes}: PayloadAction<Record<string, string>>) {
      for (const {value} of Object.values(bookings)) {
        if (value.status === 'held' && codes[value.id]) value.pickupCode = codes[value.id];
      }
    },
  },
});

export const {ridesReceived, rideRefused, codesRestored} = ridesSlice.actions;
