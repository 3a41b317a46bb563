import * as z from 'zod';
import {isAppPath} from '../rules/app-paths';
import {daySchema, instantSchema} from './common';
import {placeSchema} from './places';

const NOT_A_PATH = 'Give a path in the app, such as trips/<id>';

export const appPathSchema = z.string(NOT_A_PATH).refine(isAppPath, NOT_A_PATH);

export const previewQuerySchema = z.object({path: appPathSchema});

/** All that a signed-out visitor learns of a link. Nothing in it is about a person or a car. */
export const previewSchema = z.object({
  status: z
    .enum(['open', 'full', 'departed', 'cancelled', 'wanted', 'ended', 'passed'])
    .describe('The last three are those of a wanted ride'),
  origin: placeSchema,
  dest: placeSchema,
  date: daySchema.nullable().describe('At the origin. A wanted ride may have none'),
  ride: z
    .object({
      departAt: instantSchema,
      pickupAt: instantSchema,
      fareCents: z.int(),
      seatsFree: z.int(),
    })
    .nullable(),
});
export type Preview = z.infer<typeof previewSchema>;
