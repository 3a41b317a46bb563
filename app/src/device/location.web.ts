import {readPosition} from './readPosition';
import type {PositionResult} from './types';

export function currentPosition(): Promise<PositionResult> {
  return readPosition(navigator.geolocation);
}
