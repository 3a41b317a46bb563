import type {HapticKind} from './types';

/** Browsers have only a coarse buzz, which is worse than silence. */
export function haptic(_kind: HapticKind): void {}
