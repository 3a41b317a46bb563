import {requestNotificationPermission} from '../device/notifications';

let asked = false;

/** For moments when the student has news to expect, such as after a booking. A refusal changes nothing. */
export function askToNotify(): void {
  if (asked) return;
  asked = true;
  requestNotificationPermission().catch(() => undefined);
}
