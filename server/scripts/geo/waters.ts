import {join} from 'node:path';
import type {Point} from '../../src/geo/roads/distance';
import {encodePolyline, simplifyLine} from '../../src/geo/roads/polyline';
import type {WatersFile} from '../../src/geo/roads/waters';
import {inContiguousUs, readShapes, type Shape} from './sources';

const TOLERANCE_MILES = 0.15;
/** Natural Earth ranks rivers from 0, the greatest. Lesser ones than this have bridges aplenty. */
const MAX_RIVER_RANK = 7;

/** The stretches of a line that lie in or beside the contiguous US. */
function clip(line: Point[]): Point[][] {
  const stretches: Point[][] = [[]];
  for (const point of line) {
    if (inContiguousUs(point)) stretches.at(-1)!.push(point);
    else if (stretches.at(-1)!.length > 0) stretches.push([]);
  }
  return stretches.filter(stretch => stretch.length > 1);
}

const encode = (shapes: Shape<unknown>[]) =>
  shapes
    .flatMap(({lines}) => lines.flatMap(clip))
    .map(line => encodePolyline(simplifyLine(line, TOLERANCE_MILES)));

export async function readWaters(folder: string): Promise<WatersFile> {
  const read = (name: string) => readShapes<{scalerank: number}>(join(folder, `${name}.shp`));
  const coasts = await read('ne_10m_coastline');
  const lakes = await read('ne_10m_lakes');
  const rivers = await read('ne_10m_rivers_lake_centerlines');
  return {
    shores: encode([...coasts, ...lakes]),
    rivers: encode(rivers.filter(({properties}) => properties.scalerank <= MAX_RIVER_RANK)),
  };
}
