import * as v from 'valibot';
import { entitlementSchema } from './entitlement';
import { idSchema } from './primitives';

/** The signed-in user's own profile and entitlement. */
export const accountSchema = v.object({
  userId: idSchema,
  email: v.string(),
  displayName: v.string(),
  callsign: v.nullable(v.string()),
  entitlement: entitlementSchema,
});

export type Account = v.InferOutput<typeof accountSchema>;
