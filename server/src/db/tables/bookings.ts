import type {BookingStatus} from '@carpool/core';
import type {Generated} from 'kysely';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    tripId: string;
    riderId: string;
    seatNo: number;
    pickupId: string;
    dropoffId: string;
    fareCents: number;
    pickupCodeHash: string;
    sealedPickupCode: string;
    status: BookingStatus;
    paymentIntentId: string | null;
    refundCents: Generated<number>;
    driverShareCents: Generated<number>;
    platformShareCents: Generated<number>;
    idempotencyKey: string | null;
    createdAt: Date;
    /** Null for an attempt whose payment never went through. */
    heldAt: Date | null;
    boardedAt: Date | null;
  };
}
