import {openDialogs, type Picker, type PickerMode} from '../natives/dateDialogs';
import {platform} from './phone';
import {front, tap, until} from './screen';
import {app, closeApp, isRunning, launch, phone} from './session';

async function setAppState(appState: typeof phone.appState) {
  phone.appState = appState;
  app().emit('appStateDidChange', {app_state: appState});
  await until(() => undefined);
}

export const putAway = () => setAppState('background');
export const bringBack = () => setAppState('active');

/** Puts the app away and swipes it closed. */
export async function quit() {
  await putAway();
  closeApp();
}

export async function restart() {
  await quit();
  launch();
}

export function setOnline(online: boolean) {
  phone.online = online;
  if (isRunning()) app().emit('connectivity');
}

/** Follows a whole address, as from a mail. It starts the app if that is closed. */
export function followLink(url: string) {
  if (isRunning()) app().emit('url', {url});
  else launch({link: url});
}

/** Waits for a notification with this text and taps it. It starts the app if that is closed. */
export async function tapNotification(text: RegExp) {
  const tapped = await notification(text);
  phone.notifications.delete(tapped.id!);
  if (platform === 'android' && !tapped.android?.pressAction)
    throw new Error('Android opens the app only from a notification with a press action');
  if (!isRunning()) return launch({tapped});
  app().emit('notificationTap', tapped);
  await bringBack();
}

/** Shows every waiting notification, as if its time had come. */
export function ringReminders() {
  for (const [id, waiting] of phone.reminders) phone.notifications.set(id, waiting.notification);
  phone.reminders.clear();
}

export const notification = (text: RegExp) =>
  until(() => {
    const shown = [...phone.notifications.values()];
    const found = shown.find(({title, body}) => text.test(`${title}\n${body}`));
    if (!found) throw new Error(`No notification says ${text}: ${JSON.stringify(shown)}`);
    return found;
  });

/** Android's Back button or gesture. */
export async function pressBack() {
  app().emit('hardwareBackPress');
  await until(() => undefined);
}

async function openPicker(mode: PickerMode, label: string | RegExp): Promise<Picker> {
  if (platform === 'android') {
    await tap(label);
    return until(() => {
      expect(openDialogs.keys()).toContain(mode);
      return openDialogs.get(mode)!;
    });
  }
  const {props} = await until(() => {
    const [picker] = front()
      .getAllByLabelText(label)
      .filter(view => view.props.mode === mode);
    expect(picker?.type).toBe('RNDateTimePicker');
    return picker!;
  });
  const choose = (timestamp: number) => props.onChange({nativeEvent: {timestamp}});
  return {...props, value: props.date, choose};
}

/** Sets a YYYY-MM-DD day or an HH:mm time in the system's picker: a dialog on Android, in place on iOS. */
export async function pick(label: string | RegExp, text: string) {
  const mode = text.includes(':') ? 'time' : 'date';
  const {value, minimumDate, maximumDate, choose} = await openPicker(mode, label);
  const [first = 0, second = 0, third] = text.split(/[-:]/).map(Number);
  const shown = new Date(value);
  const chosen =
    mode === 'time' ? shown.setHours(first, second) : shown.setFullYear(first, second - 1, third);
  choose(Math.min(Math.max(chosen, minimumDate ?? -Infinity), maximumDate ?? Infinity));
  await until(() => undefined);
}
