import type {Rolldown} from 'vite';

/**
 * What the first screen needs. An error caught as a chunk loads, or a request made then, has V8
 * parse that whole chunk again. So `prepare`, which does both, and the entry stay small.
 */
const START: Rolldown.CodeSplittingGroup[] = [
  {name: 'react', test: /node_modules[\\/](react|react-dom|scheduler)[\\/]/},
  {name: 'react-native-web', test: /node_modules[\\/]react-native-web[\\/]/},
  {name: 'prepare', test: /web[\\/]prepare/},
  {name: 'libraries', test: /node_modules/},
  {name: 'app', test: /(app|core)[\\/]src[\\/]/},
];

/** What follows the first screen. One file costs fewer bytes and requests than many. */
const LATER = [
  {name: 'screens', test: /[\\/](laterScreens\.ts|Results\.tsx|YearSheet\.tsx)$/},
  {name: 'animated', test: /[\\/](OpenSheet|PriceSlider)\.tsx$/},
];

export const chunks: Rolldown.OutputOptions = {
  codeSplitting: {
    groups: [...START.map(group => ({...group, tags: ['$initial' as const]})), ...LATER],
  },
};

/**
 * Each file that a page asks for slows its start, so the start's chunks are shipped as two scripts.
 * On a first visit, one runs while the other is on its way.
 */
export const START_SCRIPTS = {
  base: ['rolldown-runtime', 'react', 'react-native-web', 'prepare'],
  main: ['libraries', 'app', 'index'],
};
