import * as z from 'zod';

// PostgreSQL can't store NUL, and the other control characters only garble a screen or a mail.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F]|[\uD800-\uDFFF]/u;

/** Free text as a person types it: trimmed, bounded and otherwise kept whole. */
export const typedText = (maxLength: number) =>
  z
    .string('Enter some text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(text => !UNPRINTABLE.test(text), 'Remove the unprintable characters');

const LINE_BREAK = /\r\n?|[\u0085\u2028\u2029]/g;
const BLANK_LINES = /\n[\s\u2800\p{Default_Ignorable_Code_Point}]*\n/gu;

/** Text that others read on a profile, with at most one blank line in a row. */
export const typedParagraphs = (maxLength: number) =>
  z
    .string('Enter some text')
    .overwrite(text => text.replace(LINE_BREAK, '\n').replace(BLANK_LINES, '\n\n'))
    .pipe(typedText(maxLength));

/** Required text on one line, with runs of white space closed up. */
export const typedLine = (maxLength: number, whenEmpty: string) =>
  z
    .string(whenEmpty)
    .overwrite(text => text.replace(/\s+/g, ' '))
    .pipe(typedText(maxLength).min(1, whenEmpty));

export const idSchema = z.guid('That id is not valid');
/** The id of a message or a notice. */
export const serialIdSchema = z
  .string('That id is not valid')
  .regex(/^\d{1,15}$/, 'That id is not valid');
export const idParamsSchema = z.object({id: idSchema});
export const instantSchema = z.iso.datetime({offset: true, error: 'Enter a date and time'});
/** PostgreSQL has no year 0, and the days around 9999-12-31 don't fit the format. */
export const daySchema = z.iso
  .date({error: 'Enter a real date as YYYY-MM-DD', abort: true})
  .refine(day => /^[12]/.test(day), 'Check the year');
export const cursorSchema = typedText(400);
export const emptySchema = z.object({});

export const idempotencyKeySchema = typedText(200).min(1);
export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema.optional(),
});

export const pageQuerySchema = z.object({cursor: cursorSchema.optional()});

export const periodQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past').default('upcoming'),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    path: z.string().optional().describe('The screen of what stands in the way, as in a notice'),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
