import {
  removePositionEndpoint,
  reportPositionEndpoint,
} from '@wildland/core/api/positionEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { scheduleJob } from '../db/scheduleJob';
import { registerEndpoint } from '../http/registerEndpoint';
import { listScopes } from '../sync/scopes';
import type { PositionBatcher } from './PositionBatcher';
import { purgeExpiredPositions, removePosition } from './positionStore';

export function registerPositionRoutes(context: ServerContext, batcher: PositionBatcher): void {
  registerEndpoint(context, reportPositionEndpoint, async ({ body, session: { userId } }) => {
    const { canShare } = await readCapabilities(context, userId);
    if (!canShare) return createFailure('subscription_required');
    const scopes = await listScopes(context.db, userId);
    if (!scopes.some(({ incidentId }) => incidentId === body.incidentId)) {
      return createFailure('not_a_member');
    }

    batcher.addPosition({ ...body, userId });
    // The device shows a successful response as a delivery.
    if (!(await batcher.waitUntilSaved())) throw new Error('The position batch was not stored');
    return createSuccess({});
  });

  // Needs no subscription, so that a position can be withdrawn after it has expired.
  registerEndpoint(context, removePositionEndpoint, async ({ body, session: { userId } }) => {
    await removePosition(context, { incidentId: body.incidentId, userId });
    return createSuccess({});
  });

  scheduleJob(context, {
    name: 'purge-positions',
    intervalMs: 10 * MINUTE_MS,
    run: () => purgeExpiredPositions(context),
  });
}
