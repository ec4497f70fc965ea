import { Images, RasterSource, ShapeSource } from '@rnmapbox/maps';
import {
  MAP_BACKGROUND_LAYER,
  type MapScene,
  type SceneSource,
} from '@wildland/app/src/features/map/scene/mapScene';
import { dequal as isEqual } from 'dequal/lite';
import { memo, type ReactElement, type ReactNode } from 'react';
import { MapboxLayer, type OrderedLayer } from './MapboxLayer';

interface SourceProps {
  id: string;
  source: SceneSource;
  layers: OrderedLayer[];
}

function renderLayers(layers: OrderedLayer[]): ReactElement[] {
  return layers.map((orderedLayer) => (
    <MapboxLayer key={orderedLayer.layer.id} {...orderedLayer} />
  ));
}

// `ShapeSource` serializes its whole shape on every render.
const MapboxSource = memo(
  function MapboxSource({ id, source, layers }: SourceProps): ReactNode {
    if (source.type === 'geojson') {
      return (
        <ShapeSource id={id} shape={source.data}>
          {renderLayers(layers)}
        </ShapeSource>
      );
    }
    // A native tile source ignores changed properties, so the key replaces it.
    return (
      <RasterSource
        key={JSON.stringify(source)}
        id={id}
        tileUrlTemplates={source.tiles}
        tileSize={source.tileSize}
        minZoomLevel={source.minzoom}
        maxZoomLevel={source.maxzoom}
      >
        {renderLayers(layers)}
      </RasterSource>
    );
  },
  (previous, next) => previous.source === next.source && isEqual(previous.layers, next.layers),
);

const MapboxImages = memo(function MapboxImages({
  images = {},
}: Pick<MapScene, 'images'>): ReactNode {
  const entries = Object.entries(images).map(
    ([id, { uri, pixelRatio }]) => [id, { uri, scale: pixelRatio }] as const,
  );
  return <Images images={Object.fromEntries(entries)} />;
}, isEqual);

/** Translates `scene` into source and layer components. */
export function MapboxScene({ scene }: { scene: MapScene }): ReactNode {
  const orderedLayers = scene.layers.map((layer, index) => ({
    layer,
    aboveLayerId: (scene.layers[index - 1] ?? MAP_BACKGROUND_LAYER).id,
  }));
  const getLayers = (sourceId: string | null): OrderedLayer[] =>
    orderedLayers.filter(
      ({ layer }) => (layer.type === 'background' ? null : layer.source) === sourceId,
    );

  return (
    <>
      <MapboxImages images={scene.images} />
      {Object.entries(scene.sources).map(([id, source]) => (
        <MapboxSource key={id} id={id} source={source} layers={getLayers(id)} />
      ))}
      {renderLayers(getLayers(null))}
    </>
  );
}
