import {useEffect, useState} from 'react';
import type {Position} from '../../device/types';
import {decodeLine} from './geometry';

export interface Outlines {
  states: Position[][];
  /** Largest first. */
  towns: (Position & {name: string})[];
}

let loaded: Outlines | undefined;

async function loadOutlines(): Promise<Outlines> {
  const {states, towns} = (await import('../../assets/map/outlines.json')).default;
  loaded = {
    states: states.map(decodeLine),
    towns: towns.map(([name, lat, lng]) => ({
      name: String(name),
      lat: Number(lat),
      lng: Number(lng),
    })),
  };
  return loaded;
}

/** The map's backdrop, fetched on first use. Until it comes, the route is drawn on a plain ground. */
export function useOutlines() {
  const [outlines, setOutlines] = useState(loaded);
  useEffect(() => {
    if (!outlines) loadOutlines().then(setOutlines, () => undefined);
  }, [outlines]);
  return outlines;
}
