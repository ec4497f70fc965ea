import type { Device } from '@wildland/core/api/accountEndpoints';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS } from '@wildland/core/time/durations';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { Database } from '../db/database';
import { publishEvent } from '../realtime/events';
import { generateToken, hashToken } from './tokens';

// Longer than two consecutive 21-day assignments without signal.
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  sessionId: string;
  userId: string;
}

function buildLifetime(clock: Clock): { refreshedAt: Date; expiresAt: Date } {
  const nowMs = clock.getTimeMs();
  return { refreshedAt: new Date(nowMs), expiresAt: new Date(nowMs + SESSION_LIFETIME_MS) };
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  { db, clock }: ServerContext,
  userId: string,
  deviceName?: string,
): Promise<string> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', new Date(clock.getTimeMs()))
    .execute();
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ userId, deviceName, tokenHash: hashToken(token), ...buildLifetime(clock) })
    .execute();
  return token;
}

export async function refreshSession(
  { db, clock }: ServerContext,
  { sessionId }: Session,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set(buildLifetime(clock))
    .where('sessionId', '=', sessionId)
    .execute();
}

const readSessionRows = batchReads(async (db, tokenHashes: readonly string[]) => {
  const rows = await db
    .selectFrom('sessions')
    .select(['tokenHash as key', 'sessionId', 'userId', 'expiresAt'])
    .where('tokenHash', 'in', tokenHashes)
    .execute();
  return groupRowsByKey(tokenHashes, rows);
});

export async function findSession(
  { db, clock }: ServerContext,
  token: string,
): Promise<Session | undefined> {
  const [row] = await readSessionRows(db, hashToken(token));
  if (!row || row.expiresAt.getTime() <= clock.getTimeMs()) return undefined;
  return { sessionId: row.sessionId, userId: row.userId };
}

export async function findRequestSession(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Session | undefined> {
  const token = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  return token === undefined ? undefined : findSession(context, token);
}

/** The unexpired sessions of the user of `current`, most recently refreshed first. */
export async function listDevices(
  { db, clock }: ServerContext,
  current: Session,
): Promise<Device[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['sessionId', 'deviceName', 'refreshedAt'])
    .where('userId', '=', current.userId)
    .where('expiresAt', '>', new Date(clock.getTimeMs()))
    .orderBy('refreshedAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    refreshedAt: row.refreshedAt.getTime(),
    isCurrent: row.sessionId === current.sessionId,
  }));
}

export async function deleteSession(
  { db }: ServerContext,
  { sessionId, userId }: Session,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('sessionId', '=', sessionId)
    .where('userId', '=', userId)
    .execute();
  await publishEvent(db, { type: 'access-changed', userId });
}

export async function deleteOtherSessions(
  db: Database,
  userId: string,
  currentSessionId: string | null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('sessionId', 'is distinct from', currentSessionId)
    .execute();
  await publishEvent(db, { type: 'access-changed', userId });
}
