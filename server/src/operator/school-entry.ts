import {parse} from 'tldts';
import * as z from 'zod';
import {stateCalled} from '../places/states';

const MAX_NAME_LENGTH = 200;

const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();

const degrees = (name: string, limit: number) => {
  const error = `${name} must be a number from -${limit} to ${limit}`;
  return z
    .string()
    .trim()
    .regex(/^[+-]?\d+([.,]\d+)?$/, error)
    .transform(text => Number(text.replace(',', '.')))
    .refine(value => Math.abs(value) <= limit, error);
};

/** Takes "@school.edu" and "https://www.school.edu/" too. */
const domainSchema = z.string().transform((text, context) => {
  const {hostname, domain} = parse(text.replace(/^@/, ''));
  const bare = hostname?.replace(/^www\./, '') ?? '';
  const {publicSuffix, isIcann} = parse(bare);
  if (isIcann && publicSuffix === bare) {
    context.addIssue(`"${text}" is a public suffix, which would let anyone under it join`);
  } else if (!domain || !isIcann) context.addIssue(`"${text}" is not a domain`);
  return bare;
});

/** A school as typed on the command line or in a spreadsheet. */
export const schoolEntrySchema = z.object({
  name: z
    .string()
    .transform(tidy)
    .pipe(z.string().min(1, 'the name is missing').max(MAX_NAME_LENGTH, 'the name is too long')),
  state: z.string().transform((text, context) => {
    const code = stateCalled(text.toLowerCase().replace(/[\s.]/g, ''));
    if (!code) context.addIssue(`"${text}" is not one of the 50 states or DC`);
    return code ?? z.NEVER;
  }),
  lat: degrees('latitude', 90),
  lng: degrees('longitude', 180),
  domains: z
    .string()
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,;|]+/)
        .filter(Boolean),
    )
    .pipe(z.array(domainSchema).min(1, 'the domain is missing'))
    .transform(domains => [...new Set(domains)].sort()),
  aliases: z
    .string()
    .transform(text =>
      text
        .split(/[|;\n]|\s{2,}/)
        .map(tidy)
        .filter(Boolean),
    )
    .optional(),
});

export type SchoolField = keyof typeof schoolEntrySchema.shape;

export interface TypedSchool {
  /** What to call it in a refusal, such as "Row 7". */
  label: string;
  cells: Partial<Record<SchoolField, string>>;
}
