import { canManageIncident } from '@wildland/core/access/roles';
import {
  joinIncidentEndpoint,
  leaveIncidentEndpoint,
  regenerateInviteCodeEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@wildland/core/api/incidentEndpoints';
import type { MemberKey } from '@wildland/core/model/member';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createCallerRateLimiter } from '../http/rateLimiter';
import { registerEndpoint } from '../http/registerEndpoint';
import { lockScope } from '../sync/scopes';
import { replaceInviteCode } from './inviteCodes';
import { joinIncident } from './joinIncident';
import { findRole, setMemberRole } from './memberships';
import { removeMember } from './removals';

const JOIN_LIMIT = { name: 'join', maxAttemptCount: 20, windowMs: 15 * MINUTE_MS };

/** Runs `operation` under the incident's lock, so that `caller` cannot lose ownership meanwhile. */
function runAsOwner<Value, ErrorCode = never>(
  db: Database,
  caller: MemberKey,
  operation: (transaction: Database) => Promise<Result<Value, ErrorCode>>,
): Promise<Result<Value, ErrorCode | 'forbidden'>> {
  return db.transaction().execute(async (transaction) => {
    await lockScope(transaction, caller.incidentId);
    const role = await findRole(transaction, caller);
    return role && canManageIncident(role) ? operation(transaction) : createFailure('forbidden');
  });
}

/** An incident always has an owner, so the owner's membership changes only by a transfer. */
async function findMemberError(
  db: Database,
  member: MemberKey,
): Promise<'unknown_member' | 'owner_required' | null> {
  const role = await findRole(db, member);
  if (!role) return 'unknown_member';
  return role === 'owner' ? 'owner_required' : null;
}

export function registerIncidentRoutes(context: ServerContext): void {
  const { db, pool } = context;
  const joinLimiter = createCallerRateLimiter(pool, JOIN_LIMIT);

  registerEndpoint(context, joinIncidentEndpoint, async ({ body, ipAddress, session }) => {
    const { userId } = session;
    const { canShare } = await readCapabilities(context, userId);
    if (!canShare) return createFailure('subscription_required');
    const isAllowed = await joinLimiter.consumeAttempt(userId, ipAddress);
    if (!isAllowed) return createFailure('rate_limited');

    const record = await db
      .transaction()
      .execute((transaction) => joinIncident(transaction, userId, body.inviteCode));
    if (!record) return createFailure('unknown_invite_code');

    await joinLimiter.refundAttempt(userId, ipAddress);
    return createSuccess(record);
  });

  registerEndpoint(context, regenerateInviteCodeEndpoint, ({ body, session: { userId } }) =>
    runAsOwner(db, { incidentId: body.incidentId, userId }, async (transaction) =>
      createSuccess({ inviteCode: await replaceInviteCode(transaction, body.incidentId) }),
    ),
  );

  registerEndpoint(context, setMemberRoleEndpoint, ({ body, session: { userId } }) =>
    runAsOwner(db, { incidentId: body.incidentId, userId }, async (transaction) => {
      const error = await findMemberError(transaction, body);
      if (error) return createFailure(error);
      await setMemberRole(transaction, userId, body);
      return createSuccess({});
    }),
  );

  registerEndpoint(context, removeMemberEndpoint, ({ body, session: { userId } }) =>
    runAsOwner(db, { incidentId: body.incidentId, userId }, async (transaction) => {
      const error = await findMemberError(transaction, body);
      if (error) return createFailure(error);
      await removeMember(transaction, { ...body, reason: 'removed' });
      return createSuccess({});
    }),
  );

  registerEndpoint(
    context,
    leaveIncidentEndpoint,
    ({ body: { incidentId }, session: { userId } }) =>
      db.transaction().execute(async (transaction) => {
        await lockScope(transaction, incidentId);
        const error = await findMemberError(transaction, { incidentId, userId });
        if (error) return createFailure(error);
        await removeMember(transaction, { incidentId, userId, reason: 'left' });
        return createSuccess({});
      }),
  );
}
