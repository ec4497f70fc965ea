import { idSchema } from '@wildland/core/model/primitives';
import type { SyncRequest } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import type { PushResult } from './applyFeatureChanges';
import type { SequenceRange } from './scopes';

/** The records that a request's changes name, whether or not those changes are valid. */
export interface PushedRecords {
  /** The features whose rows the response must carry. */
  featureIds: string[];
  /** The incidents whose details the response must carry. */
  incidentIds: string[];
  /** A pull skips these rows, since each has a receipt or is among `featureIds`. */
  writtenRanges: SequenceRange[];
}

export function listIds(inputs: SyncRequest['changes'], key: 'featureId' | 'incidentId'): string[] {
  return [...new Set(inputs.map((input) => input[key]))].filter((id) => v.is(idSchema, id));
}

export function getPushedRecords(
  inputs: SyncRequest['changes'],
  { created, writtenRanges }: PushResult,
): PushedRecords {
  const receiptIds = new Set(created.map(({ changeId }) => changeId));
  const otherInputs = inputs.filter(({ changeId }) => !receiptIds.has(changeId));
  return {
    featureIds: listIds(otherInputs, 'featureId'),
    incidentIds: listIds(
      inputs.filter(({ type }) => type === 'incident'),
      'incidentId',
    ),
    writtenRanges,
  };
}
