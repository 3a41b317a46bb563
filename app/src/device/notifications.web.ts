import {listenForTaps, reportTap} from './notificationTaps';
import type {LocalNotification, Reminder} from './types';

// Safari on iPhones has no Notification outside an installed web app.
const isSupported = 'Notification' in window;

const shown = new Map<string, Notification>();

export async function requestNotificationPermission(): Promise<boolean> {
  return isSupported && (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({id, title, body, path}: LocalNotification): Promise<void> {
  if (!isSupported || Notification.permission !== 'granted') return;
  try {
    const notification = new Notification(title, {body, tag: id});
    shown.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      reportTap(path);
    };
  } catch (error) {
    // Chrome on Android grants the permission, but lets only service workers use it.
    if (!(error instanceof TypeError)) throw error;
  }
}

/** A page can't schedule a notification, so in a browser the mail is the only reminder. */
export const canRemind: boolean = false;

export async function setReminders(_wanted: Reminder[]): Promise<void> {}

export async function dismissNotification(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function dismissAllNotifications(): Promise<void> {
  await Promise.all([...shown.keys()].map(dismissNotification));
}

export const onNotificationTap = listenForTaps;
