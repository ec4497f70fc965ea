import * as v from 'valibot';
import { entitlementSchema } from './entitlement';
import { idSchema, singleLineTextSchema } from './primitives';

const MAX_DISPLAY_NAME_LENGTH = 60;

/** The fields of the Profile form. An empty `callsign` means that the user has none. */
export const profileSchema = v.object({
  displayName: v.pipe(
    singleLineTextSchema,
    v.nonEmpty('Enter your name.'),
    v.maxLength(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`),
  ),
  callsign: v.pipe(singleLineTextSchema, v.maxLength(20, 'Use 20 characters or fewer.')),
});

export type Profile = v.InferOutput<typeof profileSchema>;

/** The signed-in user's own profile and entitlement. */
export const accountSchema = v.object({
  userId: idSchema,
  email: v.string(),
  displayName: v.string(),
  callsign: v.nullable(v.string()),
  entitlement: entitlementSchema,
});

export type Account = v.InferOutput<typeof accountSchema>;

export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
}

/** Whether the user has yet to enter a name or a callsign. */
export function hasDefaultProfile({ email, displayName, callsign }: Account): boolean {
  return callsign === null && displayName === getDefaultDisplayName(email);
}
