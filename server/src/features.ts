import {accounts} from './accounts';
import {health} from './health';
import type {Feature} from './http/feature';
import {placeSearch} from './place-search';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  placeSearch,
];
