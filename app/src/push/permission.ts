import {requestNotificationPermission} from '../device/notifications';

let asked = false;

/** For moments when the student has just done something that brings news. A refusal changes nothing. */
export function askToNotify(): void {
  if (asked) return;
  asked = true;
  requestNotificationPermission().catch(() => undefined);
}
