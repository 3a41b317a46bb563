import {AccessibilityInfo} from 'react-native';

/** Has the screen reader say this after what it is saying, so that several errors are all heard. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
}
