import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme, type ColorName} from '../../theme';

type Props = PropsWithChildren<{strip: ReactNode; ground: ColorName}>;

/** Sets a strip above its children. While it shows, it keeps clear of the status bar for them. */
export function TopStrip({strip, ground, children}: Props) {
  const insets = useSafeAreaInsets();
  const {colors} = useTheme();
  return (
    <>
      {strip && (
        <View style={{paddingTop: insets.top, backgroundColor: colors[ground]}}>{strip}</View>
      )}
      <SafeAreaInsetsContext value={strip ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
