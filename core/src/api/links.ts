import * as z from 'zod';
import {daySchema, instantSchema} from './common';
import {placeSchema} from './places';

const MAX_PATH_LENGTH = 400;
const NOT_A_PATH = 'Give a path in the app, such as trips/<id>';
const SCREEN = '[a-z][\\w-]*(/[\\w-]+)*';
const PARAM = '[a-zA-Z]+=[\\w%:-]{1,100}';

/** What follows /app/. With no dot and no leading slash, it can lead nowhere else. */
export const appPathSchema = z
  .string(NOT_A_PATH)
  .max(MAX_PATH_LENGTH, {error: NOT_A_PATH, abort: true})
  .regex(new RegExp(`^${SCREEN}(\\?${PARAM}(&${PARAM})*)?$`), NOT_A_PATH);

const WHOLE_PARAM = new RegExp(`^${PARAM}$`);

/** A link's path without the fragment and the odd params that chat apps and mail scanners add. */
export function toAppPath(link: string): string | undefined {
  const [screen = '', query = ''] = link.replace(/#.*/s, '').split('?');
  const params = query.split('&').filter(param => WHOLE_PARAM.test(param));
  const path = screen.replace(/\/$/, '') + (params.length > 0 ? `?${params.join('&')}` : '');
  return appPathSchema.safeParse(path).data;
}

/** Whether a path is that of a ride or a wanted ride, which anyone may preview. */
export const isRidePath = (path: string): boolean =>
  /^(trips\/[^/?]+(\/checkout\/\d+)?(\?|$)|drive\?(.*&)?origin=)/.test(path);

export const previewQuerySchema = z.object({path: appPathSchema});

/** All that a signed-out visitor learns of a link. Nothing in it is about a person or a car. */
export const previewSchema = z.object({
  status: z
    .enum(['open', 'full', 'departed', 'cancelled', 'wanted', 'passed'])
    .describe('The last two are those of a wanted ride'),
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
