import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {displayName} from '../../app.json';
import {listenForTaps, reportTap} from './notificationTaps';
import type {LocalNotification} from './types';

const isAllowed = ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export async function requestNotificationPermission(): Promise<boolean> {
  return isAllowed(await notifee.requestPermission());
}

/** Does nothing unless notifications are allowed. */
export async function showNotification({id, title, body, path}: LocalNotification): Promise<void> {
  if (!isAllowed(await notifee.getNotificationSettings())) return;
  const channelId = await notifee.createChannel({
    id: 'rides',
    name: displayName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: {path},
    android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
  });
}

export const dismissNotification = (id: string) => notifee.cancelDisplayedNotification(id);

export const dismissAllNotifications = () => notifee.cancelDisplayedNotifications();

// Android reads a notification's text as HTML, and chat messages are written by other people.
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

let lastTap: string | undefined;

function reportNotification(notification: Notification | undefined) {
  const path = notification?.data?.path;
  if (typeof path !== 'string') return;
  lastTap = notification?.id;
  reportTap(path);
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) reportNotification(detail.notification);
}

/** Called once from the entry file, since background taps arrive outside any component. */
export async function catchNotificationTaps(): Promise<void> {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the tap that launched the app as an ordinary event; Android may report it both ways.
  if (Platform.OS !== 'android') return;
  const launch = await notifee.getInitialNotification();
  if (launch && launch.notification.id !== lastTap) reportNotification(launch.notification);
}

export const onNotificationTap = listenForTaps;
