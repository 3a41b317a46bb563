import {writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {format, resolveConfig} from 'prettier';
import {geoFilePath, type GeoFileName} from '../../src/geo/loading/geo-files';
import {listingOf} from '../../src/geo/places/listing';
import {packAccess} from '../../src/geo/roads/access-table';
import {RoadNetwork} from '../../src/geo/roads/network';
import {Streets} from '../../src/geo/roads/streets';
import {Waters} from '../../src/geo/roads/waters';
import {cityAreas} from './areas';
import {buildGraph} from './graph';
import {readHighways} from './highways';
import {cutAtJunctions} from './junctions';
import {mapOutlines} from './outlines';
import {airportRows, townRows, zipTable} from './places';
import {speedModel} from './speeds';
import {readWaters} from './waters';

const OUTLINES_FILE = new URL('../../../app/src/assets/map/outlines.json', import.meta.url);

const shapefile = process.argv[2];
if (!shapefile?.endsWith('.shp')) {
  console.error('Usage: npm run generate:geo -- <path>/cultural/ne_10m_roads_north_america.shp');
  process.exit(2);
}

const highways = await readHighways(shapefile);
const waters = await readWaters(join(dirname(shapefile), '..', 'physical'));
const towns = townRows();
const townListings = towns.map(listingOf);
const places = [...towns, ...airportRows()];
const points = places.map(row => listingOf(row).place);

const roads = buildGraph(cutAtJunctions(highways, points), speedModel(townListings));
const network = new RoadNetwork(roads);
const streets = new Streets(network.nodeCount, network.nodeAt, new Waters(waters));
const accessByPlace = points.map(point => streets.accessFrom(point));
const access = packAccess(accessByPlace);
const areas = packAccess(cityAreas(townListings, accessByPlace, network));
const zips = zipTable(towns);

// The files refer to each other by position, so none is written until all are ready.
const files: Record<GeoFileName, object> = {places, zips, roads, access, areas, waters};
for (const [name, contents] of Object.entries(files)) {
  writeFileSync(geoFilePath(name as GeoFileName), gzipSync(JSON.stringify(contents), {level: 9}));
}
writeFileSync(
  OUTLINES_FILE,
  await format(JSON.stringify(mapOutlines(townListings)), {
    ...(await resolveConfig(OUTLINES_FILE)),
    parser: 'json',
  }),
);
console.log(`${places.length} places, ${network.nodeCount} nodes, ${roads.miles.length} edges`);
