import {accounts} from './accounts';
import {alerts} from './alerts';
import {bookings} from './bookings';
import {cars} from './cars';
import {chat} from './chat';
import {health} from './health';
import type {Feature} from './http/feature';
import {notices} from './notices';
import {people} from './people';
import {payments} from './payments';
import {payouts} from './payouts';
import {placeSearch} from './place-search';
import {ratings} from './ratings';
import {safety} from './safety';
import {pricing} from './pricing';
import {search} from './search';
import {trips} from './trips';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  safety,
  placeSearch,
  bookings,
  payments,
  payouts,
  people,
  ratings,
  cars,
  trips,
  pricing,
  search,
  alerts,
  chat,
  notices,
];
