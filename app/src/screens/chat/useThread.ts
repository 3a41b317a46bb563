import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {createChatLink, useMarkThreadReadMutation} from '../../api/chat';
import {useBlockedPeopleQuery} from '../../api/safety';
import {showToast} from '../../components';
import {useMe, useOnline} from '../../hooks';
import {t} from '../../i18n';
import {dismissMessageNotice} from '../../push/presentNotice';
import {useAppDispatch, useAppSelector, type RootState} from '../../store';
import {threadSeen} from '../../store/savedChat';
import {unsentChanged} from '../../store/unsentChat';
import {unsentOf} from './thread/state';
import {createThread} from './thread/thread';

/** Keeps a thread connected and marked read while the student is looking at it. */
export function useThread(bookingId: string) {
  const me = useMe();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const [thread] = useState(() => {
    const {session, unsentChat, savedChat} = store.getState();
    const link = createChatLink(dispatch, session.token ?? '', bookingId);
    return createThread(bookingId, link, unsentChat[bookingId]?.messages, savedChat[bookingId]);
  });
  const state = useSyncExternalStore(thread.subscribe, thread.getState);

  const appInFront = useAppSelector(({connection}) => connection.inFront);
  const watching = useIsFocused() && appInFront;
  const online = useOnline();
  const blocks = useBlockedPeopleQuery().data;
  const blocked = state.closedReason === 'blocked' ? blocks : undefined;

  // The network's return, or lifting a block, starts afresh without waiting.
  useEffect(() => {
    if (!watching) return;
    thread.connect();
    return () => thread.leave(() => showToast(t('chat.leftUnsent'), 'error'));
  }, [thread, watching, online, blocked]);

  useEffect(() => {
    dispatch(unsentChanged({bookingId, messages: unsentOf(state.outgoing)}));
  }, [dispatch, bookingId, state.outgoing]);

  const {loaded, messages, closedReason} = state;
  useEffect(() => {
    if (loaded) dispatch(threadSeen({bookingId, messages, closedReason}));
  }, [dispatch, bookingId, loaded, messages, closedReason]);

  const [markRead] = useMarkThreadReadMutation();
  const upTo = state.messages.filter(({senderId}) => senderId !== me.id).at(-1)?.id;
  useEffect(() => {
    if (!upTo || !watching || state.reconnecting) return;
    void markRead({bookingId, upTo});
    dismissMessageNotice(bookingId);
  }, [markRead, bookingId, upTo, watching, state.reconnecting]);

  return {thread, state};
}
