import { idSchema } from '@wildland/core/model/primitives';
import {
  changeSchema,
  type Change,
  type CreationReceipt,
  type Rejection,
  type SyncRequest,
} from '@wildland/core/sync/protocol';
import * as v from 'valibot';

/** The records that a request's changes name, whether or not those changes are valid. */
export interface PushedIds {
  /** The features whose rows the response must carry. */
  featureIds: string[];
  /** The features for which a receipt stands in for version 1. */
  createdFeatureIds: Set<string>;
  incidentIds: Set<string>;
}

function isId(value: unknown): value is string {
  return v.is(idSchema, value);
}

function getFeatureIds(inputs: SyncRequest['changes']): string[] {
  return inputs.map((input) => input.featureId).filter(isId);
}

export function getPushedIds(
  inputs: SyncRequest['changes'],
  created: CreationReceipt[] = [],
): PushedIds {
  const receiptIds = new Set(created.map(({ changeId }) => changeId));
  const creations = inputs.filter(({ changeId }) => receiptIds.has(changeId));
  return {
    featureIds: getFeatureIds(inputs.filter(({ changeId }) => !receiptIds.has(changeId))),
    createdFeatureIds: new Set(getFeatureIds(creations)),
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
