import type {Notice} from '@carpool/core';
import {AppState} from 'react-native';
import {api} from '../api/api';
import {dismissNotification, showNotification} from '../device/notifications';
import {navigationRef} from '../routes/linking';
import type {AppDispatch} from '../store';

const STALE_AFTER = {
  booking: ['Booking', 'Trip', 'Payouts'],
  money: ['Payouts', 'Booking', 'Me'],
  alert: ['Search', 'Alerts'],
  rating: ['Booking', 'Person', 'Me'],
  message: [],
} as const;

const chatPath = (bookingId: string) => `bookings/${bookingId}/chat`;

export const dismissMessageNotice = (bookingId: string) =>
  void dismissNotification(chatPath(bookingId)).catch(() => undefined);

function isBeingRead({path}: Notice): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    AppState.currentState === 'active' &&
    route?.name === 'Chat' &&
    path === chatPath((route.params as {bookingId: string}).bookingId)
  );
}

/** Refreshes what a notice makes out of date, and shows it if the student allows that. */
export function presentNotice(dispatch: AppDispatch, notice: Notice): void {
  const {id, kind, title, body, path} = notice;
  dispatch(api.util.invalidateTags(['Notices', ...STALE_AFTER[kind]]));
  if (isBeingRead(notice)) return;
  // A thread's notifications replace one another. One that can't be shown is still in the list.
  showNotification({id: kind === 'message' ? path : id, title, body, path}).catch(() => undefined);
}
