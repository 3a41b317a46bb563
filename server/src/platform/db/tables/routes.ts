import type {Place} from '@carpool/core';
import type {Generated, GeneratedAlways, JSONColumnType} from 'kysely';
import type {RouteStop} from '../../../geo/geography';

export interface RouteTables {
  routes: {
    id: Generated<number>;
    fingerprint: string;
    miles: number;
    minutes: number;
    via: string | null;
    polyline: string;
    stops: JSONColumnType<RouteStop[]>;
    stopIds: GeneratedAlways<string[]>;
    stopMinutes: GeneratedAlways<number[]>;
    stopMiles: GeneratedAlways<number[]>;
    endPlaces: GeneratedAlways<[Place, Place]>;
  };
}
