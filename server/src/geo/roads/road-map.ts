import {LRUCache} from 'lru-cache';
import {readGeoFile} from '../loading/geo-files';
import {cached, once} from '../loading/cache';
import type {Point} from './distance';
import {Hierarchy, type HierarchyFile} from './hierarchy';
import {RoadNetwork, type RoadsFile} from './network';
import {Streets, type Access} from './streets';
import {GraphSearch} from './graph-search';
import {Waters, type WatersFile} from './waters';

// Each part is built on first use and then serves the whole process.
export const network = once(() => new RoadNetwork(readGeoFile<RoadsFile>('roads')));
export const sharedSearch = once(() => new GraphSearch(network()));
export const hierarchy = once(() => new Hierarchy(readGeoFile<HierarchyFile>('hierarchy')));
export const streets = once(() => {
  const waters = new Waters(readGeoFile<WatersFile>('waters'));
  return new Streets(network().nodeCount, network().nodeAt, waters);
});

const knownAccess = new LRUCache<string, Access[]>({max: 10_000});

/** Remembered, so that changing one campus doesn't mean joining thousands to the roads again. */
export const accessAt = ({lat, lng}: Point): Access[] =>
  cached(knownAccess, `${lat} ${lng}`, () => streets().accessFrom({lat, lng}));
