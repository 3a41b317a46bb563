import * as z from 'zod';

/** GET /health: also tells the app what kind of server it has reached. */
export const healthSchema = z.object({
  status: z.literal('ok'),
  testPayments: z.boolean().describe('True while no real money moves'),
  demo: z.boolean(),
  supportEmail: z.string().optional().describe('Where students can write for help'),
});
export type Health = z.infer<typeof healthSchema>;

/** GET /dev/outbox, in the demo and the stand-in. */
export const outboxSchema = z.object({
  mail: z.array(z.object({to: z.string(), subject: z.string(), text: z.string()})),
});
export type Outbox = z.infer<typeof outboxSchema>;
