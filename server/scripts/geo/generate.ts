import {writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {format, resolveConfig} from 'prettier';
import {geoFilePath, type GeoFileName} from '../../src/geo/loading/geo-files';
import {packNames} from '../../src/geo/places/name-index';
import type {PlacesFile} from '../../src/geo/places/place-list';
import {packTable} from '../../src/geo/places/place-table';
import {packAccess} from '../../src/geo/roads/access-table';
import {isCutOff} from '../../src/geo/roads/islands';
import {RoadNetwork} from '../../src/geo/roads/network';
import {Streets} from '../../src/geo/roads/streets';
import {Waters} from '../../src/geo/roads/waters';
import {cityAreas} from './areas';
import {buildGraph} from './graph';
import {buildHierarchy} from './hierarchy';
import {readHighways} from './highways';
import {cutAtJunctions} from './junctions';
import {mapOutlines} from './outlines';
import {gatherPlaces} from './places';
import {inContiguousUs} from './sources';
import {speedModel} from './speeds';
import {readWaters} from './waters';
import {zipTable} from './zips';

const OUTLINES_FILE = new URL('../../../app/src/assets/map/outlines.json', import.meta.url);

const shapefile = process.argv[2];
if (!shapefile?.endsWith('.shp')) {
  console.error('Usage: npm run generate:geo -- <path>/cultural/ne_10m_roads_north_america.shp');
  process.exit(2);
}

const highways = await readHighways(shapefile);
const waters = await readWaters(join(dirname(shapefile), '..', 'physical'));
const {records, stops, towns} = gatherPlaces();

const junctions = cutAtJunctions(
  highways,
  stops.map(({place}) => place),
);
const roads = buildGraph(junctions, speedModel(towns));
const network = new RoadNetwork(roads);
const hierarchy = buildHierarchy(network);
const streets = new Streets(network.nodeCount, network.nodeAt, new Waters(waters));
const accessByPlace = records.map(({place}) => {
  const found = streets.accessFrom(place);
  const isOnMainland = inContiguousUs(place) && !isCutOff(place);
  return found.length === 0 && isOnMainland ? [streets.nearestAccess(place)] : found;
});
const access = packAccess(accessByPlace);
const areas = packAccess(cityAreas(towns, accessByPlace, network));
const places: PlacesFile = {...packTable(records), stopSizes: stops.map(({size}) => size)};
const names = packNames(records);
const zips = zipTable(records, towns.length);

// The files refer to each other by position, so none is written until all are ready.
const files: Record<GeoFileName, object> = {
  places,
  names,
  zips,
  roads,
  hierarchy,
  access,
  areas,
  waters,
};
for (const [name, contents] of Object.entries(files)) {
  writeFileSync(geoFilePath(name as GeoFileName), gzipSync(JSON.stringify(contents), {level: 9}));
}
writeFileSync(
  OUTLINES_FILE,
  await format(JSON.stringify(mapOutlines(towns)), {
    ...(await resolveConfig(OUTLINES_FILE)),
    parser: 'json',
  }),
);
console.log(`${records.length} places, ${network.nodeCount} nodes, ${roads.miles.length} edges`);
