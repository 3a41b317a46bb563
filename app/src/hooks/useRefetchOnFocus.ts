import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Tabs and covered screens stay mounted, so they ask again when the student comes back to them. */
export function useRefetchOnFocus(query: {refetch: () => unknown; isUninitialized?: boolean}) {
  const navigation = useNavigation();
  const refetch = useEffectEvent(() => query.isUninitialized || query.refetch());
  useEffect(() => {
    // A screen also hears of its focus as it opens, when its query is already fresh.
    let hasBeenAway = !navigation.isFocused();
    const stops = [
      navigation.addListener('blur', () => (hasBeenAway = true)),
      navigation.addListener('focus', () => hasBeenAway && refetch()),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
