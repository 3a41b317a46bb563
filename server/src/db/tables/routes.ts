import type {Generated, JSONColumnType} from 'kysely';
import type {RouteStop} from '../../geography';

export interface RouteTables {
  routes: {
    id: Generated<number>;
    fingerprint: string;
    miles: number;
    minutes: number;
    via: string | null;
    polyline: string;
    stops: JSONColumnType<RouteStop[]>;
  };
}
