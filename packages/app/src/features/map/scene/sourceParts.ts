import { countVertices, getPaths, type Geometry } from '@wildland/core/model/geometry';
import { sumValues } from '@wildland/core/sumValues';
import type { Feature, Geometry as GeoJsonGeometry } from 'geojson';
import type { GeoJsonSource, MapScene, SceneLayer } from './mapScene';

/** Sizes are in vertices. Sending a part of this size to the map engine takes about 150 ms. */
const MIN_PART_SIZE = 150_000;
const PROPERTIES_SIZE = 10;
/** Each part needs its own copy of every layer of its source. */
const MAX_PART_COUNT = 6;

// Renderers compare sources and layers by identity.
const partsBySource = new WeakMap<GeoJsonSource, GeoJsonSource[]>();
const copiesByLayer = new WeakMap<SceneLayer, SceneLayer[]>();

export interface SplitScene extends MapScene {
  /** The ids of the `sources` that are parts of a large source. */
  partIds: string[];
}

function getGeometrySize(geometry: GeoJsonGeometry): number {
  return geometry.type === 'GeometryCollection'
    ? sumValues(geometry.geometries.map(getGeometrySize))
    : countVertices(getPaths(geometry as Geometry));
}

function splitSource(source: GeoJsonSource): GeoJsonSource[] {
  const { features } = source.data;
  const sizes = features.map(({ geometry }) => getGeometrySize(geometry) + PROPERTIES_SIZE);
  const totalSize = sumValues(sizes);
  if (totalSize <= MIN_PART_SIZE) return [source];

  const partSize = Math.max(MIN_PART_SIZE, totalSize / MAX_PART_COUNT);
  const parts: Feature[][] = [];
  let lastPartSize = Infinity;
  features.forEach((feature, index) => {
    if (lastPartSize >= partSize) {
      parts.push([]);
      lastPartSize = 0;
    }
    parts.at(-1)?.push(feature);
    lastPartSize += sizes[index] ?? 0;
  });
  return parts.map((part) => ({ ...source, data: { ...source.data, features: part } }));
}

function getPartId(id: string, partIndex: number): string {
  return partIndex === 0 ? id : `${id}-part-${partIndex}`;
}

function copyLayer(layer: SceneLayer, partCounts: Map<string, number>): SceneLayer[] {
  if (layer.type === 'background') return [layer];
  const partCount = partCounts.get(layer.source) ?? 1;
  const copies = copiesByLayer.get(layer) ?? [layer];
  for (let index = copies.length; index < partCount; index++) {
    copies.push({
      ...layer,
      id: getPartId(layer.id, index),
      source: getPartId(layer.source, index),
    });
    copiesByLayer.set(layer, copies);
  }
  return copies.slice(0, partCount);
}

/** Splits each large GeoJSON source of `scene` into several that together draw the same. */
export function splitLargeSources(scene: MapScene): SplitScene {
  const partsById: MapScene['sources'] = {};
  const partCounts = new Map<string, number>();
  for (const [id, source] of Object.entries(scene.sources)) {
    if (source.type !== 'geojson') continue;
    const parts = partsBySource.get(source) ?? splitSource(source);
    partsBySource.set(source, parts);
    if (parts[0] === source) continue;
    partCounts.set(id, parts.length);
    for (const [index, part] of parts.entries()) partsById[getPartId(id, index)] = part;
  }
  return {
    ...scene,
    sources: { ...scene.sources, ...partsById },
    layers: scene.layers.flatMap((layer) => copyLayer(layer, partCounts)),
    partIds: Object.keys(partsById),
  };
}
