import type {Layout, Luggage, Seat, TripStatus} from '@carpool/core';
import type {Generated} from 'kysely';

export interface TripTables {
  cars: {
    id: Generated<string>;
    ownerId: string;
    model: string;
    color: string;
    layout: Layout;
    plate: string | null;
    createdAt: Date;
  };
  trips: {
    id: Generated<string>;
    driverId: string;
    carId: string;
    carModel: string;
    carColor: string;
    carLayout: Layout;
    carPlate: string | null;
    routeId: number;
    originName: string;
    originLat: number;
    originLng: number;
    destName: string;
    destLat: number;
    destLng: number;
    departAt: Date;
    pickupNote: Generated<string>;
    priceCents: number;
    /** The suggestion when the price was last set: what "Good price" is measured against. */
    suggestedPriceCents: number;
    partWayFares: Generated<boolean>;
    /** Null when the driver hasn't said. */
    luggage: Luggage | null;
    seatsFree: number;
    status: Generated<TripStatus>;
    idempotencyKey: string | null;
    createdAt: Date;
    cancelledAt: Date | null;
    /** It was cancelled under a paying rider, which the driver's card counts. */
    letRidersDown: Generated<boolean>;
  };
  seats: {tripId: string; seatNo: number; state: Seat['state']};
}
