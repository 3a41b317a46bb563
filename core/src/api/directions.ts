import * as z from 'zod';
import {daySchema} from './common';
import {placeIdSchema, routeSchema, routeStopSchema} from './places';

export const directionsQuerySchema = z.object({
  origin: placeIdSchema,
  dest: placeIdSchema,
  date: daySchema.optional(),
});
export type DirectionsQuery = z.infer<typeof directionsQuerySchema>;

export const suggestionSchema = z.object({
  reason: z
    .enum(['distance', 'recent_fares'])
    .describe('The road miles at a rate, or the median fare that riders paid here lately'),
  centsPerMile: z.number(),
  limit: z.enum(['min', 'max']).nullable().describe('The end of the range that decided the price'),
  lowCents: z.int(),
  highCents: z.int(),
});

export const directionsSchema = routeSchema.extend({
  stops: z.array(routeStopSchema),
  suggestedPriceCents: z.int(),
  suggestion: suggestionSchema,
  otherPrices: z
    .array(z.object({priceCents: z.int(), rides: z.int()}))
    .optional()
    .describe('With a date: what other drivers ask on this route that day, cheapest first'),
});
export type Directions = z.infer<typeof directionsSchema>;
