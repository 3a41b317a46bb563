import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {displayName} from '../../app.json';
import {listenForTaps, reportTap} from './notificationTaps';
import type {LocalNotification, Reminder} from './types';

const isAllowed = ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export async function requestNotificationPermission(): Promise<boolean> {
  const allowed = isAllowed(await notifee.requestPermission());
  // The booking that prompts the question is saved before it is answered.
  if (allowed) void setReminders(reminders);
  return allowed;
}

/** Gives nothing unless notifications are allowed. */
async function openChannel(): Promise<string | undefined> {
  if (!isAllowed(await notifee.getNotificationSettings())) return undefined;
  return notifee.createChannel({
    id: 'rides',
    name: displayName,
    importance: AndroidImportance.HIGH,
  });
}

const toNotification = ({id, title, body, path}: LocalNotification, channelId: string) => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: {path},
  android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
});

export async function showNotification(notification: LocalNotification): Promise<void> {
  const channelId = await openChannel();
  if (channelId === undefined) return;
  await notifee.displayNotification(toNotification(notification, channelId));
}

const REMINDER = 'reminder ';
/** Within what both systems keep waiting for one app. */
const MAX_REMINDERS = 50;

export const canRemind: boolean = true;

/** Android 14 denies exact alarms by default, and notifee then drops them. Both kinds wake a dozing phone. */
async function alarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

let reminders: Reminder[] = [];
let lastSync = Promise.resolve();

async function syncReminders(): Promise<void> {
  const wanted = reminders
    .map(reminder => ({...reminder, id: REMINDER + reminder.id}))
    .sort((one, other) => one.showAt - other.showAt)
    .slice(0, MAX_REMINDERS);
  const showing = (await notifee.getDisplayedNotifications()).map(shown => shown.notification.id);
  for (const id of [...(await notifee.getTriggerNotificationIds()), ...showing]) {
    if (id?.startsWith(REMINDER) && !wanted.some(reminder => reminder.id === id))
      await notifee.cancelNotification(id);
  }
  const channelId = await openChannel();
  if (channelId === undefined) return;
  const alarmManager = {type: await alarmType()};
  for (const {showAt: timestamp, ...reminder} of wanted) {
    if (timestamp <= Date.now()) continue;
    const trigger = {type: TriggerType.TIMESTAMP, timestamp, alarmManager} as const;
    await notifee.createTriggerNotification(toNotification(reminder, channelId), trigger);
  }
}

/** Schedules these and withdraws every other, waiting or showing. The next call mends a failure. */
export function setReminders(wanted: Reminder[]): Promise<void> {
  reminders = wanted;
  lastSync = lastSync.then(syncReminders).catch(() => undefined);
  return lastSync;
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
