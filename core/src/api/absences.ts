import * as z from 'zod';
import {instantSchema} from './common';
import {roleSchema} from './people';

/** One side's claim that the other didn't come. */
export const absenceSchema = z.object({
  absent: roleSchema,
  disputeBy: instantSchema,
  disputed: z.boolean(),
  counts: z.boolean().describe("Whether it is on the absent person's card"),
});
export type Absence = z.infer<typeof absenceSchema>;
