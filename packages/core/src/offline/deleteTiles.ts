import type { FileStore } from '../files/FileStore';
import { containsTile } from '../tiles/tileRanges';
import { forEachConcurrently } from './forEachConcurrently';
import type { RegionContent } from './offlineRegion';
import { OfflineTileRepository } from './OfflineTileRepository';
import { iterateRegionTiles, listRegionLayerIds, listRegionRanges } from './regionTiles';

const CONCURRENT_DELETION_COUNT = 8;

/** Deletes the tiles of `region` that none of `keptRegions` needs. */
export async function deleteTiles(
  fileStore: FileStore,
  region: RegionContent,
  keptRegions: RegionContent[],
): Promise<void> {
  const repository = new OfflineTileRepository(fileStore);
  const keptRanges = keptRegions.flatMap(listRegionRanges);
  const keptLayerIds = new Set(keptRegions.flatMap(listRegionLayerIds));

  for (const layerId of listRegionLayerIds(region)) {
    if (!keptLayerIds.has(layerId)) await repository.deleteLayer(layerId);
  }
  const options = { concurrency: CONCURRENT_DELETION_COUNT, shouldStop: () => false };
  await forEachConcurrently(iterateRegionTiles(region), options, async ({ layerId, tile }) => {
    if (!keptLayerIds.has(layerId)) return;
    const isNeeded = keptRanges.some(
      (range) => range.layerId === layerId && containsTile(range, tile),
    );
    if (!isNeeded) await repository.deleteTile(layerId, tile);
  });
}
