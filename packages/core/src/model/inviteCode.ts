import * as v from 'valibot';

/** Digits and uppercase letters without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Accepts a code in any letter case, with any spaces or hyphens. */
export const inviteCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  v.length(INVITE_CODE_LENGTH, 'An invite code has 8 letters and numbers.'),
  v.regex(
    new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`),
    'Codes use letters and numbers, but never 0, O, 1, I or L.',
  ),
);

/** Splits a code into two groups of four, for reading aloud. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}
