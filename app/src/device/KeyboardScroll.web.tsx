import {ScrollView} from 'react-native';
import type {KeyboardScrollProps} from './types';

export function KeyboardScroll(props: KeyboardScrollProps) {
  // A page of plain text has nothing else that a keyboard could focus to scroll it.
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}
