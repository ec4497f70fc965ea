import { isAlertZone, type AlertZone } from '@wildland/core/alerts/alertZones';
import { featureCollection, getMapPartition, incidentCollection } from '../../data/collections';
import type { DocumentStore } from '../../data/database/DocumentStore';

/** Reports the zones of the personal map and all active incidents, now and after each change. */
export async function watchAlertZones(
  documents: DocumentStore,
  listener: (zones: AlertZone[]) => void,
): Promise<void> {
  const incidents = await documents.openLiveQuery(incidentCollection);

  function listPartitions(): string[] {
    const activeIncidents = incidents
      .getDocuments()
      .filter(({ status, deleted }) => status === 'active' && !deleted);
    return [null, ...activeIncidents.map(({ id }) => id)].map(getMapPartition);
  }

  function reportZones(): void {
    const queries = listPartitions().map((name) =>
      documents.findLiveQuery(featureCollection, name),
    );
    listener(queries.flatMap((query) => query?.getDocuments().filter(isAlertZone) ?? []));
  }

  async function watchPartitions(): Promise<void> {
    for (const partition of listPartitions()) {
      // Subscribing the same function again has no effect.
      (await documents.openLiveQuery(featureCollection, partition)).subscribe(reportZones);
    }
    reportZones();
  }

  incidents.subscribe(() => void watchPartitions());
  await watchPartitions();
}
