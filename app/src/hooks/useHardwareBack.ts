import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes Android's Back while this screen is in front. Without `onBack`, it leaves as usual. */
export function useHardwareBack(onBack: (() => void) | undefined) {
  const navigation = useNavigation();
  const handle = useEffectEvent(() => {
    if (!onBack || !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => listener.remove();
  }, []);
}
