import type {
  BackgroundLayerSpecification,
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Bounds, Geometry } from '@wildland/core/model/geometry';
import type { FeatureCollection, GeometryCollection } from 'geojson';
import { FONT_FAMILIES } from '../../../ui/tokens';

/** The `text-font` of every label, and the only font whose glyphs the phone bundles. */
export const MAP_FONT_STACK = [FONT_FAMILIES.condensedSemiBold];

export const MAX_MAP_ZOOM = 19;

/** The layer beneath every scene, which shows where there are no tiles. */
export const MAP_BACKGROUND_LAYER: BackgroundLayerSpecification = {
  id: 'background',
  type: 'background',
  paint: { 'background-color': '#E4E6D5' },
};

export interface GeoJsonSource {
  type: 'geojson';
  data: FeatureCollection;
}

interface TileSource {
  tiles: string[];
  minzoom: number;
  maxzoom: number;
  /** The phone applies them to raster sources only. */
  bounds?: Bounds;
}

type Corner = [lon: number, lat: number];

interface ImageSource {
  type: 'image';
  url: string;
  /** Clockwise from the image's top left. */
  coordinates: [Corner, Corner, Corner, Corner];
}

export type SceneSource =
  | ImageSource
  | GeoJsonSource
  | (TileSource & { type: 'raster'; tileSize: number })
  | (TileSource & { type: 'vector' });

export type SceneLayer =
  | BackgroundLayerSpecification
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
  | SymbolLayerSpecification;

export interface SceneImage {
  /** A PNG data URI. */
  uri: string;
  pixelRatio: number;
}

/**
 * What a map draws, in the part of the style specification that both renderers support. A renderer
 * sends a source to its map engine again only when the source object is a different one.
 */
export interface MapScene {
  sources: Record<string, SceneSource>;
  /** From the bottom up. */
  layers: SceneLayer[];
  images?: Record<string, SceneImage>;
  /** One of `Services.nativeStyles`, to be drawn beneath the layers. */
  nativeStyleUrl?: string;
}

export interface SceneFeature {
  geometry: Geometry | GeometryCollection;
  properties?: Record<string, string | number | boolean | null>;
}

export function buildGeoJsonSource(features: SceneFeature[]): GeoJsonSource {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties = {} }) => ({
        type: 'Feature',
        geometry,
        properties,
      })),
    },
  };
}

const ANCHOR_ID_PREFIX = 'anchor-';

/** An invisible layer that never leaves the map, so that other layers can be placed against it. */
export function buildAnchorScene(name: string): MapScene {
  const id = ANCHOR_ID_PREFIX + name;
  return { sources: {}, layers: [{ id, type: 'background', layout: { visibility: 'none' } }] };
}

export function isAnchorLayer({ id }: SceneLayer): boolean {
  return id.startsWith(ANCHOR_ID_PREFIX);
}

/** Stacks `scenes` from the bottom up. */
export function mergeScenes(scenes: MapScene[]): MapScene {
  return scenes.reduce(
    (lower, upper) => ({
      sources: { ...lower.sources, ...upper.sources },
      layers: [...lower.layers, ...upper.layers],
      images: { ...lower.images, ...upper.images },
      nativeStyleUrl: lower.nativeStyleUrl ?? upper.nativeStyleUrl,
    }),
    { sources: {}, layers: [] },
  );
}
