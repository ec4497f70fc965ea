import {
  changeSchema,
  type Change,
  type Rejection,
  type SyncRequest,
} from '@wildland/core/sync/protocol';
import * as v from 'valibot';

/** Validates each change, drops repeated ids, and converts `updatedAt` to the server's clock. */
export function parseChanges(
  request: SyncRequest,
  receivedAtMs: number,
): { changes: Change[]; invalid: Rejection[] } {
  const clockOffsetMs = receivedAtMs - request.clientTime;
  const changesById = new Map<string, Change>();
  const invalid: Rejection[] = [];

  for (const input of request.changes) {
    const result = v.safeParse(changeSchema, input, { abortEarly: true });
    if (result.success) {
      const change = result.output;
      change.updatedAt = Math.max(0, Math.min(receivedAtMs, change.updatedAt + clockOffsetMs));
      changesById.set(change.changeId, change);
    } else {
      invalid.push({ changeId: input.changeId, reason: 'invalid' });
    }
  }
  return { changes: [...changesById.values()], invalid };
}
