import type {Me} from '@carpool/core';
import {useAppSelector} from '../store';

/** The signed-in student, also offline. Invalidating the `Me` tag refreshes it. */
export function useMe(): Me {
  const user = useAppSelector(state => state.session.user);
  if (!user) throw new Error('useMe is only for screens behind sign-in.');
  return user;
}
