import type {Alert, Luggage} from '@carpool/core';
import type {Generated, JSONColumnType} from 'kysely';

/** What can change about a trip and bears on whether a search lists it. */
export interface TripTerms {
  routeId: number;
  /** Milliseconds since 1970. */
  departAt: number;
  priceCents: number;
  partWayFares: boolean;
  seatsFree: number;
  luggage: Luggage | null;
  /** Given only where it is what changed. */
  driverRating?: number;
}

export interface AlertTables {
  alerts: {
    id: Generated<string>;
    userId: string;
    originId: string;
    destId: string;
    originBox: string;
    destBox: string;
    date: string;
    lastDate: string;
    seats: number;
    filters: JSONColumnType<Alert['filters']>;
    /** The end of its last day at the origin. */
    endsAt: Date;
  };
  alertedTrips: {
    tripId: string;
    userId: string;
    date: string;
    isClose: boolean;
    alertId: string;
    /** Set while the notice waits for the mail that gathers an hour's rides. */
    heldNoticeId: number | null;
  };
  tripAnnouncements: {
    id: string;
    tripId: string;
    before: JSONColumnType<TripTerms | null, string | undefined>;
    onlyUserId: string | null;
  };
}
