import {DAY} from '@carpool/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** As long as an unverified sign-up lasts. */
const WAITS_FOR = 7 * DAY;

export interface WaitingLink {
  path: string;
  keptAt: number;
  /** Set for one student's own screen, which nobody else is taken to. */
  ownerId?: string;
}

interface State {
  link: WaitingLink | null;
}

const initialState: State = {link: null};

/** Where to go after the next sign-in. It outlives the session and the app's closing. */
export const waitingLinkSlice = createSlice({
  name: 'waitingLink',
  initialState,
  reducers: {
    linkKept: {
      prepare: (link: Omit<WaitingLink, 'keptAt'>) => ({payload: {...link, keptAt: Date.now()}}),
      reducer: (_, {payload}: PayloadAction<WaitingLink>) => ({link: payload}),
    },
    linkDropped: () => initialState,
  },
});

export const {linkKept, linkDropped} = waitingLinkSlice.actions;

export const waitingLinkOf = ({waitingLink: {link}}: {waitingLink: State}) =>
  link && Date.now() - link.keptAt < WAITS_FOR ? link : undefined;
