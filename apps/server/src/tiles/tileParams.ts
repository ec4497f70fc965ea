import { TILE_SETS, type TileSetId } from '@wildland/core/tiles/baseMaps';
import { isValidTile, type Tile } from '@wildland/core/tiles/tileCoordinates';
import * as v from 'valibot';

const tileIndexSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/** Validates the path `:layer/:z/:x/:y` as a tile that one of `layerIds` has. */
export function buildTileParamsSchema<LayerId extends TileSetId>(
  layerIds: readonly LayerId[],
): v.GenericSchema<unknown, Tile & { layer: LayerId }> {
  return v.pipe(
    v.object({
      layer: v.picklist(layerIds),
      z: tileIndexSchema,
      x: tileIndexSchema,
      y: tileIndexSchema,
    }),
    v.check(({ layer, z, x, y }) => {
      const { minZoom, maxZoom } = TILE_SETS[layer];
      return z >= minZoom && z <= maxZoom && isValidTile({ z, x, y });
    }),
  );
}
