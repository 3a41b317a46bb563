export {useAppDispatch, useAppSelector, type AppDispatch} from './hooks';
export {placeUsed, rideOpened, searchMade, type Gap, type Gaps, type RecentSearch} from './recents';
export type {AppThunk, RootState} from './state';
