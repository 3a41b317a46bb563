import type {Listing} from '../../src/places/listing';
import type {Point} from '../../src/roads/distance';
import {PointIndex} from '../../src/roads/point-index';

const FREEWAY_MPH = 65;
const CROWD_MILES = 8;
/** The most speed that crowding takes away, and the nearby population that takes half of that. */
const FREEWAY_SLOWING = {most: 0.5, halfAt: 700_000};
const STREET_SLOWING = {most: 0.55, halfAt: 60_000};

/** Speed limits rise from the Mississippi to the plains and fall again on the Pacific side. */
function regionFactor({lng}: Point): number {
  if (lng > -90 || lng < -117) return 1;
  return 1 + 0.08 * Math.min(1, (-90 - lng) / 7);
}

/** A road's speed at a point, without traffic, given the towns around it. */
export function speedModel(towns: Listing[]) {
  const index = new PointIndex(towns.length, at => towns[at]!.place);
  return (point: Point, openMph: number): number => {
    const crowd = index
      .within(point, CROWD_MILES)
      .reduce((sum, {at, miles}) => sum + towns[at]!.size * (1 - miles / CROWD_MILES), 0);
    const {most, halfAt} = openMph >= FREEWAY_MPH ? FREEWAY_SLOWING : STREET_SLOWING;
    return openMph * regionFactor(point) * (1 - (most * crowd) / (crowd + halfAt));
  };
}
