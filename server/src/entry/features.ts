import {accounts, blocks, profiles} from '../features/members';
import {alerts} from '../features/alerts';
import {chat} from '../features/chat';
import {health} from './health';
import type {Feature} from '../platform/http/feature';
import {notices} from '../features/notices';
import {placeSearch} from '../features/places';
import {ratings} from '../features/ratings';
import {reminders} from '../features/reminders';
import {moderation} from '../features/moderation';
import {previews} from '../features/previews';
import {pricing} from '../features/pricing';
import {search} from '../features/search';
import {rides} from '../features/rides';

// prettier-ignore
export const features: Feature[] = [
  health,
  accounts,
  moderation,
  placeSearch,
  rides,
  profiles,
  blocks,
  ratings,
  previews,
  pricing,
  search,
  alerts,
  chat,
  notices,
  reminders,
];
