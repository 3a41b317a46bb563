import {isRidePath} from '@carpool/core';
import {useEffect, useEffectEvent, useRef} from 'react';
import {
  navigationRef,
  nextOf,
  openEarlyPath,
  openPath,
  shownPath,
  takeStartPath,
} from '../routes/linking';
import {useAppDispatch, useAppSelector} from '../store';
import {linkDropped, linkKept, waitingLinkOf} from '../store/waitingLink';

const MAILED_SCREENS = ['Verify', 'ResetPassword', 'Unsubscribe'];

interface Shown {
  route?: {name: string; params?: object};
  path?: string;
}

/**
 * Starts afresh when the student changes, and takes her to the link that waited for her or to the
 * screen that an ended session took away. Call what it gives whenever the screen changes.
 */
export function useWaitingLink(): () => void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.user?.id);
  const expired = useAppSelector(state => state.session.expired);
  const waiting = useAppSelector(waitingLinkOf);
  const shownUserId = useRef(userId);
  const firstUserId = useRef(userId);
  const shown = useRef<Shown>({});

  const keep = (path: string, ownerId?: string) =>
    dispatch(linkKept(isRidePath(path) ? {path} : {path, ownerId}));

  const leave = useEffectEvent((ownerId?: string) => {
    const {route, path} = expired ? shown.current : {};
    if (path) keep(path, ownerId);
    // A mailed link needs no session, so one that turns out to have ended doesn't close it.
    const mailed = route && MAILED_SCREENS.includes(route.name);
    const kept = mailed ? [{name: route.name, params: route.params}] : [];
    navigationRef.resetRoot({index: kept.length, routes: [{name: 'Welcome'}, ...kept]});
  });

  const followLink = useEffectEvent(() => {
    if (waiting && (waiting.ownerId ?? userId) === userId) openPath(waiting.path);
    dispatch(linkDropped());
    openEarlyPath();
  });

  useEffect(() => {
    const before = shownUserId.current;
    shownUserId.current = userId;
    // A phone may still be reading the link that started the app, and then starts from that.
    if (before === userId || !navigationRef.isReady()) return;
    if (!userId) return leave(before);
    navigationRef.resetRoot({routes: [{name: 'Tabs'}]});
    // The reset has to be drawn before a link can open on top of it.
    const timer = setTimeout(() => followLink());
    return () => clearTimeout(timer);
  }, [userId]);

  return () => {
    const route = navigationRef.getCurrentRoute();
    const next = nextOf(route);
    if (next) dispatch(linkKept({path: next}));
    // Her session can end after the starting link is read, and before its screen is drawn.
    const startPath = takeStartPath();
    if (startPath && !userId) keep(startPath, firstUserId.current);
    shown.current = {route, path: shownPath()};
  };
}
