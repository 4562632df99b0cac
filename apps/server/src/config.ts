import { z } from 'zod';

const countSchema = z.coerce.number().int().min(0);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: countSchema.min(1).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: countSchema.max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: countSchema.default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRIAL_DAYS: countSchema.max(36_500).default(30),
    GRACE_DAYS: countSchema.max(365).default(14),
    REGISTRATIONS_PER_HOUR: countSchema.min(1).default(20),
    RENEWAL_INSTRUCTIONS: z.string().optional(),
    RENEWAL_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }).optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    trialDays: variables.TRIAL_DAYS,
    graceDays: variables.GRACE_DAYS,
    registrationsPerHour: variables.REGISTRATIONS_PER_HOUR,
    renewalInstructions: variables.RENEWAL_INSTRUCTIONS ?? null,
    renewalUrl: variables.RENEWAL_URL ?? null,
  }));

export type Config = z.output<typeof configSchema>;

/** Validates `environment`. A variable with an empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration (see .env.example). ${messages.join('; ')}`);
}
