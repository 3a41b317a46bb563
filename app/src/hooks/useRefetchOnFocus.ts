import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Tabs and covered screens stay mounted, so they ask again when the student comes back to them. */
export function useRefetchOnFocus(query: {refetch: () => unknown; isUninitialized?: boolean}) {
  const navigation = useNavigation();
  const {refetch, isUninitialized} = query;
  useEffect(
    () => (isUninitialized ? undefined : navigation.addListener('focus', () => void refetch())),
    [navigation, refetch, isUninitialized],
  );
}
