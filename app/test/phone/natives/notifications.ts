import type {Event, Notification, TimestampTrigger} from '@notifee/react-native';
import {platform, type Run} from '../harness/phone';
import {isGranted, prompt} from './permissions';

type Observer = (event: Event) => unknown;

export function notifee({phone, tapped, listen}: Run) {
  // The library's own mock has its constants.
  const constants = jest.requireActual('@notifee/react-native/jest-mock');
  const {AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType} = constants;
  const {default: validateTrigger} = jest.requireActual(
    '@notifee/react-native/dist/validators/validateTrigger',
  );
  const channels = new Set<string | undefined>();
  const press = (notification: Notification) => ({type: EventType.PRESS, detail: {notification}});
  const observe = (appState: string) => (observer: Observer) =>
    listen('notificationTap', (notification: Notification) => {
      if (phone.appState === appState) observer(press(notification));
    });

  function getSettings() {
    // As on Android 14, until the student allows alarms in the phone's settings.
    const android = {alarm: AndroidNotificationSetting.DISABLED};
    if (isGranted(phone, 'notifications'))
      return {authorizationStatus: AuthorizationStatus.AUTHORIZED, android};
    const undecided = platform === 'ios' && !phone.prompted.has('notifications');
    return {
      authorizationStatus: AuthorizationStatus[undecided ? 'NOT_DETERMINED' : 'DENIED'],
      android,
    };
  }

  const canShow = ({android}: Notification) =>
    isGranted(phone, 'notifications') && (platform === 'ios' || channels.has(android?.channelId));

  const library = {
    getNotificationSettings: async () => getSettings(),
    async requestPermission() {
      prompt(phone, 'notifications');
      return getSettings();
    },
    async createChannel({id}: {id: string}) {
      channels.add(id);
      return platform === 'android' ? id : '';
    },
    async displayNotification(notification: Notification) {
      if (canShow(notification)) phone.notifications.set(notification.id!, notification);
      return notification.id;
    },
    async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      const {timestamp, alarmManager} = validateTrigger(trigger);
      // The library drops an exact alarm that isn't allowed, without a word.
      const isDropped = platform === 'android' && alarmManager?.type >= AlarmType.SET_EXACT;
      if (canShow(notification) && !isDropped)
        phone.reminders.set(notification.id!, {notification, timestamp});
      return notification.id;
    },
    getTriggerNotificationIds: async () => [...phone.reminders.keys()],
    getDisplayedNotifications: async () =>
      [...phone.notifications.values()].map(notification => ({notification})),
    async cancelNotification(id: string) {
      phone.reminders.delete(id);
      phone.notifications.delete(id);
    },
    cancelDisplayedNotification: async (id: string) => void phone.notifications.delete(id),
    cancelDisplayedNotifications: async () => phone.notifications.clear(),
    onBackgroundEvent: observe('background'),
    // The tap that launches the app is an event on iOS, and the initial notification on Android.
    onForegroundEvent(observer: Observer) {
      if (tapped && platform === 'ios') setTimeout(() => observer(press(tapped)));
      return observe('active')(observer);
    },
    getInitialNotification: async () =>
      tapped && platform === 'android'
        ? {notification: tapped, pressAction: tapped.android?.pressAction}
        : null,
  };
  return {...constants, __esModule: true, default: library};
}
