import type {Role} from '@carpool/core';
import type {Generated, GeneratedAlways} from 'kysely';

export interface PeopleTables {
  /** Triggers keep `starCounts`, `rider_stars` and the totals on `users` in step with these rows. */
  ratings: {
    id: Generated<string>;
    /** Orders ratings made at the same instant. */
    serial: GeneratedAlways<number>;
    bookingId: string;
    raterId: string;
    rateeId: string;
    /** The role of the person rated. */
    role: Role;
    stars: number;
    comment: string | null;
    createdAt: Date;
    hiddenAt: Date | null;
  };
  starCounts: {userId: string; role: Role; stars: number; count: number};
  /** Filled by a trigger as riders board. */
  companions: {firstId: string; secondId: string; tripId: string};
  absences: {
    bookingId: string;
    tripId: string;
    absentId: string;
    /** The role of the person said to be absent. */
    role: Role;
    claimedAt: Date;
    disputedAt: Date | null;
  };
  photos: {userId: string; token: string; jpeg: Uint8Array};
}
