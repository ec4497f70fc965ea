import { canEditFeature } from '@wildland/core/access/roles';
import type { Transfer, TransferItem } from '@wildland/core/featureTransfer/transfer';
import {
  canReconcileItem,
  getSharedTransferAction,
  type SharedTransferAction,
} from '@wildland/core/featureTransfer/transferActions';
import { getMemberName } from '@wildland/core/model/member';
import { getContentKey } from '@wildland/core/sync/featureContent';
import { featureCollection, getMapPartition, incidentCollection } from '../collections';
import { addCreation } from '../featureWrites';
import type { RepositoryContext } from '../repositoryContext';
import { tombstoneCollection } from './syncCollections';
import { readSyncProgress } from './syncProgress';
import { groupByFeature } from './unsentVersions';

export interface PlannedItem extends TransferItem {
  /** `copy` creates a feature with a new id on the personal map. */
  action: SharedTransferAction | 'copy';
}

/** Passes features, with their unsent changes, between devices that cannot reach the server. */
export class TransferRepository {
  constructor(private readonly context: RepositoryContext) {}

  buildTransfer(featureIds: string[]): Promise<Transfer> {
    const { documents, outbox, session, clock } = this.context;
    // Inside a batch, no sync can change a row between reading it and reading its outbox entries.
    return documents.writeBatch(async () => {
      const { account } = session.state.getState();
      const featuresById = await documents.readDocumentsById(featureCollection, featureIds);
      const changesByFeatureId = groupByFeature(outbox.getChanges());
      return {
        senderId: account?.userId ?? null,
        senderName: account && getMemberName(account),
        epoch: (await readSyncProgress(documents)).cursor.epoch,
        createdAt: clock.getTimeMs(),
        items: featureIds.flatMap((id) => {
          const feature = featuresById.get(id);
          return feature ? [{ feature, changes: changesByFeatureId.get(id) ?? [] }] : [];
        }),
      };
    });
  }

  /** What `acceptTransfer` would do with each item now. */
  async planTransfer(transfer: Transfer): Promise<PlannedItem[]> {
    const { documents, outbox } = this.context;
    const featureIds = transfer.items.map(({ feature }) => feature.id);
    const sharedMapIds = await this.listSharedMapIds(transfer);
    const featuresById = await documents.readDocumentsById(featureCollection, featureIds);
    const tombstonesById = await documents.readDocumentsById(tombstoneCollection, featureIds);
    const personalFeatures = await documents.readDocuments(
      featureCollection,
      getMapPartition(null),
    );
    const personalContentKeys = new Set(personalFeatures.map(getContentKey));

    return transfer.items.map((item): PlannedItem => {
      const { feature } = item;
      const localFeature = featuresById.get(feature.id);
      const isShared =
        sharedMapIds.includes(feature.incidentId) &&
        canReconcileItem(item, localFeature) &&
        !tombstonesById.has(feature.id);
      if (!isShared) {
        const isNeeded = !feature.deleted && !personalContentKeys.has(getContentKey(feature));
        return { feature, changes: [], action: isNeeded ? 'copy' : 'none' };
      }
      const changes = item.changes.filter(({ changeId }) => !outbox.entries.getDocument(changeId));
      const action = getSharedTransferAction({ feature, changes }, localFeature);
      return { feature, changes, action };
    });
  }

  /** The times in `transfer` must already be on this device's clock. */
  acceptTransfer(transfer: Transfer): Promise<PlannedItem[]> {
    const { documents, outbox } = this.context;
    return documents.writeBatch(async (batch) => {
      const plannedItems = await this.planTransfer(transfer);
      for (const { feature, changes, action } of plannedItems) {
        if (action === 'copy') addCreation(this.context, batch, { incidentId: null, feature });
        if (action === 'add' || action === 'replace') batch.putDocument(featureCollection, feature);
        for (const change of changes) {
          const authorId = change.authorId ?? transfer.senderId ?? undefined;
          outbox.appendChange(batch, { ...change, authorId });
        }
      }
      return plannedItems;
    });
  }

  /** The incidents, and null for the personal map, that this device can edit and sync as the sender does. */
  private async listSharedMapIds({ senderId, epoch }: Transfer): Promise<(string | null)[]> {
    const { documents, session } = this.context;
    const { cursor } = await readSyncProgress(documents);
    if (senderId === null || (epoch !== null && epoch !== cursor.epoch)) return [];
    const incidents = await documents.readDocuments(incidentCollection);
    const incidentIds = incidents
      .filter((incident) => !incident.deleted && canEditFeature(incident))
      .map(({ id }) => id);
    const isSameUser = senderId === session.state.getState().account?.userId;
    return isSameUser ? [...incidentIds, null] : incidentIds;
  }
}
