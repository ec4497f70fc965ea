import { randomInt } from 'node:crypto';
import { MAGIC_LINK_LIFETIME_MS, MAILED_CODE_LENGTH } from '@wildland/core/model/credentials';
import type { ServerContext } from '../context';
import { hashPassword, verifyPassword } from './passwords';
import { generateToken, hashToken } from './tokens';

const MAX_CODE_ATTEMPT_COUNT = 5;

/** The two secrets of one mail. Using either one consumes both. */
export interface MagicLink {
  email: string;
  linkToken: string;
  code: string;
}

export function generateMagicLink(email: string): MagicLink {
  const code = String(randomInt(10 ** MAILED_CODE_LENGTH)).padStart(MAILED_CODE_LENGTH, '0');
  return { email, linkToken: generateToken(), code };
}

/** Stores the hashes of `link`, replacing any earlier link for the same address. */
export async function storeMagicLink({ db, clock }: ServerContext, link: MagicLink): Promise<void> {
  const nowMs = clock.getTimeMs();
  const columns = {
    tokenHash: hashToken(link.linkToken),
    // A fast hash of a short code could be reversed by trying every value.
    codeHash: await hashPassword(link.code),
    attemptCount: 0,
    expiresAt: new Date(nowMs + MAGIC_LINK_LIFETIME_MS),
  };
  await db.deleteFrom('magicLinks').where('expiresAt', '<=', new Date(nowMs)).execute();
  await db
    .insertInto('magicLinks')
    .values({ email: link.email, ...columns })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(columns))
    .execute();
}

export function findLinkToken(
  { db, clock }: ServerContext,
  linkToken: string,
): Promise<{ email: string } | undefined> {
  return db
    .selectFrom('magicLinks')
    .select('email')
    .where('tokenHash', '=', hashToken(linkToken))
    .where('expiresAt', '>', new Date(clock.getTimeMs()))
    .executeTakeFirst();
}

function deleteMagicLink(
  { db, clock }: ServerContext,
  tokenHash: string,
): Promise<{ email: string } | undefined> {
  return db
    .deleteFrom('magicLinks')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', new Date(clock.getTimeMs()))
    .returning('email')
    .executeTakeFirst();
}

/** Returns undefined when `linkToken` is unknown, expired or already used. */
export function consumeLinkToken(
  context: ServerContext,
  linkToken: string,
): Promise<{ email: string } | undefined> {
  return deleteMagicLink(context, hashToken(linkToken));
}

/** Returns whether `code` is the current one for `email`, and consumes it if so. */
export async function consumeCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const row = await context.db
    .updateTable('magicLinks')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .returning(['codeHash', 'tokenHash'])
    .executeTakeFirst();
  const isVerified = await verifyPassword(code, row?.codeHash ?? null);
  if (!row || !isVerified) return false;
  return (await deleteMagicLink(context, row.tokenHash)) !== undefined;
}
