import {useAppSelector} from '../../store';

/** For the screens that a link can open either way. */
export const useIsSignedIn = (): boolean => useAppSelector(state => state.session.user !== null);
