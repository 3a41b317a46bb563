import type {Booking} from '@carpool/core';
import {useTripBookingsQuery} from '../../../api/bookings';

/** The bookings that hold a seat on the driver's own trip. */
export const useSeatedRiders = (tripId: string): Booking[] =>
  useTripBookingsQuery(tripId).currentData?.bookings.filter(
    ({status}) => status === 'held' || status === 'boarded',
  ) ?? [];
