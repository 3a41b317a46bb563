import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

export function KeyboardLift({children}: PropsWithChildren) {
  return <View style={{flex: 1}}>{children}</View>;
}
