import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {
  catchNotificationTaps,
  onNotificationTap,
  requestNotificationPermission,
  setReminders,
  showNotification,
} from './notifications';

const system = notifee as unknown as Record<keyof typeof notifee, jest.Mock>;
const notice = {id: 'n1', title: 'Maya', body: '<b>5 & 6</b>', path: '/trips/1'};
const tapped = (id: string) => ({notification: {id, data: {path: `/trips/${id}`}}});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('after a refusal nothing is shown and nothing throws', async () => {
  const refused = {authorizationStatus: AuthorizationStatus.DENIED};
  system.requestPermission.mockResolvedValueOnce(refused);
  system.getNotificationSettings.mockResolvedValueOnce(refused);
  expect(await requestNotificationPermission()).toBe(false);
  await showNotification(notice);
  expect(system.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['ios', '<b>5 & 6</b>'],
  ['android', '&lt;b>5 &amp; 6&lt;/b>'],
] as const)('a message stays plain text on %s', async (platform, body) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await showNotification(notice);
  expect(system.displayNotification.mock.lastCall[0]).toMatchObject({
    body,
    data: {path: '/trips/1'},
  });
});

test('a tap that comes before any listener is delivered once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  system.getInitialNotification.mockResolvedValueOnce(tapped('launch'));
  await catchNotificationTaps();
  const listener = jest.fn();
  onNotificationTap(listener)();
  onNotificationTap(listener)();
  expect(listener.mock.calls).toEqual([['/trips/launch']]);
});

test('a launch that Android reports in two ways opens one screen, and a swipe none', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  system.getInitialNotification.mockResolvedValueOnce(tapped('twice'));
  const listener = jest.fn();
  const stop = onNotificationTap(listener);
  const starting = catchNotificationTaps();
  const [inBackground] = system.onBackgroundEvent.mock.lastCall;
  inBackground({type: EventType.PRESS, detail: tapped('twice')});
  inBackground({type: EventType.DISMISSED, detail: tapped('swiped')});
  await starting;
  stop();
  expect(listener.mock.calls).toEqual([['/trips/twice']]);
});

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('a reminder is exact only where the phone allows it: %i', async (alarm, type) => {
  const authorizationStatus = AuthorizationStatus.AUTHORIZED;
  system.getNotificationSettings.mockResolvedValue({authorizationStatus, android: {alarm}});
  await setReminders([{...notice, showAt: Date.now() + 60_000}]);
  expect(system.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({type});
});
