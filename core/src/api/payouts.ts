import * as z from 'zod';
import {instantSchema, typedLine} from './common';

export const payoutAccountSchema = z.object({bankToken: typedLine(200, 'Enter a bank account')});

export const payoutSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  amountCents: z.int(),
  status: z.enum(['scheduled', 'paid', 'failed']),
  reason: z.enum(['ride', 'late_cancellation']),
  originName: z.string(),
  destName: z.string(),
  createdAt: instantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutsSchema = z.object({
  payouts: z.array(payoutSchema),
  bank: z.enum(['missing', 'connected', 'failing']),
  paidCents: z.int(),
  owedCents: z.int().describe('Earned and not yet paid out'),
  nextCursor: z.string().nullable(),
});
export type Payouts = z.infer<typeof payoutsSchema>;
