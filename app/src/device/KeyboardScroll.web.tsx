import {ScrollView} from 'react-native';
import type {KeyboardScrollProps} from './types';

export function KeyboardScroll({bottomOffset, ...props}: KeyboardScrollProps) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
