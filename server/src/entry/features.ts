import {accounts, blocks, profiles} from '../features/members';
import {alerts} from '../features/alerts';
import {bookings} from '../features/rides/bookings';
import {cars} from '../features/rides/cars';
import {chat} from '../features/chat';
import {health} from './health';
import type {Feature} from '../platform/http/feature';
import {notices} from '../features/notices';
import {payments} from '../features/payments';
import {payouts} from '../features/payments/payouts';
import {placeSearch} from '../features/places';
import {ratings} from '../features/ratings';
import {moderation} from '../features/moderation';
import {pricing} from '../features/pricing';
import {search} from '../features/search';
import {trips} from '../features/rides/trips';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  moderation,
  placeSearch,
  bookings,
  payments,
  payouts,
  profiles,
  blocks,
  ratings,
  cars,
  trips,
  pricing,
  search,
  alerts,
  chat,
  notices,
];
