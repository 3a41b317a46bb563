import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {readPosition} from './readPosition';
import type {PositionResult} from './types';

export async function currentPosition(): Promise<PositionResult> {
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  );
  if (status === RESULTS.UNAVAILABLE) return 'unavailable';
  if (status !== RESULTS.GRANTED) return 'denied';
  // Left to itself, the library would ask again, for the precise position.
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return readPosition(Geolocation);
}
