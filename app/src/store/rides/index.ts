export {NO_RIDES, type Period, type SavedRides} from './entries';
export {concernsRides, withAnswer} from './merge';
export * from './selectors';
export {codesRestored, rideRefused, ridesReceived, ridesSlice} from './slice';
export {forStorage} from './storage';
