import * as v from 'valibot';
import type { FileStore } from '../files/FileStore';
import { readJsonFile, writeJsonFile } from '../files/jsonFile';
import { offlineRegionSchema, type OfflineRegion } from './offlineRegion';

const INDEX_PATH = 'offline-regions.json';
// Replacing a file on a phone deletes it first, so an app that is killed can lose one of the two.
const BACKUP_PATH = 'offline-regions.backup.json';

const indexSchema = v.array(offlineRegionSchema);

/** The device's regions. The list is stored beside the tiles, so it never outlives them. */
export class RegionStore {
  private regions: OfflineRegion[] = [];
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly fileStore: FileStore) {}

  getRegions = (): OfflineRegion[] => this.regions;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async loadRegions(): Promise<void> {
    const regions =
      (await readJsonFile(this.fileStore, INDEX_PATH, indexSchema)) ??
      (await readJsonFile(this.fileStore, BACKUP_PATH, indexSchema));
    this.publishRegions(regions ?? []);
  }

  addRegion(region: OfflineRegion): Promise<void> {
    return this.saveRegions([...this.regions, region]);
  }

  updateRegion(regionId: string, changes: Partial<OfflineRegion>): Promise<void> {
    return this.saveRegions(
      this.regions.map((region) => (region.id === regionId ? { ...region, ...changes } : region)),
    );
  }

  removeRegion(regionId: string): Promise<void> {
    return this.saveRegions(this.regions.filter(({ id }) => id !== regionId));
  }

  /** The change is visible at once. The promise settles when it is written. */
  private saveRegions(regions: OfflineRegion[]): Promise<void> {
    this.publishRegions(regions);
    const write = this.lastWrite.then(async () => {
      await writeJsonFile(this.fileStore, INDEX_PATH, regions);
      await writeJsonFile(this.fileStore, BACKUP_PATH, regions);
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }

  private publishRegions(regions: OfflineRegion[]): void {
    this.regions = regions;
    for (const listener of this.listeners) listener();
  }
}
