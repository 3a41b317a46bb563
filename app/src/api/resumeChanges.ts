import type {AppThunk} from '../store';
import {changeChecked, changeEnded, type PendingChange} from '../store/changes';
import {sessionCleared} from '../store/session';
import {api, TAGS} from './api';
import {findOutcome} from './changes';

const resume =
  (change: PendingChange): AppThunk =>
  async dispatch => {
    const outcome = await dispatch(findOutcome(change));
    if (!outcome) return;
    const {key, endpoint} = change;
    if (endpoint === 'deleteAccount' && outcome.state === 'done')
      dispatch(sessionCleared({expired: false}));
    dispatch(changeEnded(key));
    dispatch(changeChecked({endpoint, outcome}));
    dispatch(api.util.invalidateTags([...TAGS]));
  };

/** Finds out what became of the changes that were under way when the app last closed. */
export const resumeChanges = (): AppThunk<void> => (dispatch, getState) => {
  for (const change of getState().changes.pending) void dispatch(resume(change));
};
