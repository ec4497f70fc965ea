import type {
  MapScene,
  SceneImage,
  SceneLayer,
  SceneSource,
} from '@wildland/app/src/features/map/scene/mapScene';
import { dequal as isEqual } from 'dequal/lite';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

async function addImage(
  map: MapLibreMap,
  id: string,
  { uri, ...options }: SceneImage,
  signal: AbortSignal,
): Promise<void> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  if (!signal.aborted && !map.hasImage(id)) map.addImage(id, image, options);
}

/** Loads the images of `scene` that `map` lacks. An image never changes once it has an id. */
export async function loadSceneImages(
  map: MapLibreMap,
  scene: MapScene,
  signal: AbortSignal,
): Promise<void> {
  const missingImages = Object.entries(scene.images ?? {}).filter(([id]) => !map.hasImage(id));
  await Promise.all(missingImages.map(([id, image]) => addImage(map, id, image, signal)));
}

/** A GeoJSON source takes new data in place. Any other change means replacing the source. */
function canKeepSource(previous: SceneSource | undefined, next: SceneSource | undefined): boolean {
  return (previous?.type === 'geojson' && next?.type === 'geojson') || isEqual(previous, next);
}

/** A layer takes a new filter and new paint values in place. */
function canKeepLayer(previous: SceneLayer, next: SceneLayer | undefined): boolean {
  const getFixedParts = (layer: SceneLayer): object => ({
    ...layer,
    filter: null,
    paint: Object.keys(layer.paint ?? {}),
  });
  return (
    previous === next ||
    (next !== undefined && isEqual(getFixedParts(previous), getFixedParts(next)))
  );
}

function updateSources(map: MapLibreMap, previous: MapScene, next: MapScene): void {
  for (const [id, source] of Object.entries(previous.sources)) {
    if (!canKeepSource(source, next.sources[id])) map.removeSource(id);
  }
  for (const [id, source] of Object.entries(next.sources)) {
    if (!map.getSource(id)) map.addSource(id, source);
    else if (source.type === 'geojson' && source !== previous.sources[id]) {
      map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
  }
}

/**
 * Updates `map` from `previous` to `next`. MapLibre's own `setStyle` would compare and copy every
 * vertex of every source for each GPS fix.
 */
export function applyScene(map: MapLibreMap, previous: MapScene, next: MapScene): void {
  const nextLayersById = new Map(next.layers.map((layer) => [layer.id, layer]));
  for (const layer of previous.layers) {
    const isSourceKept =
      layer.type === 'background' ||
      canKeepSource(previous.sources[layer.source], next.sources[layer.source]);
    if (!isSourceKept || !canKeepLayer(layer, nextLayersById.get(layer.id)))
      map.removeLayer(layer.id);
  }

  updateSources(map, previous, next);

  const previousLayers = new Set(previous.layers);
  let layerAboveId: string | undefined;
  for (const layer of next.layers.toReversed()) {
    if (!map.getLayer(layer.id)) {
      map.addLayer(layer, layerAboveId);
    } else if (!previousLayers.has(layer)) {
      if (layer.type !== 'background') map.setFilter(layer.id, layer.filter);
      for (const [name, value] of Object.entries(layer.paint ?? {}))
        map.setPaintProperty(layer.id, name, value);
    }
    layerAboveId = layer.id;
  }
}
