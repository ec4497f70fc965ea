import * as v from 'valibot';
import { featureRecordSchema } from '../model/feature';
import { idSchema, timestampSchema } from '../model/primitives';
import { featureChangeSchema } from '../sync/protocol';

const transferItemSchema = v.pipe(
  v.object({
    feature: v.object({ ...featureRecordSchema.entries, localChangeIds: v.array(idSchema) }),
    /** The sender's unacknowledged changes to the feature, oldest first. */
    changes: v.array(featureChangeSchema),
  }),
  v.check(({ feature, changes }) =>
    changes.every(
      (change) => change.featureId === feature.id && change.incidentId === feature.incidentId,
    ),
  ),
);

export type TransferItem = v.InferOutput<typeof transferItemSchema>;

function hasUniqueIds(items: TransferItem[]): boolean {
  const ids = items.flatMap(({ feature, changes }) => [
    feature.id,
    ...changes.map((change) => change.changeId),
  ]);
  return new Set(ids).size === ids.length;
}

/** Features that one device passes to another without the server. */
export const transferSchema = v.object({
  /** Null when the sender's rows are not tied to the server's state, as when signed out. */
  senderId: v.nullable(idSchema),
  senderName: v.nullable(v.pipe(v.string(), v.maxLength(200))),
  /** The sender's sync epoch. */
  epoch: v.nullable(idSchema),
  /** The sender's clock when it built the transfer. */
  createdAt: timestampSchema,
  items: v.pipe(v.array(transferItemSchema), v.nonEmpty(), v.check(hasUniqueIds)),
});

export type Transfer = v.InferOutput<typeof transferSchema>;

/**
 * Converts the times of unsent changes to the receiver's clock. A one-way message cannot separate
 * clock offset from delay, so the clocks are taken to agree when a delay up to `maxDelayMs` explains
 * the difference.
 */
export function convertTransferTimes(
  transfer: Transfer,
  nowMs: number,
  maxDelayMs: number,
): Transfer {
  const offsetMs = nowMs - transfer.createdAt;
  if (offsetMs >= 0 && offsetMs <= maxDelayMs) return transfer;

  const convertTime = (timeMs: number): number => Math.max(0, Math.min(nowMs, timeMs + offsetMs));
  const items = transfer.items.map(({ feature, changes }) => ({
    feature:
      feature.localChangeIds.length > 0
        ? { ...feature, updatedAt: convertTime(feature.updatedAt) }
        : feature,
    changes: changes.map((change) => ({ ...change, updatedAt: convertTime(change.updatedAt) })),
  }));
  return { ...transfer, createdAt: nowMs, items };
}
