import {tripWindows, type Booking} from '@carpool/core';
import {useUnread} from '../../hooks/useUnread';
import {ChatButton} from '../chat/ChatButton';
import {otherName} from './RatingPrompt';

/** The way into a booking's thread, from when its fare is held until the thread closes. */
export function BookingChat({booking, now}: {booking: Booking; now: Date}) {
  const {id, status, trip} = booking;
  const closed = now >= tripWindows(new Date(trip.departAt)).chatClosesAt;
  const unread = useUnread().bookingIds.includes(id);
  if (closed || status === 'pending_payment' || (status === 'expired' && !unread)) return null;
  return <ChatButton bookingId={id} name={otherName(booking)} />;
}
