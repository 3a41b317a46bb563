import type {Listing} from '../../src/geo/places/listing';
import type {Point} from '../../src/geo/roads/distance';
import {PointIndex} from '../../src/geo/roads/point-index';

const FREEWAY_MPH = 65;
const CROWD_MILES = 8;
/** The most speed that crowding takes away, and the nearby population that takes half of that. */
const FREEWAY_SLOWING = {most: 0.5, halfAt: 700_000};
const STREET_SLOWING = {most: 0.55, halfAt: 60_000};

/** Speed limits are lowest in the Northeast, and highest on the plains and in the mountain West. */
function regionFactor({lat, lng}: Point, isFreeway: boolean): number {
  if (lng > -80.5 && lat > 37) return 0.94;
  if (lng > -90) return isFreeway && lat < 32 ? 1.04 : 0.99;
  if (lng < -120) return 1;
  const openness = Math.min(1, (-90 - lng) / 6, (lng + 120) / 4);
  return 1 + openness * (isFreeway ? 0.07 : 0.15);
}

/** A road's speed at a point, without traffic, given the towns around it. */
export function speedModel(towns: Listing[]) {
  const index = new PointIndex(towns.length, at => towns[at]!.place);
  return (point: Point, openMph: number): number => {
    const crowd = index
      .within(point, CROWD_MILES)
      .reduce((sum, {at, miles}) => sum + towns[at]!.size * (1 - miles / CROWD_MILES), 0);
    const isFreeway = openMph >= FREEWAY_MPH;
    const {most, halfAt} = isFreeway ? FREEWAY_SLOWING : STREET_SLOWING;
    return openMph * regionFactor(point, isFreeway) * (1 - (most * crowd) / (crowd + halfAt));
  };
}
