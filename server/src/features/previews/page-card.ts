import {describeDay, describeStopTime, formatPrice, placeName, type Preview} from '@carpool/core';
import type {PageCard} from '../../platform/http/web-app';
import {appLink} from '../../platform/mail/links';
import type {Services} from '../../platform/services';
import {previewOf} from './preview';

const SENTENCES: Record<Preview['status'], string> = {
  open: 'Book with your school e-mail.',
  full: 'This ride is full.',
  departed: 'This ride has left.',
  cancelled: 'This ride was cancelled.',
  wanted: 'Driving that way? Post your trip.',
  ended: 'This request has ended. Driving that way anyway? Post your trip.',
  passed: 'That day has passed.',
};

const GONE = {
  title: 'This ride is no longer here',
  description: 'Find another with verified students going your way.',
};

function describe({status, origin, dest, date, ride}: Preview) {
  const route = [origin, dest].map(placeName).join(' → ');
  const when = ride
    ? describeStopTime(ride.pickupAt, origin.timeZone, ride.departAt)
    : date && describeDay(date);
  const offer =
    ride &&
    status === 'open' &&
    `${formatPrice(ride.fareCents)} a seat · ${ride.seatsFree} ${ride.seatsFree === 1 ? 'seat' : 'seats'} left.`;
  return {
    title: [status === 'wanted' ? `Ride wanted: ${route}` : route, when]
      .filter(Boolean)
      .join(' · '),
    description: [offer, SENTENCES[status]].filter(Boolean).join(' '),
  };
}

/** What a group chat shows for a link to a ride. */
export async function pageCardOf(services: Services, path: string): Promise<PageCard> {
  const preview = await previewOf(services, path);
  return {...(preview ? describe(preview) : GONE), image: appLink(services, 'icon-512.png')};
}
