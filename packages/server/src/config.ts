import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { SetupError } from './lib/errors';

const required = (hint: string) => z.string(`is not set (${hint})`);
const count = (usual: number) => z.coerce.number().int().min(0).default(usual);
const list = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

function isP256Key(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const settings = z.object({
  DATABASE_URL: required('such as postgres://user:password@host/tidebell'),
  SESSION_SECRET: required('a long random text').min(16, 'needs at least 16 characters'),
  FEED_KEY: required('the bearer token of your market feed'),
  PORT: count(4000),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http', 'debug']).default('info'),
  METRICS_KEY: z.string().optional(),
  TRUSTED_PROXIES: count(0),
  CORS_ORIGINS: list,
  RATE_LIMIT_GENERAL: count(1200),
  RATE_LIMIT_CREDENTIALS: count(20),
  RATE_LIMIT_COMPUTE: count(60),
  FEED_NAME: z.string().default('Exchange feed'),
  MINUTE_BAR_RETENTION_DAYS: count(90),
  PUSH_RELAY_URL: z.url().optional(),
  PUSH_RELAY_SECRET: z.string().startsWith('whsec_').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'needs the form smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  APPLE_SERVICE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().refine(isP256Key, "needs the whole text of the key's .p8 file").optional(),
});

export type Config = z.infer<typeof settings>;
type Environment = Record<string, string | undefined>;

const NEEDED_WITH = {
  PUSH_RELAY_SECRET: 'PUSH_RELAY_URL',
  MAIL_FROM: 'SMTP_URL',
  APPLE_SERVICE_ID: 'APPLE_PRIVATE_KEY',
  APPLE_TEAM_ID: 'APPLE_PRIVATE_KEY',
  APPLE_KEY_ID: 'APPLE_PRIVATE_KEY',
  APPLE_PRIVATE_KEY: 'APPLE_KEY_ID',
};

/** Reads the settings, and names every missing or wrong one at once. An empty setting counts as not set. */
export function loadConfig(environment: Environment): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settings.safeParse(given);
  const problems = [
    ...(parsed.error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? []),
    ...Object.entries(NEEDED_WITH)
      .filter(([name, partner]) => given[partner] && !given[name])
      .map(([name, partner]) => `${name}: is needed with ${partner}`),
  ];
  if (!parsed.success || problems.length > 0) throw new SetupError(`Check these settings:\n  ${problems.join('\n  ')}`);
  return parsed.data;
}
