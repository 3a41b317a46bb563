import * as z from 'zod';
import {FORMER_STUDENT} from '../rules/names';
import {typedLine, typedParagraphs} from './common';
import {personCardSchema, yearSchema} from './people';
import {ratingSummarySchema, reviewsSchema} from './ratings';

export const MAX_NAME_LENGTH = 100;
export const MAX_BIO_LENGTH = 300;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
/** Photos are kept as squares of this many pixels a side. */
export const PHOTO_SIDE = 512;

export const PHOTO_TOO_LARGE = `Choose a photo of at most ${MAX_PHOTO_MEGABYTES} MB`;
export const NAME_LOCKED = "Your name can't change while you have an upcoming trip or booking";

const NAME_MESSAGE = 'Enter your name';
// The listed characters count as letters or symbols, yet draw nothing.
const VISIBLE = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{P}\p{S}]/u;

/** Any script, kept whole. A name that draws nothing would leave a card without one. */
export const nameSchema = typedLine(MAX_NAME_LENGTH, NAME_MESSAGE).refine(
  name => VISIBLE.test(name) && name !== FORMER_STUDENT,
  NAME_MESSAGE,
);

/** PATCH /me. Giving a year, even the same one, confirms it. */
export const profileChangesSchema = z.object({
  name: nameSchema.optional(),
  year: yearSchema.optional(),
  bio: typedParagraphs(MAX_BIO_LENGTH).optional(),
});
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

/** GET /users/:id: counts and reviews, never where or when someone travelled. */
export const profileSchema = personCardSchema.extend({
  ...ratingSummarySchema.shape,
  ...reviewsSchema.shape,
  bio: z.string(),
  nameLocked: z.boolean().optional().describe('For its owner alone: a ride is coming up'),
});
export type Profile = z.infer<typeof profileSchema>;
