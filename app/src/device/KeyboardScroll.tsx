import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import type {KeyboardScrollProps} from './types';

export function KeyboardScroll(props: KeyboardScrollProps) {
  // The offset leaves room for the error line under a field.
  return (
    <KeyboardAwareScrollView bottomOffset={40} keyboardShouldPersistTaps="handled" {...props} />
  );
}
