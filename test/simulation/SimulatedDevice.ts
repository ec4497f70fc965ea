import type { Feature } from '@wildland/core/model/feature';
import {
  featureCollection,
  getMapPartition,
  incidentCollection,
} from '../../packages/app/src/data/collections';
import { openDataLayer, type DataLayer } from '../../packages/app/src/data/dataLayer';
import { createDataServices } from '../../packages/app/src/data/testing/dataServices';
import type { SimulatedServer } from './SimulatedServer';

class SimulatedWriteError extends Error {}

/** The production data layer on in-memory storage, with a skewed clock and no timers. */
export class SimulatedDevice {
  data!: DataLayer;
  /** The feature as it was when the user opened a form that is still open. */
  formFeature: Feature | null = null;
  /** The index of the first step at which the device has a network again. */
  offlineUntilStep = 0;
  readonly services;
  /** How many more writes succeed. */
  remainingWriteCount = Infinity;

  constructor(
    readonly name: string,
    readonly userId: string,
    options: { server: SimulatedServer; clockSkewMs: number; generateId: () => string },
  ) {
    const { server, clockSkewMs, generateId } = options;
    const clock = { getTimeMs: () => server.timeMs + clockSkewMs, setTimer: () => () => undefined };
    this.services = { ...createDataServices(''), clock, generateId };
  }

  async installApp(): Promise<void> {
    const { adapter } = await this.services.openDatabaseDriver();
    const writeBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) =>
      this.remainingWriteCount-- > 0
        ? writeBatch(operations, callback)
        : callback({ error: new SimulatedWriteError() });
    await this.restartApp();
  }

  /** Discards everything that is not in storage. */
  async restartApp(): Promise<void> {
    this.formFeature = null;
    this.data = await openDataLayer(this.services);
  }

  /** Opens the live queries that the app's screens hold. A restart discards them. */
  async openLiveQueries(incidentId: string): Promise<void> {
    const { documents } = this.data;
    await documents.openLiveQuery(incidentCollection);
    await documents.openLiveQuery(featureCollection, getMapPartition(incidentId));
  }

  /** Runs `runOperation` with storage that fails every write after the first `writeCount`. */
  async runWithFailingWrites(writeCount: number, runOperation: () => Promise<void>): Promise<void> {
    this.remainingWriteCount = writeCount;
    try {
      await runOperation();
    } catch (error) {
      if (!(error instanceof SimulatedWriteError)) throw error;
    }
    this.remainingWriteCount = Infinity;
  }

  readFeature(featureId: string): Promise<Feature | undefined> {
    return this.data.documents.readDocument(featureCollection, featureId);
  }

  /** Sorted by id, so that a seed always picks the same one. */
  async readFeatures(): Promise<Feature[]> {
    const features = await this.data.documents.readDocuments(featureCollection);
    return features.sort((a, b) => (a.id < b.id ? -1 : 1));
  }
}
