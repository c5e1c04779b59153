import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: positiveInteger.default(10),
    DATABASE_LOCK_TIMEOUT_MS: positiveInteger.default(10_000),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
    MAIL_FROM: z.string().includes('@', 'must contain an email address'),
    TURN_URLS: z
      .string()
      .regex(/^turns?:[^\s,]+(, *turns?:[^\s,]+)*$/, 'must be comma-separated turn: or turns: URLs')
      .optional(),
    TURN_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
    ICE_TRANSPORT_POLICY: z.enum(['all', 'relay']).default('all'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    AUTH_LIMIT_PER_ADDRESS: positiveInteger.default(1000),
    AUTH_LIMIT_PER_ACCOUNT: positiveInteger.default(10),
    SYNC_LIMIT_PER_ACCOUNT: positiveInteger.default(20_000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(({ TURN_URLS, TURN_SECRET }) => !TURN_URLS || TURN_SECRET, { path: ['TURN_SECRET'] })
  .refine(
    ({ TURN_URLS, TURN_SECRET, ICE_TRANSPORT_POLICY }) =>
      TURN_URLS || (!TURN_SECRET && ICE_TRANSPORT_POLICY === 'all'),
    { path: ['TURN_URLS'] },
  )
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    databaseLockTimeoutMs: environment.DATABASE_LOCK_TIMEOUT_MS,
    host: environment.HOST,
    port: environment.PORT,
    tokenSecret: environment.TOKEN_SECRET,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    turnUrls: environment.TURN_URLS?.split(/, */),
    turnSecret: environment.TURN_SECRET,
    iceTransportPolicy: environment.ICE_TRANSPORT_POLICY,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    authLimitPerAddress: environment.AUTH_LIMIT_PER_ADDRESS,
    authLimitPerAccount: environment.AUTH_LIMIT_PER_ACCOUNT,
    syncLimitPerAccount: environment.SYNC_LIMIT_PER_ACCOUNT,
    logLevel: environment.LOG_LEVEL,
  }));

export type Settings = z.output<typeof settingsSchema>;

/** A start-up failure that the operator fixes by changing a setting. Printed without a stack. */
export class ConfigurationError extends Error {}

/** Parses `environment`. Throws one ConfigurationError that names each missing or invalid variable. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const name = issue.path.join('.');
    return name in variables ? `  ${name}: ${issue.message}` : `  ${name} is not set`;
  });
  throw new ConfigurationError(['Invalid settings:', ...problems].join('\n'));
}
