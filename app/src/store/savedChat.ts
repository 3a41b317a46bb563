import {isUpcomingBooking, type ClosedReason, type Message} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {savedBooking, type SavedRides} from './rides';

export interface SavedThread {
  /** Oldest first. */
  messages: Message[];
  closedReason: ClosedReason | null;
}

type SavedChat = Record<string, SavedThread>;

const MAX_MESSAGES = 30;
const MAX_CHARACTERS = 10_000;

/** The latest messages of each thread, by booking id, to be read with no network. */
export const savedChatSlice = createSlice({
  name: 'savedChat',
  initialState: {} as SavedChat,
  reducers: {
    threadSeen(state, {payload}: PayloadAction<SavedThread & {bookingId: string}>) {
      let characters = 0;
      const messages = payload.messages
        .slice(-MAX_MESSAGES)
        .reverse()
        .filter(({body}) => (characters += body.length) <= MAX_CHARACTERS)
        .reverse();
      state[payload.bookingId] = {messages, closedReason: payload.closedReason};
    },
  },
});

export const {threadSeen} = savedChatSlice.actions;

/** A thread stays on the phone only until its ride is over. */
export const upcomingThreads = (chat: SavedChat, rides: SavedRides): SavedChat =>
  Object.fromEntries(
    Object.entries(chat).filter(([bookingId]) => {
      const booking = savedBooking(rides, bookingId);
      return !booking || isUpcomingBooking(booking);
    }),
  );
