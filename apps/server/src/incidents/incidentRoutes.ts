import { joinIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { createRateLimiter } from '../http/rateLimiter';
import { registerEndpoint } from '../http/registerEndpoint';
import { publishEvent } from '../realtime/events';
import { findIncidentRecord } from './incidentRecords';
import { addMember } from './memberships';

const JOIN_LIMIT = { name: 'join-user', maxAttemptCount: 20, windowMs: 15 * MINUTE_MS };

export function registerIncidentRoutes(context: ServerContext): void {
  const { db, pool } = context;
  const joinLimiter = createRateLimiter(pool, JOIN_LIMIT);

  registerEndpoint(context, joinIncidentEndpoint, async ({ body, session: { userId } }) => {
    const { canShare } = await readCapabilities(context, userId);
    if (!canShare) return createFailure('subscription_required');
    if (!(await joinLimiter.consumeAttempt(userId))) return createFailure('rate_limited');

    const record = await db.transaction().execute(async (transaction) => {
      const incident = await transaction
        .selectFrom('incidents')
        .select('incidentId')
        .where('inviteCode', '=', body.inviteCode)
        .executeTakeFirst();
      if (!incident) return undefined;

      await addMember(transaction, { incidentId: incident.incidentId, userId, role: 'editor' });
      await publishEvent(transaction, { type: 'access-changed', userId });
      return findIncidentRecord(transaction, incident.incidentId, userId);
    });
    return record ? createSuccess(record) : createFailure('unknown_invite_code');
  });
}
