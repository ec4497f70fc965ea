import { getCapabilities } from '@wildland/core/access/capabilities';
import { createSuccess } from '@wildland/core/result';
import {
  changeSchema,
  syncEndpoint,
  type Change,
  type Rejection,
  type SyncRequest,
  type SyncResponse,
} from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import { readAccount } from '../auth/accounts';
import type { ServerContext } from '../context';
import { registerEndpoint, type AuthenticatedCall } from '../http/registerEndpoint';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/** Validates each change, drops repeated ids, and converts `updatedAt` to the server's clock. */
function parseChanges(
  request: SyncRequest,
  receivedAtMs: number,
): { changes: Change[]; invalid: Rejection[] } {
  const clockOffsetMs = receivedAtMs - request.clientTime;
  const changesById = new Map<string, Change>();
  const invalid: Rejection[] = [];

  for (const input of request.changes) {
    const result = v.safeParse(changeSchema, input, { abortEarly: true });
    if (result.success) {
      const updatedAt = Math.max(
        0,
        Math.min(receivedAtMs, result.output.updatedAt + clockOffsetMs),
      );
      changesById.set(input.changeId, { ...result.output, updatedAt });
    } else {
      invalid.push({ changeId: input.changeId, reason: 'invalid' });
    }
  }
  return { changes: [...changesById.values()], invalid };
}

async function handleSync(
  { db }: ServerContext,
  { body, session: { userId }, receivedAtMs }: AuthenticatedCall<SyncRequest>,
): Promise<SyncResponse> {
  const account = await readAccount(db, userId);
  if (!getCapabilities(account.entitlement, receivedAtMs).canSync) {
    const rejected = body.changes.map(({ changeId }): Rejection => ({
      changeId,
      reason: 'subscription_required',
    }));
    return { serverChanges: [], rejected, cursor: body.since, hasMore: false, account };
  }

  const { changes, invalid } = parseChanges(body, receivedAtMs);
  const rejected = await pushChanges(db, userId, changes);
  const page = await pullChanges(db, userId, body.since, changes);
  return { ...page, rejected: [...invalid, ...rejected], account };
}

export function registerSyncRoutes(context: ServerContext): void {
  registerEndpoint(context, syncEndpoint, async (call) =>
    createSuccess(await handleSync(context, call)),
  );
}
