import * as z from 'zod';
import {instantSchema, typedLine} from './common';
import {meSchema} from './me';

export const payoutAccountSchema = z.object({bankToken: typedLine(200, 'Enter a bank account')});

const bankStatusSchema = z.enum(['missing', 'connected', 'failing']);

/** `failing` if the new account has already refused what was owed. */
export const connectedBankSchema = meSchema.extend({bank: bankStatusSchema});
export type ConnectedBank = z.infer<typeof connectedBankSchema>;

const earningSchema = z.object({
  bookingId: z.string(),
  amountCents: z.int(),
  reason: z.enum(['ride', 'late_cancellation']),
  riderName: z.string(),
  originName: z.string(),
  destName: z.string(),
});
export type Earning = z.infer<typeof earningSchema>;

const payoutSchema = earningSchema.extend({
  id: z.string(),
  status: z.enum(['scheduled', 'paid', 'failed']),
  createdAt: instantSchema,
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutsSchema = z.object({
  payouts: z.array(payoutSchema),
  upcoming: z.array(earningSchema).describe('Charged, and paid out once its trip is complete'),
  bank: bankStatusSchema,
  bankName: z.string().nullable(),
  paidCents: z.int(),
  owedCents: z.int().describe('Earned and not yet paid out'),
  nextCursor: z.string().nullable(),
});
export type Payouts = z.infer<typeof payoutsSchema>;
