import * as z from 'zod';
import {MAX_COMMENT_LENGTH, STARS} from '../rules/ratings';
import {idSchema, typedParagraphs} from './common';
import {personSchema, reviewSchema} from './people';

const STARS_MESSAGE = `Choose 1 to ${STARS.length} stars`;

export const newRatingSchema = z.object({
  bookingId: idSchema,
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(STARS.length, STARS_MESSAGE),
  comment: typedParagraphs(MAX_COMMENT_LENGTH).nullish(),
});
export type NewRating = z.infer<typeof newRatingSchema>;

export const ratingSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  ratee: personSchema.describe('The person rated, with their new average'),
});
export type Rating = z.infer<typeof ratingSchema>;

/** GET /users/:id/reviews, newest first. */
export const reviewsSchema = z.object({
  reviews: z.array(reviewSchema),
  nextCursor: z.string().nullable(),
});
export type Reviews = z.infer<typeof reviewsSchema>;

const averageSchema = z.object({ratingAvg: z.number().nullable(), ratingCount: z.int()});
export type Average = z.infer<typeof averageSchema>;

export const ratingSummarySchema = z.object({
  asDriver: averageSchema,
  asRider: averageSchema,
  breakdown: z.array(z.object({stars: z.int(), count: z.int()})).describe('From 5 stars to 1'),
  withheldReviews: z
    .int()
    .describe(
      'On your own profile: ratings left out of `breakdown` and `reviews` until you rate back',
    ),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
