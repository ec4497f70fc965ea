import {
  BackgroundLayer,
  CircleLayer,
  FillLayer,
  LineLayer,
  RasterLayer,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { SceneLayer } from '@wildland/app/src/features/map/scene/mapScene';
import { dequal as isEqual } from 'dequal/lite';
import { memo, type ComponentProps, type JSXElementConstructor, type ReactNode } from 'react';

type LayerProps = Omit<ComponentProps<typeof LineLayer>, 'style'> & {
  style: Record<string, unknown>;
};

const COMPONENTS_BY_TYPE: Record<SceneLayer['type'], JSXElementConstructor<LayerProps>> = {
  background: BackgroundLayer,
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  raster: RasterLayer,
  symbol: SymbolLayer,
};

interface MapboxLayerProps {
  layer: SceneLayer;
  anchorId?: string;
  fontStack: string[];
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
  anchorId,
  fontStack,
}: MapboxLayerProps): ReactNode {
  const Layer = COMPONENTS_BY_TYPE[layer.type];
  const sourceProps = layer.type !== 'background' && {
    sourceID: layer.source,
    sourceLayerID: layer['source-layer'],
    filter: layer.filter as LayerProps['filter'],
  };
  return (
    <Layer
      id={layer.id}
      belowLayerID={anchorId}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      style={{ ...buildLayerStyle(layer), ...(layer.type === 'symbol' && { textFont: fontStack }) }}
      {...sourceProps}
    />
  );
}, isEqual);
