import { DAY_MS } from '@wildland/core/time/durations';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { publishEvent } from '../realtime/events';
import { generateToken, hashToken } from './tokens';

// Longer than two consecutive 21-day assignments without signal.
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  sessionId: string;
  userId: string;
}

/** Returns the session token. Only its hash is stored. */
export async function createSession({ db, clock }: ServerContext, userId: string): Promise<string> {
  const token = generateToken();
  const nowMs = clock.getTimeMs();
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      createdAt: new Date(nowMs),
      expiresAt: new Date(nowMs + SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

export function findSession(
  { db, clock }: ServerContext,
  token: string,
): Promise<Session | undefined> {
  return db
    .selectFrom('sessions')
    .select(['sessionId', 'userId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(clock.getTimeMs()))
    .executeTakeFirst();
}

export async function findRequestSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session | undefined> {
  const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  return token === undefined ? undefined : findSession(context, token);
}

export async function deleteSession({ db }: ServerContext, session: Session): Promise<void> {
  await db.deleteFrom('sessions').where('sessionId', '=', session.sessionId).execute();
  await publishEvent(db, { type: 'access-changed', userId: session.userId });
}
