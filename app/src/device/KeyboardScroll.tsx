import type {ComponentProps} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import type {KeyboardScrollProps} from './types';

export function KeyboardScroll({ref, ...props}: KeyboardScrollProps) {
  // The offset leaves room for the error line under a field.
  return (
    <KeyboardAwareScrollView
      ref={ref as ComponentProps<typeof KeyboardAwareScrollView>['ref']}
      bottomOffset={40}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
