import {once, readGeoFile} from '../places/geo-files';
import {measureLandmarks} from './landmarks';
import {RoadNetwork, type RoadsFile} from './network';
import {Streets} from './streets';
import {Sweep} from './sweep';
import {Waters, type WatersFile} from './waters';

// Each part is built on first use and then serves the whole process.
export const network = once(() => new RoadNetwork(readGeoFile<RoadsFile>('roads')));
export const sweep = once(() => new Sweep(network()));
export const landmarks = once(() => measureLandmarks(network()));
export const streets = once(() => {
  const waters = new Waters(readGeoFile<WatersFile>('waters'));
  return new Streets(network().nodeCount, network().nodeAt, waters);
});
