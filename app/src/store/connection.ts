import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface ConnectionState {
  online: boolean;
  /** The server could not be reached, and a saved answer is on screen instead. */
  showingSaved: boolean;
}

const initialState: ConnectionState = {online: true, showingSaved: false};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged: (_, {payload}: PayloadAction<boolean>) => ({
      online: payload,
      showingSaved: false,
    }),
    servedFromCache: state => ({...state, showingSaved: true}),
    serverAnswered: state => ({...state, showingSaved: false}),
  },
});

export const {onlineChanged, servedFromCache, serverAnswered} = connectionSlice.actions;
