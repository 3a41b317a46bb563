export {useAppDispatch, useAppSelector, type AppDispatch} from './hooks';
export {placeUsed, recentsCleared, searchMade, type RecentSearch} from './recents';
export type {AppThunk, RootState} from './state';
