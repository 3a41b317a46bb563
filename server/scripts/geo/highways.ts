import {stateCalled} from '../../src/geo/places/states';
import type {Point} from '../../src/geo/roads/distance';
import {simplifyLine} from '../../src/geo/roads/polyline';
import {inContiguousUs, readShapes} from './sources';

interface RoadProperties {
  number: string | null;
  class: string;
  type: string;
  divided: string | null;
  country: string;
  state: string;
}

export interface Highway {
  /** "I-81", "US-20", "NY-79", or empty. */
  name: string;
  /** Average speed in open country. */
  mph: number;
  points: Point[];
}

const TOLERANCE_MILES = 0.01;

function speedOf({class: kind, type, divided}: RoadProperties): number {
  if (type === 'Freeway' || type === 'Tollway') return kind === 'Interstate' ? 69 : 65;
  if (type === 'Unpaved') return 25;
  if (type === 'Primary') return divided === 'Divided' ? 59 : 54;
  if (type === 'Secondary') return divided === 'Divided' ? 54 : 50;
  return kind === 'Other' ? 42 : 46;
}

function nameOf({number, class: kind, state}: RoadProperties): string {
  if (!number || !/^\d+[EW]?$/.test(number)) return '';
  const prefixes: Record<string, string | undefined> = {
    Interstate: 'I',
    Federal: 'US',
    State: stateCalled(state.toLowerCase().replaceAll(' ', '')),
  };
  return prefixes[kind] ? `${prefixes[kind]}-${number}` : '';
}

const isDrivable = (road: RoadProperties) =>
  road.country === 'United States' &&
  road.class !== 'Closed' &&
  !['Ferry', 'Trail'].includes(road.type);

export async function readHighways(shapefile: string): Promise<Highway[]> {
  const shapes = await readShapes<RoadProperties>(shapefile);
  return shapes
    .filter(({properties}) => isDrivable(properties))
    .flatMap(({properties, lines}) =>
      lines
        .filter(line => line.every(inContiguousUs))
        .map(line => ({
          name: nameOf(properties),
          mph: speedOf(properties),
          points: simplifyLine(line, TOLERANCE_MILES),
        })),
    );
}
