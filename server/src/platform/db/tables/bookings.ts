import type {BookingStatus} from '@carpool/core';
import type {Generated} from 'kysely';
import type {BookingAction} from '../../../features/rides/states/transitions';

export interface BookingTables {
  bookings: {
    id: Generated<string>;
    tripId: string;
    riderId: string;
    /** These two follow the trip through a foreign key, so that a person's lists read one index. */
    driverId: string;
    departAt: Date;
    seatNo: number;
    /** The route that it was made on, where it had ended before its trip took another. */
    formerRouteId: number | null;
    pickupId: string;
    dropoffId: string;
    fareCents: number;
    pickupCodeHash: string;
    sealedPickupCode: string;
    status: BookingStatus;
    /** The transition that gave it this status. */
    statusAction: BookingAction | null;
    statusAt: Date | null;
    /** The hold that stands for this booking. Any other is released. */
    paymentIntentId: string | null;
    refundCents: Generated<number>;
    driverShareCents: Generated<number>;
    platformShareCents: Generated<number>;
    idempotencyKey: string | null;
    createdAt: Date;
    /** Null for an attempt whose payment never went through. */
    heldAt: Date | null;
    boardedAt: Date | null;
    wrongCodes: Generated<number>;
    codeLockedUntil: Date | null;
    needsCardBy: Date | null;
    /** How often the gateway has declined to settle the present shares. */
    paymentFailures: Generated<number>;
    paymentRetryAt: Date | null;
    /** Where to pay a driver who deleted their account while still owed for this booking. */
    lastPayoutAccountId: string | null;
  };
}
