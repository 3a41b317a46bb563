import * as z from 'zod';
import {daySchema} from './common';
import {personSchema} from './people';
import {placeSchema} from './places';

/** The signed-in student. The added fields reach nobody else. */
export const meSchema = personSchema.extend({
  email: z.string(),
  emailVerified: z.boolean(),
  dob: daySchema,
  bio: z.string(),
  campus: placeSchema,
  hasPayoutAccount: z.boolean(),
  shouldConfirmYear: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const sessionSchema = z.object({token: z.string(), user: meSchema});
export type Session = z.infer<typeof sessionSchema>;
