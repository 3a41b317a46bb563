import {DAY, type Place, type WantedRide} from '@carpool/core';
import {invalid} from '../../platform/http/errors';
import {knownPlace} from '../places/known-place';
import type {Services} from '../../platform/services';
import {DAYS_EITHER_SIDE, weekAround} from './week';

const FARTHEST_SEARCH = 10 * 365 * DAY;

export interface Journey {
  origin: Place;
  dest: Place;
}

/** The places asked for and when the date ends at the origin, or a 422 on the field at fault. */
export function checkWantedRide(services: Services, wanted: WantedRide): Journey & {endsAt: Date} {
  const origin = knownPlace(services, wanted.origin, 'origin');
  const dest = knownPlace(services, wanted.dest, 'dest');
  if (origin.id === dest.id) {
    throw invalid({dest: 'Choose a destination that is not your starting point'});
  }
  const now = services.clock.now().getTime();
  if (Date.parse(wanted.date) > now + FARTHEST_SEARCH) {
    throw invalid({date: 'That date is too far ahead'});
  }
  const endsAt = weekAround(wanted.date, origin.timeZone).midnights[DAYS_EITHER_SIDE + 1]!;
  if (!(endsAt > now)) throw invalid({date: 'That date has passed. Choose today or later.'});
  return {origin, dest, endsAt: new Date(endsAt)};
}
