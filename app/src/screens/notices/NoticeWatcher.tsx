import {isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {alertsApi} from '../../api/alerts';
import {bookingsApi} from '../../api/bookings';
import {useSetPushTokenMutation} from '../../api/notices';
import {tripsApi} from '../../api/trips';
import {onNotificationTap} from '../../device/notifications';
import {useOnline} from '../../hooks';
import {openPath} from '../../routes/linking';
import {askToNotify} from '../../push/permission';
import {pushService} from '../../push/pushService';
import {useNewNotices} from '../../push/useNewNotices';
import {useRideReminders} from '../../push/useRideReminders';
import {effects} from '../../store/effects';

const bringsNews = isAnyOf(
  bookingsApi.endpoints.bookSeat.matchFulfilled,
  tripsApi.endpoints.postTrip.matchFulfilled,
  alertsApi.endpoints.addAlert.matchFulfilled,
);

/** Mounted for as long as a student is signed in. */
export function NoticeWatcher() {
  const online = useOnline();
  const [setPushToken, {isSuccess: registered}] = useSetPushTokenMutation();
  useNewNotices();
  useRideReminders();

  useEffect(() => {
    // Without a token, notices still come by polling.
    if (online && !registered) pushService.register().then(setPushToken, () => undefined);
  }, [online, registered, setPushToken]);
  useEffect(() => onNotificationTap(openPath), []);
  useEffect(() => effects.startListening({matcher: bringsNews, effect: askToNotify}), []);

  return null;
}
