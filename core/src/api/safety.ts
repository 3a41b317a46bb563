import * as z from 'zod';
import {passwordSchema} from './accounts';
import {errorSchema, idSchema, typedText} from './common';
import {personSchema} from './people';

export const REPORT_REASONS = [
  'unsafe_driving',
  'harassment',
  'no_show',
  'payment',
  'false_identity',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_LENGTH = 2000;

export const newReportSchema = z
  .object({
    userId: typedText(100).min(1, 'Say who this is about'),
    bookingId: idSchema.optional(),
    reason: z.enum(REPORT_REASONS, 'Choose what happened'),
    details: typedText(MAX_REPORT_LENGTH).default(''),
  })
  .refine(({reason, details}) => reason !== 'other' || details !== '', {
    path: ['details'],
    error: 'Tell us what happened',
  });
export type NewReport = z.infer<typeof newReportSchema>;

export const reportReceiptSchema = z.object({id: z.string()});

export const blockParamsSchema = z.object({id: typedText(100)});

export const blockedPeopleSchema = z.object({people: z.array(personSchema)});
export type BlockedPeople = z.infer<typeof blockedPeopleSchema>;

export const accountDeletionSchema = z.object({password: passwordSchema});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const deletionPreviewSchema = z.object({
  tripCount: z.int().describe('Your trips that would be cancelled'),
  forfeitedCents: z.int().describe('What those trips have earned you, which goes back to riders'),
  bookingCount: z.int().describe('Your seats that would be cancelled'),
  refundCents: z.int(),
  feeCents: z.int().describe('The late cancellation fees that you would pay'),
  refusal: errorSchema.shape.error.nullable().describe('Why `DELETE /me` would be refused now'),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
