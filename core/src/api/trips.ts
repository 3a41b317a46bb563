import * as z from 'zod';
import {MAX_PRICE_CENTS, MIN_PRICE_CENTS, PRICE_RANGE_MESSAGE} from '../rules/price';
import {MAX_PASSENGERS} from '../rules/seats';
import {carWithPlateSchema} from './cars';
import {instantSchema, typedText} from './common';
import {viaIdsSchema} from './directions';
import {luggageSchema} from './luggage';
import {personCardSchema, yearSchema} from './people';
import {placeIdSchema, placeSchema, routeSchema, stopSchema} from './places';

const priceCentsSchema = z
  .int(`${PRICE_RANGE_MESSAGE}, given in whole cents`)
  .min(MIN_PRICE_CENTS, PRICE_RANGE_MESSAGE)
  .max(MAX_PRICE_CENTS, PRICE_RANGE_MESSAGE);

export const seatNoSchema = z
  .int('Choose a seat')
  .min(1, 'Choose a seat in this car')
  .max(MAX_PASSENGERS + 1, 'Choose a seat in this car');

/** ISO 8601 lets a caller leave the seconds out. */
const departureSchema = z
  .string('Enter a date and time')
  .overwrite(text => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(instantSchema);

export const MAX_PICKUP_NOTE_LENGTH = 300;

export const tripChangesSchema = z.object({
  departAt: departureSchema.optional().describe('Fixed once someone has booked'),
  priceCents: priceCentsSchema.optional(),
  pickupNote: typedText(MAX_PICKUP_NOTE_LENGTH).optional(),
  blockedSeats: z
    .array(seatNoSchema)
    .max(MAX_PASSENGERS + 1)
    .optional(),
  viaIds: viaIdsSchema.optional().describe('In driving order. Fixed once someone has booked'),
  stopsOnTheWay: z.boolean('Give true or false').optional().describe('On unless given'),
  skippedStopIds: z.array(placeIdSchema).max(400).optional(),
  partWayFares: z.boolean('Give true or false').optional().describe('Off unless given'),
  luggage: luggageSchema.nullable().optional().describe('The most that each rider can bring'),
});
export type TripChanges = z.infer<typeof tripChangesSchema>;

export const newTripSchema = tripChangesSchema.extend({
  originId: placeIdSchema,
  destId: placeIdSchema,
  departAt: departureSchema,
  priceCents: priceCentsSchema,
  carId: z.guid('Choose one of your cars'),
});
export type NewTrip = z.input<typeof newTripSchema>;

const tripStatusSchema = z.enum(['open', 'full', 'departed', 'completed', 'cancelled']);
export type TripStatus = z.infer<typeof tripStatusSchema>;

/** The driver's seat is listed as blocked. A seat awaiting payment is booked, with no rider. */
const seatSchema = z.object({
  seatNo: z.int(),
  state: z.enum(['available', 'blocked', 'booked']),
  rider: z.object({firstName: z.string(), year: yearSchema, school: z.string()}).optional(),
});
export type Seat = z.infer<typeof seatSchema>;

export const tripSummarySchema = z.object({
  id: z.string(),
  status: tripStatusSchema,
  departAt: instantSchema,
  origin: placeSchema,
  dest: placeSchema,
  priceCents: z.int(),
  seatsFree: z.int(),
  pickupNote: z.string(),
  luggage: luggageSchema.nullable(),
  car: carWithPlateSchema,
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSchema = tripSummarySchema.extend({
  driver: personCardSchema,
  seats: z.array(seatSchema),
  route: routeSchema,
  stops: z.array(stopSchema),
  partWayFares: z.boolean(),
  usualPriceCents: z.int().describe('For the whole trip, and not held to the $60 limit'),
  goodPrice: z.boolean(),
  carId: z.string().optional().describe('For the driver alone'),
  myBookingId: z.string().nullable(),
  wasRemoved: z.boolean().describe("The driver removed the viewer, who can't book it again"),
  timeFixed: z.boolean().describe('Someone is booked, paid a late fee or was removed'),
});
export type Trip = z.infer<typeof tripSchema>;

/** GET /me/trips */
export const postedTripsSchema = z.object({
  trips: z.array(tripSummarySchema.extend({seatsBooked: z.int()})),
  nextCursor: z.string().nullable(),
});
export type PostedTrips = z.infer<typeof postedTripsSchema>;
