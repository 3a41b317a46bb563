import type {Generated} from 'kysely';

/** Triggers write `trip_changes` and `user_changes`, and one prepared statement reads them. */
export interface SearchTables {
  alerts: {
    id: Generated<string>;
    userId: string;
    originId: string;
    destId: string;
    date: string;
    seats: number;
    /** The end of its date at the origin. */
    endsAt: Date;
  };
  alertedTrips: {tripId: string; userId: string; alertId: string};
}
