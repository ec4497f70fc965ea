import { idSchema } from '@wildland/core/model/primitives';
import type { CreationReceipt, SyncRequest } from '@wildland/core/sync/protocol';
import * as v from 'valibot';

/** The records that a request's changes name, whether or not those changes are valid. */
export interface PushedIds {
  /** The features whose rows the response must carry. */
  featureIds: string[];
  /** The features for which a receipt stands in for version 1. */
  createdFeatureIds: Set<unknown>;
  incidentIds: string[];
}

export function listIds(inputs: SyncRequest['changes'], key: 'featureId' | 'incidentId'): string[] {
  return [...new Set(inputs.map((input) => input[key]))].filter((id) => v.is(idSchema, id));
}

export function getPushedIds(
  inputs: SyncRequest['changes'],
  created: CreationReceipt[],
): PushedIds {
  const receiptIds = new Set(created.map(({ changeId }) => changeId));
  const creations = inputs.filter(({ changeId }) => receiptIds.has(changeId));
  const otherInputs = inputs.filter(({ changeId }) => !receiptIds.has(changeId));
  return {
    featureIds: listIds(otherInputs, 'featureId'),
    createdFeatureIds: new Set(creations.map((input) => input.featureId)),
    incidentIds: listIds(inputs, 'incidentId'),
  };
}
