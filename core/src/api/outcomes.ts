import * as z from 'zod';
import {errorSchema, idempotencyKeySchema} from './common';

export const outcomeQuerySchema = z.object({key: idempotencyKeySchema});

export const outcomeSchema = z.object({
  state: z
    .enum(['done', 'refused', 'running', 'not_received', 'unknown'])
    .describe('`not_received` is final. `unknown` means that the server failed part-way'),
  status: z.int().optional().describe("The answer's HTTP status, when done or refused"),
  error: errorSchema.shape.error.optional().describe('The refusal'),
});
export type Outcome = z.infer<typeof outcomeSchema>;
