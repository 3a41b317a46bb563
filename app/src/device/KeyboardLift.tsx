import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

/** Fills its parent and ends above the keyboard. It finds its own place under headers and strips. */
export function KeyboardLift({children}: PropsWithChildren) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{flex: 1}}>
      {children}
    </KeyboardAvoidingView>
  );
}
