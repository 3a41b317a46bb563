import type {Me} from '@carpool/core';
import {createAction, createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

export interface SessionState {
  /** False until the keychain has been read. */
  restored: boolean;
  token: string | null;
  user: Me | null;
  /** The server ended the last session, rather than the student. */
  expired: boolean;
}

/** Empties the keychain, and the store but for a waiting link. */
export const sessionCleared = createAction<{expired: boolean}>('session/cleared');

const initialState: SessionState = {restored: false, token: null, user: null, expired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, {payload}: PayloadAction<Pick<SessionState, 'token' | 'user'>>) => ({
      ...state,
      ...payload,
      restored: true,
      expired: false,
    }),
    /** The parts that haven't changed are kept, so that nothing is drawn again for them. */
    userLoaded(state, {payload}: PayloadAction<Me>) {
      if (state.token) state.user = copyWithStructuralSharing(original(state)?.user, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionCleared, (_, {payload}) => ({
      ...initialState,
      ...payload,
      restored: true,
    })),
});

export const {sessionStarted, userLoaded} = sessionSlice.actions;
