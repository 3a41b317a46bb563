import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {api} from '../../api/api';
import type {RootState} from '../../store';
import {effects} from '../../store/effects';
import {unsentChanged} from '../../store/unsentChat';

export const TYPING_PAUSE_MS = 700;

/**
 * The text being typed in a thread. Each save rewrites all that the phone keeps, so it waits for a
 * pause, or for the student to leave the thread or the app.
 */
export function useChatDraft(bookingId: string) {
  const store = useStore<RootState>();
  const [draft, setDraft] = useState(() => store.getState().unsentChat[bookingId]?.draft ?? '');
  const [saver] = useState(() => {
    const {token} = store.getState().session;
    let unsaved: string | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function save() {
      clearTimeout(timer);
      // Signing out closes the thread, and must leave none of its text behind.
      if (unsaved !== undefined && store.getState().session.token === token)
        store.dispatch(unsentChanged({bookingId, draft: unsaved}));
      unsaved = undefined;
    }
    function typed(text: string) {
      unsaved = text;
      clearTimeout(timer);
      // A message that was just sent must never come back as a draft.
      if (text) timer = setTimeout(save, TYPING_PAUSE_MS);
      else save();
    }
    return {save, typed};
  });

  useEffect(() => {
    const stopListening = effects.startListening({
      actionCreator: api.internalActions.onFocusLost,
      effect: saver.save,
    });
    return () => {
      stopListening();
      saver.save();
    };
  }, [saver]);

  function change(text: string) {
    setDraft(text);
    saver.typed(text);
  }
  return [draft, change] as const;
}
