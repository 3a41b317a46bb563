import * as z from 'zod';
import {DEFAULT_CENTS_PER_MILE} from '../../platform/services';
import {isLoopback} from './loopback';

const MIN_SECRET_LENGTH = 32;
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGES)]);

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const listOf = (item: z.ZodType, error: string) =>
  z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(items => items.every(text => item.safeParse(text).success), error);

const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, {error: 'must begin with postgres://', abort: true})
  .refine(
    // A socket's URL has no host, which only PostgreSQL allows.
    url => !url.includes('#') && URL.canParse(url.replace('@/', '@localhost/')),
    'must look like postgres://user:password@host:5432/name, with # / ? in the password written as %23 %2F %3F',
  );

export const serverSettings = z.object({
  DATABASE_URL: databaseUrl.describe('such as postgres://carpool@localhost/carpool'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465'})
    .describe('such as smtps://user:password@mail.example.edu:465'),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'must look like Carpool <carpool@example.edu>',
    )
    .describe('the sender of all mail'),
  SUPPORT_EMAIL: z
    .email('must look like help@example.edu')
    .optional()
    .describe("gets reports, and is shown to students; without it, MAIL_FROM's address"),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, error: 'must look like https://carpool.example.edu', abort: true})
    .transform(text => new URL(text))
    .refine(url => url.href === `${url.origin}/`, 'must have nothing after the host and port')
    .transform(url => url.origin)
    .describe('where students reach the server, for links in mail'),
  SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .describe('made once, with: openssl rand -hex 32'),
  PORT: wholeNumber(1, 65_535).default(3000).describe('the port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  TRUST_PROXY: listOf(
    proxySchema.or(z.literal('none')),
    "must list the proxies' addresses or ranges, such as loopback or 10.0.0.0/8, or be none",
  )
    .optional()
    .describe('the proxies in front, or none; required unless HOST is loopback'),
  CENTS_PER_MILE: wholeNumber(1, 100)
    .default(DEFAULT_CENTS_PER_MILE)
    .describe('the rate behind suggested prices'),
  ANDROID_CERT_SHA256: listOf(
    z.string().regex(/^[\da-f]{2}(:[\da-f]{2}){31}$/i),
    'must list SHA-256 fingerprints, each 32 pairs such as 14:6D:E9:…',
  )
    .optional()
    .describe('lets links open the Android app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits')
    .optional()
    .describe('lets links open the iOS app'),
});

/** Only a proxy on this machine can reach loopback. Elsewhere a guess would merge or forge addresses. */
export function trustedProxies({HOST, TRUST_PROXY}: ProductionSettings): string[] {
  if (TRUST_PROXY) return TRUST_PROXY.filter(proxy => proxy !== 'none');
  if (isLoopback(HOST)) return ['loopback'];
  throw new Error(
    "HOST is not loopback, so set TRUST_PROXY to your proxies' addresses or ranges, such as 10.0.0.0/8, or to none if students connect directly.",
  );
}

export const databaseSettings = serverSettings.pick({DATABASE_URL: true});

/** For commands that move money and queue mail, which a running server then sends. */
export const ledgerSettings = serverSettings.pick({
  DATABASE_URL: true,
  PUBLIC_URL: true,
  SECRET: true,
});

export const demoSettings = serverSettings.pick({PORT: true, CENTS_PER_MILE: true}).extend({
  DATA_DIR: z.string().optional().describe("the folder for the demo's database and secret"),
  DATABASE_URL: databaseUrl.optional().describe('PostgreSQL in place of the embedded database'),
});

export type ProductionSettings = z.infer<typeof serverSettings>;
export type LedgerSettings = z.infer<typeof ledgerSettings>;

/** Names every setting that is missing or wrong, and never repeats a value. Blank means unset. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `  ${name} ${given[name] ? message : 'is missing'}`;
  });
  throw new Error(['Check these environment variables:', ...problems].join('\n'));
}
