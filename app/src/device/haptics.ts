import HapticFeedback from 'react-native-haptic-feedback';
import type {HapticKind} from './types';

const EFFECTS = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function haptic(kind: HapticKind): void {
  HapticFeedback.trigger(EFFECTS[kind]);
}
