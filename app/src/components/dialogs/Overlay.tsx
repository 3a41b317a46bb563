import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureRoot} from '../../device/GestureRoot';
import {useTheme} from '../../theme';

/** Like `useIsFocused`, but also for what is mounted outside any screen. */
function useScreenInFront() {
  const navigation = useContext(NavigationContext);
  const watch = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(watch, () => navigation?.isFocused() ?? true);
}

/** Tells the overlay beneath, if there is one, whether it is covered. */
const Beneath = createContext<((covered: boolean) => void) | undefined>(undefined);

/** The scrim under a sheet or dialog. It holds focus, and closes on Back or Escape. */
export function Overlay({
  label,
  onClose,
  children,
}: PropsWithChildren<{label: string; onClose: () => void}>) {
  const {colors} = useTheme();
  const [covered, setCovered] = useState(false);
  const cover = useContext(Beneath);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  if (!useScreenInFront()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}>
      <GestureRoot style={{flex: 1, backgroundColor: colors.scrim}}>
        <Beneath value={setCovered}>{children}</Beneath>
      </GestureRoot>
    </Modal>
  );
}

/** Catches taps outside. Keyboards and screen readers have the Close or Cancel button instead. */
export function Backdrop({onPress}: {onPress: () => void}) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
