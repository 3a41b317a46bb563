import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ConnectionState {
  online: boolean;
  /** The app is in front, not put away. */
  inFront: boolean;
  /** The server could not be reached, and a saved answer is on screen instead. */
  showingSaved: boolean;
}

const initialState: ConnectionState = {online: true, inFront: true, showingSaved: false};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged: (state, {payload}: PayloadAction<boolean>) => ({
      ...state,
      online: payload,
      showingSaved: false,
    }),
    inFrontChanged: (state, {payload}: PayloadAction<boolean>) => ({...state, inFront: payload}),
    servedFromCache: state => ({...state, showingSaved: true}),
    serverAnswered: state => ({...state, showingSaved: false}),
  },
});

export const {onlineChanged, inFrontChanged, servedFromCache, serverAnswered} =
  connectionSlice.actions;
