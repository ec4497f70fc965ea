import { idSchema } from '@wildland/core/model/primitives';
import {
  changeSchema,
  type Change,
  type Rejection,
  type SyncRequest,
} from '@wildland/core/sync/protocol';
import * as v from 'valibot';

/** The records that a request's changes name, whether or not those changes are valid. */
export interface PushedIds {
  featureIds: string[];
  incidentIds: Set<string>;
}

function isId(value: unknown): value is string {
  return v.is(idSchema, value);
}

export function getPushedIds(inputs: SyncRequest['changes']): PushedIds {
  return {
    featureIds: inputs.map((input) => input.featureId).filter(isId),
    incidentIds: new Set(inputs.map((input) => input.incidentId).filter(isId)),
  };
}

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
      const shiftedMs = result.output.updatedAt + clockOffsetMs;
      const updatedAt = Math.max(0, Math.min(receivedAtMs, shiftedMs));
      changesById.set(input.changeId, { ...result.output, updatedAt });
    } else {
      invalid.push({ changeId: input.changeId, reason: 'invalid' });
    }
  }
  return { changes: [...changesById.values()], invalid };
}
