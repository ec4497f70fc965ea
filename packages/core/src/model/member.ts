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

/** The display name of a member whom `getMemberName` shows by callsign. */
export function getSecondaryName({ displayName, callsign }: Member): string | undefined {
  return callsign === null ? undefined : displayName;
}

/** The first letters of the first and last words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const [firstWord = [], ...otherWords] =
    name.match(/[^\s._-]+/g)?.map((word) => Array.from(word)) ?? [];
  const unitNumber = /\s(\d\d)$/.exec(name)?.[1];
  return [firstWord[0], unitNumber ?? otherWords.at(-1)?.[0] ?? firstWord[1]]
    .join('')
    .toUpperCase();
}

// Hermes builds a new collator for each call to `localeCompare`.
const nameCollator = new Intl.Collator();

/** The owner first, then by name. */
export function sortMembers<Item extends Pick<Member, 'role' | 'displayName' | 'callsign'>>(
  members: readonly Item[],
): Item[] {
  return [...members].sort(
    (a, b) =>
      Number(b.role === 'owner') - Number(a.role === 'owner') ||
      nameCollator.compare(getMemberName(a), getMemberName(b)),
  );
}
