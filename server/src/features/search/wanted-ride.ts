import {DAY, type CalendarQuery, type WantedRide} from '@carpool/core';
import moment from 'moment-timezone';
import {invalid} from '../../platform/http/errors';
import type {Services} from '../../platform/services';
import {knownPlace} from '../places';
import {dayNumber, localDay, type Days} from './local-days';
import type {Journey} from './ride';

const MAX_DAYS_AHEAD = 10 * 365;

/** The places asked for and when the date ends at the origin, or a 422 on the field at fault. */
export function checkWantedRide(services: Services, wanted: WantedRide): Journey & {endsAt: Date} {
  const {origin, dest} = checkJourney(services, wanted);
  const day = dayNumber(wanted.date);
  checkDays(services, {first: day, last: day}, origin.timeZone, 'date');
  return {origin, dest, endsAt: new Date(localDay(day, origin.timeZone).until)};
}

export function checkWantedMonth(services: Services, wanted: CalendarQuery) {
  const journey = checkJourney(services, wanted);
  const first = dayNumber(`${wanted.month}-01`);
  const days = {first, last: first + moment.utc(first * DAY).daysInMonth() - 1};
  checkDays(services, days, journey.origin.timeZone, 'month');
  return {journey, days};
}

function checkJourney(services: Services, ids: Pick<WantedRide, 'origin' | 'dest'>): Journey {
  const origin = knownPlace(services, ids.origin, 'origin');
  const dest = knownPlace(services, ids.dest, 'dest');
  if (origin.id === dest.id) {
    throw invalid({dest: 'Choose a destination that is not your starting point'});
  }
  return {origin, dest};
}

function checkDays({clock}: Services, {first, last}: Days, timeZone: string, field: string): void {
  const now = clock.now().getTime();
  if (first > now / DAY + MAX_DAYS_AHEAD)
    throw invalid({[field]: `That ${field} is too far ahead`});
  if (last < now / DAY - 2 || localDay(last, timeZone).until <= now) {
    throw invalid({[field]: `That ${field} has passed. Choose today or later.`});
  }
}
