import * as v from 'valibot';
import { buildPhoneLink, buildPhoneLinkPageUrl } from '../api/appLinks';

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

export function buildInviteLinks(
  inviteCode: string,
  serverOrigin: string,
): Record<'phoneUrl' | 'phonePageUrl' | 'desktopUrl', string> {
  const phonePath = `/join?code=${inviteCode}`;
  return {
    phoneUrl: buildPhoneLink(phonePath),
    phonePageUrl: buildPhoneLinkPageUrl(phonePath, serverOrigin),
    // Browsers do not send a fragment, so the code reaches no access log.
    desktopUrl: `${serverOrigin}/join#${inviteCode}`,
  };
}

/** The code in any link of `buildInviteLinks`; null for any other text. */
export function parseInviteLink(text: string): string | null {
  const result = v.safeParse(inviteCodeSchema, /\/join(?:\?code=|#)(\w+)$/.exec(text)?.[1]);
  return result.success ? result.output : null;
}
