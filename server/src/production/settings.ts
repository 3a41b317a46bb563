import * as z from 'zod';
import {DEFAULT_CENTS_PER_MILE} from '../services';

const MIN_SECRET_LENGTH = 32;
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGES)]);

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465'}),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'must look like Carpool <carpool@example.edu>',
    ),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must look like https://carpool.example.edu', abort: true})
    .transform(text => new URL(text))
    .refine(url => url.href === `${url.origin}/`, 'must have nothing after the host and port')
    .transform(url => url.origin),
  SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  PORT: wholeNumber(1, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      proxies => proxies.every(proxy => proxySchema.safeParse(proxy).success),
      "must list the proxies' addresses or ranges, such as loopback or 10.0.0.0/8",
    )
    .optional(),
  CENTS_PER_MILE: wholeNumber(1, 100).default(DEFAULT_CENTS_PER_MILE),
});

export type ProductionSettings = z.infer<typeof settingsSchema>;

/** Names every setting that is missing or wrong, and never repeats a value. Blank means unset. */
export function readSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const {data, error} = settingsSchema.safeParse(given);
  if (data) return data;
  const problems = error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `  ${name} ${given[name] ? message : 'is missing'}`;
  });
  throw new Error(['Check these environment variables:', ...problems].join('\n'));
}
