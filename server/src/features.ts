import {accounts} from './accounts';
import {cars} from './cars';
import {health} from './health';
import type {Feature} from './http/feature';
import {placeSearch} from './place-search';
import {trips} from './trips';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  placeSearch,
  cars,
  trips,
];
