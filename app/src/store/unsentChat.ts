import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface UnsentMessage {
  clientId: string;
  body: string;
  writtenAt: string;
  /** It has never been put on a socket, so it can't have been delivered. */
  neverLeft?: boolean;
}

/** What was typed in a thread but isn't known to have reached the server. */
export interface Unsent {
  draft: string;
  messages: UnsentMessage[];
}

const NOTHING_UNSENT: Unsent = {draft: '', messages: []};

/** By booking id. It is saved on the phone, so closing the app loses nothing. */
export const unsentChatSlice = createSlice({
  name: 'unsentChat',
  initialState: {} as Record<string, Unsent>,
  reducers: {
    unsentChanged(state, {payload}: PayloadAction<Partial<Unsent> & {bookingId: string}>) {
      const {bookingId, ...change} = payload;
      const unsent = {...(state[bookingId] ?? NOTHING_UNSENT), ...change};
      if (unsent.draft || unsent.messages.length > 0) state[bookingId] = unsent;
      else delete state[bookingId];
    },
  },
});

export const {unsentChanged} = unsentChatSlice.actions;
