import * as z from 'zod';
import {PICKUP_CODE_LENGTH} from '../rules/windows';
import {absenceSchema} from './absences';
import {instantSchema, typedLine} from './common';
import {personCardSchema, roleSchema} from './people';
import {placeIdSchema, stopSchema} from './places';
import {seatNoSchema, tripSummarySchema} from './trips';

export const cardChangeSchema = z.object({cardToken: typedLine(200, 'Enter a card')});

export const newBookingSchema = cardChangeSchema.extend({
  seat: seatNoSchema,
  fareCents: z
    .int('Give the fare shown, in whole cents')
    .optional()
    .describe('As shown. A lower fare is taken, and a higher one refused'),
  departAt: instantSchema.optional().describe("The trip's, as shown"),
  pickupAt: instantSchema.optional().describe('As shown, since a new road moves it too'),
  pickupId: placeIdSchema.optional(),
  dropoffId: placeIdSchema.optional(),
});
export type NewBooking = z.infer<typeof newBookingSchema>;

export const cancellationSchema = z.object({refundCents: z.int().optional()});

const CODE_MESSAGE = `Enter the ${PICKUP_CODE_LENGTH}-digit code`;
export const codeEntrySchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${PICKUP_CODE_LENGTH}}$`), CODE_MESSAGE),
});

const bookingStatusSchema = z.enum([
  'pending_payment',
  'held',
  'boarded',
  'completed',
  'cancelled_rider',
  'cancelled_driver',
  'no_show',
  'expired',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** `declined` is tried again daily for about a week, and the rider can give another card. */
const chargeStateSchema = z.enum(['pending', 'declined', 'paid', 'returning']);

export const bookingSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  role: roleSchema.describe("The viewer's part in this booking"),
  status: bookingStatusSchema,
  seatNo: z.int(),
  fareCents: z.int(),
  refundCents: z.int(),
  driverShareCents: z.int(),
  platformShareCents: z.int(),
  pickupCode: z.string().optional().describe('For the rider alone, while the fare is held'),
  trip: tripSummarySchema,
  driver: personCardSchema,
  rider: personCardSchema,
  pickup: stopSchema,
  dropoff: stopSchema,
  createdAt: instantSchema,
  boardedAt: instantSchema.nullable(),
  cancelRefundCents: z.int().nullable().describe("The rider's refund now; null if too late"),
  needsCardBy: instantSchema.nullable().describe('Set when renewing the hold was declined'),
  checkingCard: z.boolean().describe('A replacement card awaits its answer'),
  holdLapsesAt: instantSchema
    .nullable()
    .describe('Set if the hold lapses early, to be renewed 72 hours before departure'),
  chargeState: chargeStateSchema
    .nullable()
    .describe('Null while nothing is to be charged or returned'),
  endReason: z
    .enum(['removed', 'refunded'])
    .nullable()
    .describe('Set if the driver removed this rider, or the operator ended the booking'),
  codeLockedUntil: instantSchema.nullable(),
  canRate: z.boolean(),
  myStars: z.int().nullable(),
  absenceOpensAt: instantSchema
    .nullable()
    .describe("From when either side can say that the other didn't come"),
  absence: absenceSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** GET /me/bookings, and GET /trips/:id/bookings for that trip's driver. */
export const bookingsSchema = z.object({
  bookings: z.array(bookingSchema),
  nextCursor: z.string().nullable(),
});
export type Bookings = z.infer<typeof bookingsSchema>;
