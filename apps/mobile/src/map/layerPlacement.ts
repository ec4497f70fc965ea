import {
  isAnchorLayer,
  type MapScene,
  type SceneLayer,
  type SceneSource,
} from '@wildland/app/src/features/map/scene/mapScene';

interface LayerPlacement {
  /** Changes whenever the layer has to be added to the map again. */
  key: string;
  layer: SceneLayer;
  /** The layer is added directly below this anchor or, without one, on top. */
  anchorId: string | undefined;
}

/** A native tile source ignores changed properties, so any change gives it a new key. */
export function getSourceKey(id: string, source: SceneSource | undefined): string {
  return source?.type === 'geojson' ? id : id + JSON.stringify(source);
}

function extendHash(hash: number, text: string): number {
  for (let index = 0; index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  }
  return hash;
}

/**
 * On iOS a layer that is placed relative to one not yet on the map never appears. So layers refer
 * only to anchors, and between two anchors the order of mounting is the order of drawing. Each key
 * therefore depends on the layers beneath it, down to the previous anchor.
 */
export function placeLayers({ layers, sources }: MapScene): LayerPlacement[] {
  const upcomingAnchors = layers.filter(isAnchorLayer);
  const placements: LayerPlacement[] = [];
  let hash = 0;
  for (const layer of layers) {
    if (isAnchorLayer(layer)) {
      upcomingAnchors.shift();
      hash = 0;
      continue;
    }
    const sourceKey =
      layer.type === 'background' ? '' : getSourceKey(layer.source, sources[layer.source]);
    hash = extendHash(hash, layer.id + sourceKey);
    placements.push({ key: `${layer.id}/${hash}`, layer, anchorId: upcomingAnchors[0]?.id });
  }
  return placements;
}
