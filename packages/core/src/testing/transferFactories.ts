import { randomUUID } from 'node:crypto';
import type { Transfer, TransferItem } from '../featureTransfer/transfer';
import { encodeTransfer } from '../featureTransfer/transferCodec';
import { buildFeatureFields, type NewFeature } from '../model/feature';
import { buildFeature, buildPoint } from './factories';
import { buildFeatureChange } from './syncFactories';

/** A feature that was created at `updatedAt` and has not been sent. */
export function buildUnsentItem(
  newFeature: NewFeature = { geometry: buildPoint(), name: 'Spot 1' },
  { incidentId = null as string | null, updatedAt = 0 } = {},
): TransferItem {
  const fields = buildFeatureFields(newFeature, updatedAt);
  const change = buildFeatureChange({ fields, incidentId, updatedAt });
  const feature = buildFeature({
    ...fields,
    id: change.featureId,
    incidentId,
    updatedAt,
    version: 0,
    localChangeIds: [change.changeId],
  });
  return { feature, changes: [change] };
}

export function buildTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return {
    senderId: randomUUID(),
    senderName: 'DOZER 2',
    epoch: null,
    createdAt: 0,
    items: [buildUnsentItem()],
    ...overrides,
  };
}

export function buildTransferBytes(transfer = buildTransfer()) {
  const result = encodeTransfer(transfer);
  if (!result.ok) throw new Error(`encodeTransfer failed: ${result.error}`);
  return result.value;
}
