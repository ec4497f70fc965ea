import type { Geometry } from '@wildland/core/model/geometry';
import { buildCirclePath } from '@wildland/core/symbols/drawings/paths';
import {
  addHalo,
  fillPath,
  strokePath,
  type Drawing,
} from '@wildland/core/symbols/drawings/shapes';
import { BLACK } from '@wildland/core/symbols/drawings/symbolColors';
import {
  findFeatureSymbol,
  getSymbolKind,
  type SymbolKind,
} from '@wildland/core/symbols/symbolCatalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../ui/IconTile';
import { useThemeName } from '../../ui/useTheme';
import { DrawingView } from './DrawingView';
import { SymbolIcon } from './SymbolIcon';

const ICON_SIZE = 32;
const SAMPLE_SIZES = {
  point: { size: ICON_SIZE },
  line: { size: 48, sampleWidth: 40 },
  polygon: { size: 26, sampleWidth: ICON_SIZE },
};

interface FeatureIconProps {
  feature: {
    geometry: Pick<Geometry, 'type'>;
    symbolCode: string | null;
    color: string;
    rotationDeg?: number;
  };
}

function buildPlainDrawing(kind: SymbolKind, color: string): Drawing {
  const shapesByKind = {
    point: fillPath(buildCirclePath(8), color),
    line: strokePath('M-13 10L-5 -5L4 4L13 -10', color, 3),
    polygon: {
      ...strokePath('M-12 -6L4 -12L13 1L6 12L-10 9Z', color, 2.5),
      fill: color,
      fillOpacity: 0.2,
    },
  };
  return { width: ICON_SIZE, height: ICON_SIZE, shapes: addHalo(shapesByKind[kind], 1.5) };
}

/** A tile that shows how the map draws `feature`, with or without a symbol. */
export function FeatureIcon({ feature }: FeatureIconProps): ReactNode {
  const symbol = findFeatureSymbol(feature);
  const rotationDeg = symbol?.isRotatable ? (feature.rotationDeg ?? 0) : 0;
  // Night colors would turn a pale color almost black.
  const color = useThemeName() === 'nightRed' ? BLACK : feature.color;
  return (
    <IconTile tone="neutral">
      {symbol ? (
        <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
          <SymbolIcon symbol={symbol} {...SAMPLE_SIZES[symbol.kind]} />
        </View>
      ) : (
        <DrawingView
          drawing={buildPlainDrawing(getSymbolKind(feature.geometry), color)}
          width={ICON_SIZE}
          height={ICON_SIZE}
        />
      )}
    </IconTile>
  );
}
