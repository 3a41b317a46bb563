import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

/** The `refreshControl` for a list. It spins for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const {colors} = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
