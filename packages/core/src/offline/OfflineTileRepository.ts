import type { FileStore } from '../files/FileStore';
import { formatTilePath, type Tile } from '../tiles/tileCoordinates';

function getLayerDirectory(layerId: string): string {
  return `tiles/${layerId}`;
}

function getFilePath(layerId: string, tile: Tile): string {
  return `${getLayerDirectory(layerId)}/${formatTilePath(tile)}`;
}

/** The tiles stored on the device, one file each. Regions that overlap share them. */
export class OfflineTileRepository {
  constructor(private readonly fileStore: FileStore) {}

  readTile(layerId: string, tile: Tile): Promise<Uint8Array | null> {
    return this.fileStore.readFile(getFilePath(layerId, tile));
  }

  writeTile(layerId: string, tile: Tile, bytes: Uint8Array): Promise<void> {
    return this.fileStore.writeFile(getFilePath(layerId, tile), bytes);
  }

  /** The size in bytes, or null when the tile is not stored. */
  getTileSize(layerId: string, tile: Tile): Promise<number | null> {
    return this.fileStore.getFileSize(getFilePath(layerId, tile));
  }

  deleteTile(layerId: string, tile: Tile): Promise<void> {
    return this.fileStore.deleteFile(getFilePath(layerId, tile));
  }

  deleteLayer(layerId: string): Promise<void> {
    return this.fileStore.deleteDirectory(getLayerDirectory(layerId));
  }

  /** The URL template from which the map draws a layer's stored tiles. */
  getUrlTemplate(layerId: string): string {
    return this.fileStore.getMapUrl(`${getLayerDirectory(layerId)}/{z}/{x}/{y}`);
  }
}
