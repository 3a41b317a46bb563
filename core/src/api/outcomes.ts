import * as z from 'zod';
import {DAY} from '../rules/windows';
import {errorSchema, idempotencyKeySchema} from './common';

/** How long the server remembers a request that carried an Idempotency-Key. */
export const IDEMPOTENCY_KEY_LIFE = 7 * DAY;

export const outcomeQuerySchema = z.object({key: idempotencyKeySchema});

export const outcomeSchema = z.object({
  state: z
    .enum(['done', 'refused', 'running', 'not_received', 'unknown'])
    .describe('`not_received` is final. `unknown` means that the server failed part-way'),
  status: z.int().optional().describe("The answer's HTTP status, when done or refused"),
  error: errorSchema.shape.error.optional().describe('The refusal'),
});
export type Outcome = z.infer<typeof outcomeSchema>;
