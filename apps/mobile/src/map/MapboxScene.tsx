import { Images, ImageSource, RasterSource, ShapeSource, VectorSource } from '@rnmapbox/maps';
import {
  isAnchorLayer,
  MAP_FONT_STACK,
  type MapScene,
  type SceneSource,
} from '@wildland/app/src/features/map/scene/mapScene';
import { dequal as isEqual } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { getSourceKey, placeLayers } from './layerPlacement';
import { MapboxLayer } from './MapboxLayer';

/** A Mapbox style replaces the bundled glyphs with its own, which its offline pack includes. */
const MAPBOX_STYLE_FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

// `ShapeSource` serializes its whole shape on every render.
const MapboxSource = memo(function MapboxSource({
  id,
  source,
}: {
  id: string;
  source: SceneSource;
}): ReactNode {
  if (source.type === 'geojson') return <ShapeSource id={id} shape={source.data} />;
  if (source.type === 'image') {
    return <ImageSource id={id} url={source.url} coordinates={source.coordinates} />;
  }

  const props = {
    id,
    tileUrlTemplates: source.tiles,
    minZoomLevel: source.minzoom,
    maxZoomLevel: source.maxzoom,
  };
  if (source.type === 'vector') return <VectorSource {...props} />;
  return <RasterSource {...props} tileSize={source.tileSize} sourceBounds={source.bounds} />;
});

const MapboxImages = memo(function MapboxImages({
  images = {},
}: Pick<MapScene, 'images'>): ReactNode {
  const entries = Object.entries(images).map(
    ([id, { uri, pixelRatio }]) => [id, { uri, scale: pixelRatio }] as const,
  );
  return <Images images={Object.fromEntries(entries)} />;
}, isEqual);

/**
 * Translates `scene` into components, each after those that it refers to. React Native removes
 * siblings in reverse order, so a layer also leaves the map before its source.
 */
export const MapboxScene = memo(function MapboxScene({ scene }: { scene: MapScene }): ReactNode {
  const fontStack = scene.nativeStyleUrl ? MAPBOX_STYLE_FONT_STACK : MAP_FONT_STACK;
  return (
    <>
      <MapboxImages images={scene.images} />
      {Object.entries(scene.sources).map(([id, source]) => (
        <MapboxSource key={getSourceKey(id, source)} id={id} source={source} />
      ))}
      {scene.layers.filter(isAnchorLayer).map((layer) => (
        <MapboxLayer key={layer.id} layer={layer} fontStack={fontStack} />
      ))}
      {placeLayers(scene).map(({ key, layer, anchorId }) => (
        <MapboxLayer key={key} layer={layer} anchorId={anchorId} fontStack={fontStack} />
      ))}
    </>
  );
});
