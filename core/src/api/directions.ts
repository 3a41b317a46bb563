import * as z from 'zod';
import {MAX_VIAS} from '../rules/vias';
import {daySchema} from './common';
import {placeIdSchema, placeSchema, routeSchema, routeStopSchema} from './places';

export const viaIdsSchema = z
  .array(placeIdSchema, 'Give a list of place ids')
  .max(MAX_VIAS, `A trip can go via at most ${MAX_VIAS} places`);

export const directionsQuerySchema = z.object({
  origin: placeIdSchema,
  dest: placeIdSchema,
  via: z
    .string()
    .transform(ids => ids.split(',').filter(id => id.trim()))
    .pipe(viaIdsSchema)
    .optional()
    .describe('Place ids in driving order, separated by commas'),
  date: daySchema.optional(),
});
export type DirectionsQuery = z.input<typeof directionsQuerySchema>;

const suggestionSchema = z.object({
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
  alternatives: z
    .array(
      routeSchema
        .omit({polyline: true})
        .extend({viaIds: z.array(z.string()), vias: z.array(placeSchema)}),
    )
    .describe('Up to two other roads within 15% of the time. Empty when `via` is given'),
  suggestedPriceCents: z.int(),
  suggestion: suggestionSchema,
  otherPrices: z
    .array(z.object({priceCents: z.int(), rides: z.int()}))
    .optional()
    .describe('With a date: what other drivers ask on this route that day, cheapest first'),
});
export type Directions = z.infer<typeof directionsSchema>;
