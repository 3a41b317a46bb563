import * as z from 'zod';
import {MAX_PASSENGERS} from '../rules/seats';
import {cursorSchema, daySchema, instantSchema} from './common';
import {luggageSchema} from './luggage';
import {personSchema} from './people';
import {placeIdSchema, placeSchema} from './places';

export const SORTS = ['best', 'earliest', 'cheapest', 'top_rated'] as const;
export type Sort = (typeof SORTS)[number];

/** Local hours at the pickup stop, the end excluded. */
export const TIMES_OF_DAY = {morning: [0, 12], afternoon: [12, 17], evening: [17, 24]} as const;

const SEATS_MESSAGE = `Ask for 1 to ${MAX_PASSENGERS} seats`;
const seatsNeededSchema = z.coerce
  .number(SEATS_MESSAGE)
  .int(SEATS_MESSAGE)
  .min(1, SEATS_MESSAGE)
  .max(MAX_PASSENGERS, SEATS_MESSAGE);

export const wantedRideSchema = z.object({
  origin: placeIdSchema,
  dest: placeIdSchema,
  date: daySchema,
  seats: seatsNeededSchema.default(1),
});
export type WantedRide = z.infer<typeof wantedRideSchema>;

const PRICE_MESSAGE = 'Give the highest price in whole cents';
const RATING_MESSAGE = 'Give a rating from 1 to 5';

/** A query string spells a switch out, and a JSON body gives a boolean. */
const switchSchema = z.union([z.boolean(), z.stringbool()], 'Give true or false');

export const searchFiltersSchema = z.object({
  timeOfDay: z.enum(['morning', 'afternoon', 'evening']).optional(),
  arriveBy: z.iso
    .time({precision: -1, error: 'Give a time as HH:MM'})
    .optional()
    .describe('The local time at the drop-off, on the searched day'),
  maxPriceCents: z.coerce
    .number(PRICE_MESSAGE)
    .int(PRICE_MESSAGE)
    .min(0, PRICE_MESSAGE)
    .max(1_000_000, PRICE_MESSAGE)
    .optional(),
  minRating: z.coerce
    .number(RATING_MESSAGE)
    .min(1, RATING_MESSAGE)
    .max(5, RATING_MESSAGE)
    .optional(),
  mySchool: switchSchema.optional(),
  startsAtOrigin: switchSchema.optional().describe("The rider's pickup is the trip's first stop"),
  luggage: luggageSchema.optional().describe('There is room for at least this'),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const searchQuerySchema = wantedRideSchema.extend({
  sort: z.enum(SORTS, `Sort by ${SORTS.join(', ')}`).default('best'),
  cursor: cursorSchema.optional(),
  ...searchFiltersSchema.shape,
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const MAX_CLOSE_RIDES = 10;

const matchStopSchema = z.object({place: placeSchema, at: instantSchema, milesAway: z.number()});

const matchSchema = z.object({
  id: z.string(),
  departAt: instantSchema,
  origin: placeSchema,
  dest: placeSchema,
  priceCents: z.int().describe('The fare from this pickup to this drop-off'),
  seatPriceCents: z.int().describe('The fare for the whole trip'),
  goodPrice: z.boolean(),
  seatsFree: z.int(),
  luggage: luggageSchema.nullable(),
  myBookingId: z.string().nullable().describe('Set when the rider has a seat on this trip'),
  driver: personSchema,
  pickup: matchStopSchema,
  dropoff: matchStopSchema,
});
export type Match = z.infer<typeof matchSchema>;

const dayCountSchema = z.object({
  date: daySchema,
  count: z.int(),
  fromCents: z.int().nullable(),
  hiddenByFilters: z.int(),
});
export type DayCount = z.infer<typeof dayCountSchema>;

export const searchResultsSchema = z.object({
  trips: z.array(matchSchema),
  nearTrips: z
    .array(matchSchema)
    .describe('With the first page: rides that get the rider close, smallest gap first'),
  days: z.array(dayCountSchema),
  hiddenByFilters: z.int(),
  nextDate: daySchema.nullable().describe('After an empty day, the next one that has a match'),
  nextCursor: z.string().nullable(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** GET /trips/calendar: what the same search finds on each day of a month. */
export const calendarQuerySchema = wantedRideSchema.omit({date: true}).extend({
  month: z.string('Give a month').regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Give a month as YYYY-MM'),
  ...searchFiltersSchema.shape,
});
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;

export const calendarSchema = z.object({
  days: z.array(dayCountSchema),
  closeDays: z
    .array(dayCountSchema.pick({date: true, count: true}))
    .describe('The days that have rides which get the rider close'),
});
export type Calendar = z.infer<typeof calendarSchema>;

/** GET /trips/suggested: what Find shows before any search. */
export const suggestionsSchema = z.object({
  trips: z.array(matchSchema).describe("Upcoming rides from the student's campus"),
  routes: z
    .array(z.object({origin: placeSchema, dest: placeSchema, date: daySchema, fromCents: z.int()}))
    .describe('Routes that have rides, each with its next day'),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;
