import * as z from 'zod';
import {YEARS} from '../rules/year-confirmation';

export const yearSchema = z.enum(YEARS, 'Choose your year');
export type Year = z.infer<typeof yearSchema>;

export const roleSchema = z.enum(['rider', 'driver']);
export type Role = z.infer<typeof roleSchema>;

/** What any signed-in student may know about another: the compact card. */
export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  year: yearSchema,
  school: z.string(),
  schoolId: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number().nullable().describe('The mean of all stars received'),
  ratingCount: z.int(),
  driverRatingAvg: z.number().nullable().describe('Stars as a driver, each rider counting once'),
  driverRaters: z.int(),
  ridesAsDriver: z.int(),
  ridesAsRider: z.int(),
  isSample: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  role: roleSchema.describe('The role of the person rated'),
  month: z.string().describe('YYYY-MM'),
  reviewer: z.object({firstName: z.string(), school: z.string()}),
});
export type Review = z.infer<typeof reviewSchema>;

/** The full card, as one viewer sees it. */
export const personCardSchema = personSchema.extend({
  memberSince: z.string().describe('YYYY-MM'),
  cancelledTrips: z.int().describe('Booked trips cancelled as the driver in the last year'),
  missedTrips: z.int().describe("Trips in the last year where they didn't come for a rider"),
  missedRides: z.int().describe("Seats in the last year that they didn't come for"),
  rodeTogether: z.boolean(),
  isDeleted: z.boolean(),
  latestReview: reviewSchema.nullable().describe('On a ride, from the role that they have in it'),
});
export type PersonCard = z.infer<typeof personCardSchema>;
