import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {dataFile} from '../../data-files';

export type GeoFileName =
  'places' | 'names' | 'zips' | 'roads' | 'hierarchy' | 'access' | 'areas' | 'waters';

export const geoFilePath = (name: GeoFileName) => dataFile(`${name}.json.gz`);

/** Reads a file written by `npm run generate:geo`. */
export const readGeoFile = <Contents>(name: GeoFileName): Contents =>
  JSON.parse(gunzipSync(readFileSync(geoFilePath(name))).toString());
