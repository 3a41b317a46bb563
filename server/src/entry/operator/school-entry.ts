import {parse} from 'tldts';
import * as z from 'zod';
import {stateCalled} from '../../geo/places/states';

const MAX_NAME_LENGTH = 200;
const MAX_DOMAINS = 50;

const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();
const squeeze = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

/** Takes "-76.47", "−76,47", "-7.647E+01" and, as maps give it, "76.47° W". */
const degrees = (name: string, limit: number, [positive, negative]: string) => {
  const number = String.raw`\d+(?:\.\d+)?(?:E[+-]?\d+)?`;
  const pattern = new RegExp(`^(?:([+-]?${number})°?|(${number})°?([${positive}${negative}]))$`);
  return z.string().transform((text, context) => {
    const plain = squeeze(text).toUpperCase().replace(/[−–]/, '-').replace(',', '.');
    const [, signed, unsigned, side] = pattern.exec(plain) ?? [];
    const value = Number(signed ?? unsigned) * (side === negative ? -1 : 1);
    if (Math.abs(value) <= limit) return value;
    const wrong = `${name} "${tidy(text)}" is not decimal degrees from -${limit} to ${limit}`;
    context.addIssue(plain ? wrong : `the ${name} is missing`);
    return z.NEVER;
  });
};

export const stateKey = (text: string) => squeeze(text).toLowerCase().replaceAll('.', '');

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
    const code = stateCalled(stateKey(text));
    if (code) return code;
    const wrong = `"${tidy(text)}" is not one of the 50 states or DC`;
    context.addIssue(tidy(text) ? wrong : 'the state is missing');
    return z.NEVER;
  }),
  lat: degrees('latitude', 90, 'NS'),
  lng: degrees('longitude', 180, 'EW'),
  domains: z
    .string()
    .transform(text =>
      text
        .toLowerCase()
        .split(/[\s,;|]+/)
        .filter(Boolean),
    )
    .pipe(
      z
        .array(domainSchema)
        .min(1, 'the domain is missing')
        .max(MAX_DOMAINS, `it has over ${MAX_DOMAINS} domains`),
    )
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
