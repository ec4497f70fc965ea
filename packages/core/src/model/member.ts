import * as v from 'valibot';
import { idSchema, timestampSchema } from './primitives';

export const roleSchema = v.picklist(['owner', 'editor', 'viewer']);

export type Role = v.InferOutput<typeof roleSchema>;

/** A membership, with the parts of the user's profile that other members may see. */
export const memberSchema = v.object({
  incidentId: idSchema,
  userId: idSchema,
  role: roleSchema,
  joinedAt: timestampSchema,
  displayName: v.string(),
  callsign: v.nullable(v.string()),
});

export type Member = v.InferOutput<typeof memberSchema>;

export const memberKeySchema = v.pick(memberSchema, ['incidentId', 'userId']);

export type MemberKey = v.InferOutput<typeof memberKeySchema>;

/** An ended membership. `deleted` means that the owner deleted the incident. */
export const removalSchema = v.object({
  incidentId: idSchema,
  userId: idSchema,
  reason: v.picklist(['removed', 'left', 'deleted']),
});

export type Removal = v.InferOutput<typeof removalSchema>;

export type RemovalReason = Removal['reason'];

export function getMemberName(member: Pick<Member, 'displayName' | 'callsign'>): string {
  return member.callsign ?? member.displayName;
}
