import type {combineSlices, ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {changesSlice} from './changes';
import {connectionSlice} from './connection';
import {recentsSlice} from './recents';
import {ridesSlice} from './rides';
import {savedChatSlice} from './savedChat';
import {sessionSlice} from './session';
import {tripDraftSlice} from './tripDraft';
import {unsentChatSlice} from './unsentChat';
import {waitingLinkSlice} from './waitingLink';

export const slices = [
  sessionSlice,
  connectionSlice,
  changesSlice,
  ridesSlice,
  savedChatSlice,
  recentsSlice,
  tripDraftSlice,
  unsentChatSlice,
  waitingLinkSlice,
] as const;

/** The app's own state. The cache of server calls sits beside it, and is read through `api`. */
export type RootState = ReturnType<ReturnType<typeof combineSlices<[...typeof slices]>>>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;
