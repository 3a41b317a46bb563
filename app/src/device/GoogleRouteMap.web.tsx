import type {GoogleRouteMapProps} from './types';

export const canDrawGoogleMap: boolean = false;

export function GoogleRouteMap(_props: GoogleRouteMapProps) {
  return null;
}
