import {useFontScale} from './fontUnits';

export {useFontScale};
export * from './metrics';
export * from './palettes';
export * from './theme';
export * from './typography';

/** True when text is so large that things set side by side should be stacked. */
export const useLargeText = () => useFontScale() >= 1.4;
