export {useChecking} from './useChecking';
export {useForm} from './useForm';
export {useHaptics} from './useHaptics';
export {useMe} from './useMe';
export {useOnline} from './useOnline';
export {usePullToRefresh} from './usePullToRefresh';
export {useRedrawAtMidnight} from './useRedrawAtMidnight';
export {useRefetchOnFocus} from './useRefetchOnFocus';
