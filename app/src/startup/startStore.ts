import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import {persistStore} from 'redux-persist';
import {resumeChanges} from '../api/resumeChanges';
import {searchApi} from '../api/search';
import {watchOnline} from '../device/network';
import {inFrontChanged, onlineChanged} from '../store/connection';
import {restoreSession} from '../api/session';
import {createStore} from './createStore';

/** Makes the store, loads what was saved, and refetches when the network or the student returns. */
export function startStore() {
  const store = createStore();
  const persistor = persistStore(store, null, async () => {
    await store.dispatch(restoreSession());
    store.dispatch(resumeChanges());
    // Asked for now, the first screen's rides travel while it is being drawn.
    if (store.getState().session.token)
      void store.dispatch(
        searchApi.endpoints.getSuggestions.initiate(undefined, {subscribe: false}),
      );
  });

  setupListeners(store.dispatch, (dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
    const stopWatching = watchOnline(online => {
      if (online === store.getState().connection.online) return;
      dispatch(onlineChanged(online));
      dispatch(online ? onOnline() : onOffline());
    });
    const focus = AppState.addEventListener('change', status => {
      dispatch(inFrontChanged(status === 'active'));
      dispatch(status === 'active' ? onFocus() : onFocusLost());
      // An app that is put away may never run again.
      if (status !== 'active') void persistor.flush();
    });
    return () => {
      stopWatching();
      focus.remove();
    };
  });
  return store;
}
