import * as z from 'zod';
import {instantSchema, typedText} from './common';

export const placeIdSchema = z
  .string('Choose a place')
  .pipe(typedText(100).min(1, 'Choose a place'));

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  kind: z.enum(['town', 'campus', 'airport']),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  shortName: z.string().optional().describe('What students call a campus with a long name'),
  hasNamesake: z.boolean().optional().describe('It could be taken for a place in another state'),
});
export type Place = z.infer<typeof placeSchema>;

export const placesQuerySchema = z
  .object({
    q: typedText(100).optional(),
    lat: z.coerce.number('Give a latitude').min(-90).max(90).optional(),
    lng: z.coerce.number('Give a longitude').min(-180).max(180).optional(),
  })
  .refine(({q, lat, lng}) => q !== undefined || (lat !== undefined && lng !== undefined), {
    path: ['q'],
    error: 'Give q, or lat and lng',
  });
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

const foundPlaceSchema = placeSchema.extend({
  county: z.string().optional(),
  guess: z.boolean().optional().describe('The text does not name it. Ask before using it.'),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const placesSchema = z.object({
  places: z.array(foundPlaceSchema),
  abroad: z.boolean().optional().describe('The text names a place outside the states'),
});
export type Places = z.infer<typeof placesSchema>;

/** A stop on a route, with the miles and minutes from its start. */
export const routeStopSchema = z.object({
  place: placeSchema,
  miles: z.number(),
  minutes: z.number(),
  population: z.int().optional().describe('Of a town on the way'),
  isVia: z.boolean().optional().describe('Set where the driver chose to route through the place'),
});
export type RouteStop = z.infer<typeof routeStopSchema>;

/** A stop on a trip. Every time after the first is an estimate. */
export const stopSchema = routeStopSchema.extend({at: instantSchema});
export type Stop = z.infer<typeof stopSchema>;

export const routeSchema = z.object({
  miles: z.number(),
  minutes: z.number(),
  via: z.string().nullable(),
  polyline: z.string().describe('Encoded polyline, precision 5'),
});
