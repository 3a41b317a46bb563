import * as z from 'zod';
import {MAX_PASSENGERS} from '../rules/seats';
import {daySchema, instantSchema} from './common';
import {directionsQuerySchema} from './directions';
import {luggageSchema} from './luggage';
import {placeSchema} from './places';
import {searchFiltersSchema, wantedRideSchema} from './search';

export const MAX_ALERTS = 20;
export const MAX_ALERT_DAYS = 7;

export const newAlertSchema = wantedRideSchema.extend({
  lastDate: daySchema.optional().describe(`An alert covers up to ${MAX_ALERT_DAYS} days`),
  ...searchFiltersSchema.shape,
});
export type NewAlert = z.infer<typeof newAlertSchema>;

const routeAndDaysSchema = z.object({
  origin: placeSchema,
  dest: placeSchema,
  date: daySchema,
  lastDate: daySchema,
});

export const alertSchema = routeAndDaysSchema.extend({
  id: z.string(),
  seats: z.int(),
  filters: searchFiltersSchema.extend({
    mySchool: z.boolean().optional(),
    startsAtOrigin: z.boolean().optional(),
  }),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertsSchema = z.object({alerts: z.array(alertSchema)});

/** A via place is worth offering when it adds no more than this. */
export const MAX_EXTRA_MINUTES = 30;

/** What is known of a drive. Students whose filters rule it out aren't counted. */
const knownTermsSchema = z.object({
  departAt: instantSchema.optional(),
  seats: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(MAX_PASSENGERS)
    .optional()
    .describe('The free ones'),
  luggage: z
    .enum([...luggageSchema.options, 'unstated'])
    .optional()
    .describe('`unstated` for a trip that promises no room'),
});
export type KnownTerms = z.infer<typeof knownTermsSchema>;

export const demandQuerySchema = directionsQuerySchema
  .partial({dest: true})
  .extend(knownTermsSchema.shape)
  .refine(({dest, date}) => (dest === undefined) === (date === undefined), {
    path: ['date'],
    error: 'Give dest and date together',
  });
export type DemandQuery = z.input<typeof demandQuerySchema>;

export const wantedSchema = routeAndDaysSchema.extend({
  students: z.int().describe('How many want it on each of these days'),
  priceLimitsCents: z.array(z.int()).describe('Of those students who set a highest price'),
  leg: z
    .object({
      pickupId: z.string(),
      dropoffId: z.string(),
      legMiles: z.number(),
      tripMiles: z.number(),
    })
    .optional()
    .describe('With a dest: where the trip would carry them'),
  extraMinutes: z.int().optional().describe('Set when serving them takes another via place'),
  viaIds: z.array(z.string()).optional().describe('All the via places that the trip would need'),
  vias: z.array(placeSchema).optional(),
});
export type Wanted = z.infer<typeof wantedSchema>;

export const demandSchema = z.object({wanted: z.array(wantedSchema)});
export type Demand = z.infer<typeof demandSchema>;
