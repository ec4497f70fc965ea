import { getCapabilities } from '@wildland/core/access/capabilities';
import { takePage } from '@wildland/core/sync/paging';
import type { ServerChange, SyncRequest, SyncResponse } from '@wildland/core/sync/protocol';
import { readAccount } from '../auth/accounts';
import type { Database } from '../db/database';
import { listUserRemovals } from '../incidents/removals';
import { isStaleCursor } from './epoch';
import { readByteCounts } from './featureRows';
import { parseChanges } from './parseChanges';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { getPushedRecords, listIds } from './pushedRecords';
import { listScopes, type Scope } from './scopes';
import type { Sender } from './sender';

/** The user's removals from the incidents that the requesting device still holds. */
async function readOwnRemovals(
  db: Database,
  userId: string,
  { since, changes }: SyncRequest,
  scopes: Scope[],
): Promise<ServerChange[]> {
  const unreadableIds = new Set([
    ...Object.keys(since.sequences),
    ...listIds(changes, 'incidentId'),
  ]);
  for (const { scopeId } of scopes) unreadableIds.delete(scopeId);
  if (unreadableIds.size === 0) return [];
  const removals = await listUserRemovals(db, userId);
  return removals
    .filter(({ incidentId }) => unreadableIds.has(incidentId))
    .map((record) => ({ type: 'removal', record }));
}

/** The response carries the whole row of each change, so small edits to large rows are paged too. */
async function limitByRowSize(
  db: Database,
  changes: SyncRequest['changes'],
): Promise<SyncRequest['changes']> {
  if (changes.length <= 1) return changes;
  const uncountedByteCounts: Map<unknown, number> = await readByteCounts(
    db,
    listIds(changes, 'featureId'),
  );
  return takePage(changes, ({ featureId }) => {
    const byteCount = uncountedByteCounts.get(featureId) ?? 0;
    uncountedByteCounts.delete(featureId);
    return byteCount;
  });
}

export async function handleSync(
  db: Database,
  sender: Sender,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { userId, receivedAtMs } = sender;
  const { since } = request;
  const account = await readAccount(db, userId);
  let scopes = await listScopes(db, userId);
  const emptyPush = { account, processedCount: 0, created: [], rejected: [] };

  if (!getCapabilities(account.entitlement, receivedAtMs).canSync) {
    const serverChanges = await readOwnRemovals(db, userId, request, scopes);
    return { ...emptyPush, status: 'paused', serverChanges, cursor: since, hasMore: false };
  }

  const epoch = scopes[0]?.epoch ?? since.epoch;
  if (isStaleCursor(since, scopes)) {
    const cursor = { epoch, sequences: {} };
    return { ...emptyPush, status: 'reset', serverChanges: [], cursor, hasMore: true };
  }

  const inputs = await limitByRowSize(db, request.changes);
  const { changes, invalid } = parseChanges({ ...request, changes: inputs }, receivedAtMs);
  const push = await pushChanges(db, sender, changes);
  if (changes.length > 0) scopes = await listScopes(db, userId);
  const page = await pullChanges(db, { userId, scopes }, since, getPushedRecords(inputs, push));
  return {
    status: 'ok',
    account,
    processedCount: inputs.length,
    created: push.created,
    rejected: [...invalid, ...push.rejected],
    serverChanges: [...page.serverChanges, ...(await readOwnRemovals(db, userId, request, scopes))],
    incidentOverwrites: page.incidentOverwrites,
    cursor: { epoch, sequences: page.sequences },
    hasMore: page.hasMore,
  };
}
