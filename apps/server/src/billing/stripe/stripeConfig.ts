import * as v from 'valibot';
import { httpUrlSchema } from '../../http/httpUrlSchema';

const settingSchema = v.pipe(v.string(), v.nonEmpty('Expected a value'));

const stripeConfigSchema = v.object({
  STRIPE_SECRET_KEY: settingSchema,
  STRIPE_WEBHOOK_SECRET: settingSchema,
  STRIPE_MONTHLY_PRICE_ID: settingSchema,
  STRIPE_YEARLY_PRICE_ID: settingSchema,
  /** The public address of this server, which Stripe's pages return to. */
  STRIPE_RETURN_ORIGIN: httpUrlSchema,
});

export type StripeConfig = v.InferOutput<typeof stripeConfigSchema>;

export const optionalStripeEntries = v.partial(stripeConfigSchema).entries;

/** Returns null when no Stripe variable is set. Throws when only some are. */
export function findStripeConfig(config: Partial<StripeConfig>): StripeConfig | null {
  if (v.is(stripeConfigSchema, config)) return config;

  const names = v.keyof(stripeConfigSchema).options;
  const missingNames = names.filter((name) => config[name] === undefined);
  if (missingNames.length === names.length) return null;
  throw new Error(`Invalid configuration.\nPayments also require ${missingNames.join(', ')}`);
}
