import {accounts} from './accounts';
import {cars} from './cars';
import {health} from './health';
import type {Feature} from './http/feature';
import {people} from './people';
import {placeSearch} from './place-search';
import {ratings} from './ratings';
import {trips} from './trips';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  placeSearch,
  people,
  ratings,
  cars,
  trips,
];
