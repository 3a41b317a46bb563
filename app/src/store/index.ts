export {placeUsed, recentsCleared, searchMade, type RecentSearch} from './recents';
export type {RootState} from './reducer';
export {signedIn, signOut} from './signIn';
export {useAppDispatch, useAppSelector, type AppDispatch} from './store';
