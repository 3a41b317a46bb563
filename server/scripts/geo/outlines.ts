import type {Listing} from '../../src/geo/places/listing';
import {straightMiles} from '../../src/geo/roads/distance';
import {encodePolyline, simplifyLine} from '../../src/geo/roads/polyline';
import {inContiguousUs, stateShapes} from './sources';

const TOLERANCE_MILES = 0.4;
const LABEL_COUNT = 400;
/** Boroughs and close suburbs would only print over their city's name. */
const LABEL_SPACING_MILES = 15;

/** The backdrop of the app's own route map. `towns` is largest first. */
export function mapOutlines(towns: Listing[]) {
  const states = stateShapes()
    .flatMap(({lines}) => lines)
    .filter(ring => ring.every(inContiguousUs))
    .map(ring => simplifyLine(ring, TOLERANCE_MILES))
    .filter(ring => ring.length > 3)
    .map(encodePolyline);

  const labelled: Listing['place'][] = [];
  for (const {place} of towns) {
    if (labelled.length === LABEL_COUNT) break;
    const crowded = labelled.some(other => straightMiles(other, place) < LABEL_SPACING_MILES);
    if (inContiguousUs(place) && !crowded) labelled.push(place);
  }
  const rounded = (degrees: number) => Number(degrees.toFixed(2));
  return {states, towns: labelled.map(({name, lat, lng}) => [name, rounded(lat), rounded(lng)])};
}
