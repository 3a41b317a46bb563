import type {PositionResult} from './types';

const PERMISSION_DENIED = 1;
// Finding the nearest town needs neither GPS nor a fix from this very minute.
const OPTIONS = {enableHighAccuracy: false, timeout: 15_000, maximumAge: 300_000};

/** The part of the W3C geolocation interface that phones and browsers share. */
interface Locator {
  getCurrentPosition(
    found: (position: {coords: {latitude: number; longitude: number}}) => void,
    failed: (error: {code: number}) => void,
    options: typeof OPTIONS,
  ): void;
}

export function readPosition(locator: Locator): Promise<PositionResult> {
  return new Promise(resolve => {
    locator.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) => resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      OPTIONS,
    );
  });
}
