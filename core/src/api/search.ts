import * as z from 'zod';
import {MAX_PASSENGERS} from '../rules/seats';
import {cursorSchema, daySchema, instantSchema} from './common';
import {personSchema} from './people';
import {placeIdSchema, placeSchema} from './places';

export const SORTS = ['best', 'earliest', 'cheapest', 'top_rated'] as const;
export type Sort = (typeof SORTS)[number];

/** Local hours at the pickup stop, the end excluded. */
export const TIMES_OF_DAY = {morning: [0, 12], afternoon: [12, 17], evening: [17, 24]} as const;
export type TimeOfDay = keyof typeof TIMES_OF_DAY;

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

export const searchQuerySchema = wantedRideSchema.extend({
  sort: z.enum(SORTS, `Sort by ${SORTS.join(', ')}`).default('best'),
  cursor: cursorSchema.optional(),
  timeOfDay: z.enum(['morning', 'afternoon', 'evening']).optional(),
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
  mySchool: z.stringbool().optional(),
  startsAtOrigin: z.stringbool().optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const matchStopSchema = z.object({place: placeSchema, at: instantSchema, milesAway: z.number()});

export const matchSchema = z.object({
  id: z.string(),
  departAt: instantSchema,
  origin: placeSchema,
  dest: placeSchema,
  priceCents: z.int(),
  goodPrice: z.boolean(),
  seatsFree: z.int(),
  driver: personSchema,
  pickup: matchStopSchema,
  dropoff: matchStopSchema,
});
export type Match = z.infer<typeof matchSchema>;

export const searchResultsSchema = z.object({
  trips: z.array(matchSchema),
  days: z.array(z.object({date: daySchema, count: z.int(), fromCents: z.int().nullable()})),
  hiddenByFilters: z.int(),
  nextCursor: z.string().nullable(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** GET /trips/suggested: what Find shows before any search. */
export const suggestionsSchema = z.object({
  trips: z.array(matchSchema).describe("Upcoming rides from the student's campus"),
  routes: z
    .array(z.object({origin: placeSchema, dest: placeSchema, date: daySchema, fromCents: z.int()}))
    .describe('Routes that have rides, each with its next day'),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

/** POST /alerts takes a wanted ride; GET /alerts lists them; DELETE /alerts/:id removes one. */
export const alertSchema = z.object({
  id: z.string(),
  origin: placeSchema,
  dest: placeSchema,
  date: daySchema,
  seats: z.int(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsSchema = z.object({alerts: z.array(alertSchema)});

export const MAX_ALERTS = 20;
