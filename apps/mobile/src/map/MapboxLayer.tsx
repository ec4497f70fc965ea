import {
  BackgroundLayer,
  CircleLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { SceneLayer } from '@wildland/app/src/features/map/scene/mapScene';
import { memo, type ComponentProps, type ReactNode } from 'react';

const COMPONENTS_BY_TYPE = {
  background: BackgroundLayer,
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  raster: RasterLayer,
  symbol: SymbolLayer,
};

type FilterExpression = ComponentProps<typeof LineLayer>['filter'];

export interface OrderedLayer {
  layer: SceneLayer;
  /** The id of the layer directly below. */
  aboveLayerId: string;
}

/** The components take layout and paint properties as one object, with names in camel case. */
function buildLayerStyle({ layout, paint }: SceneLayer): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

export const MapboxLayer = memo(function MapboxLayer({
  layer,
  aboveLayerId,
}: OrderedLayer): ReactNode {
  const Layer = COMPONENTS_BY_TYPE[layer.type];
  const sourceProps = layer.type !== 'background' && {
    sourceID: layer.source,
    sourceLayerID: layer['source-layer'],
    filter: layer.filter as FilterExpression,
  };
  return (
    <Layer
      id={layer.id}
      aboveLayerID={aboveLayerId}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      style={buildLayerStyle(layer)}
      {...sourceProps}
    />
  );
});
