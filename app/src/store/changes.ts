import type {Outcome} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A changing request whose outcome isn't known yet. Its body, which may be secret, isn't kept. */
export interface PendingChange {
  key: string;
  /** The mutation's name. */
  endpoint: string;
  sentAt: number;
  /** Its answer was lost, and the server is being asked what became of it. */
  checking: boolean;
}

export interface CheckedChange {
  endpoint: string;
  outcome: Outcome;
}

export interface ChangesState {
  pending: PendingChange[];
  /** What the last check found, until the student has seen it. */
  result: CheckedChange | null;
}

const initialState: ChangesState = {pending: [], result: null};

export const changesSlice = createSlice({
  name: 'changes',
  initialState,
  reducers: {
    changeSent(state, {payload}: PayloadAction<PendingChange>) {
      state.pending.push(payload);
      state.result = null;
    },
    answerLost(state, {payload: key}: PayloadAction<string>) {
      for (const change of state.pending) change.checking ||= change.key === key;
    },
    changeEnded(state, {payload: key}: PayloadAction<string>) {
      state.pending = state.pending.filter(change => change.key !== key);
    },
    changeChecked(state, {payload}: PayloadAction<CheckedChange>) {
      state.result = payload;
    },
    resultSeen(state) {
      state.result = null;
    },
  },
});

export const {changeSent, answerLost, changeEnded, changeChecked, resultSeen} =
  changesSlice.actions;

/** The change that is being checked: of one mutation, or of any. */
export const beingChecked = ({changes}: {changes: ChangesState}, endpoint?: string) =>
  changes.pending.find(
    change => change.checking && (endpoint ?? change.endpoint) === change.endpoint,
  );
