import {haptic} from '../device/haptics';

export const useHaptics = () => haptic;
