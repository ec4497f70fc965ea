import * as v from 'valibot';
import { optionalStripeEntries } from './billing/stripe/stripeConfig';
import { httpUrlSchema } from './http/httpUrlSchema';
import { liveFireConfigSchema } from './liveFire/liveFireConfig';
import { tileConfigSchema } from './tiles/tileConfig';

const portSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(65_535));

const configSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(portSchema, '4000'),
  /** The address of the desktop app. Its origin is the only one that CORS allows. */
  DESKTOP_APP_URL: httpUrlSchema,
  /** The exported desktop app, for this server to serve. */
  DESKTOP_APP_DIRECTORY: v.optional(v.string()),
  /** The number of reverse proxies in front of the server, for reading the client's IP address. */
  TRUSTED_PROXY_COUNT: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'Expected an smtp:// or smtps:// URL')),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'Expected an email address')),
  ...optionalStripeEntries,
  METRICS_TOKEN: v.optional(v.pipe(v.string(), v.minLength(16, 'Expected at least 16 characters'))),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
  ...tileConfigSchema.entries,
  ...liveFireConfigSchema.entries,
});

export type Config = v.InferOutput<typeof configSchema>;

/** Validates environment variables. Throws an error that names each missing or invalid one. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = v.safeParse(configSchema, environment, { abortPipeEarly: true });
  if (result.success) return result.output;

  const problems = result.issues.map((issue) => {
    const problem = issue.input === undefined ? 'Required, but not set' : issue.message;
    return `${String(v.getDotPath(issue))}: ${problem}`;
  });
  throw new Error(`Invalid configuration.\n${problems.join('\n')}`);
}
