import type {HapticKind} from './types';

export type {HapticKind};

/** Browsers have only a coarse buzz, which is worse than silence. */
export function haptic(_kind: HapticKind): void {}
