import type { FeatureFields } from '@wildland/core/model/feature';
import type { Geometry } from '@wildland/core/model/geometry';
import { WHITE } from '@wildland/core/symbols/drawings/symbolColors';
import { dequal as isEqual } from 'dequal/lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { COLORS_BY_THEME, type ThemeName } from '../../../ui/themes';
import { RADIUS } from '../../../ui/tokens';
import { useColors, useThemeName } from '../../../ui/useTheme';
import { useIsShortLayout } from '../../../ui/useWindowClass';
import { MapPreview } from '../../map/MapPreview';
import type { DrawableFeature } from '../../map/scene/featureScene';
import { buildGeoJsonSource, type MapScene } from '../../map/scene/mapScene';
import { useMapContent } from '../../map/useMapContent';
import { getSymbolPalette } from '../../symbols/layers/symbolPalette';

const MAP_HEIGHT = 220;
const SHORT_MAP_HEIGHT = 150;
const MAX_ZOOM = 15.5;
const MAX_MARKER_FONT_SCALE = 1.4;

// Map colors, which do not follow the theme. Magenta is neither fire, water nor the user's position.
const { primary, onPrimary } = COLORS_BY_THEME.light;
const COLORS_BY_LETTER = { A: primary, B: '#B4238C' };

type Letter = keyof typeof COLORS_BY_LETTER;

function buildLetteredFeature(letter: Letter, geometry: Geometry): DrawableFeature {
  const color = COLORS_BY_LETTER[letter];
  return { geometry, color, name: letter, symbolCode: null, rotationDeg: 0 };
}

/** Cuts gaps in the outline of `geometry`, since at night both versions have the same color. */
function buildGapScene(geometry: Geometry, themeName: ThemeName): MapScene {
  const color = getSymbolPalette(themeName).convertColor(WHITE);
  const paint = { 'line-color': color, 'line-width': 4, 'line-dasharray': [1.25, 2] };
  return {
    sources: { gaps: buildGeoJsonSource([{ geometry }]) },
    layers: [{ id: 'gaps', type: 'line', source: 'gaps', paint }],
  };
}

interface VersionMapProps {
  first: FeatureFields;
  second: FeatureFields | undefined;
}

/** Shows two different geometries as a solid A and a dashed B, and otherwise `first` as the map draws it. */
export function VersionMap({ first, second }: VersionMapProps): ReactNode {
  const { incidentId } = useMapContent();
  const themeName = useThemeName();
  const height = useIsShortLayout() ? SHORT_MAP_HEIGHT : MAP_HEIGHT;
  const { geometry, name, color, symbolCode, rotationDeg } = first;
  const secondGeometry = second?.geometry ?? geometry;
  const content = useMemo(() => {
    if (isEqual(geometry, secondGeometry)) {
      return { features: [{ geometry, name, color, symbolCode, rotationDeg }] };
    }
    return {
      features: [buildLetteredFeature('A', geometry), buildLetteredFeature('B', secondGeometry)],
      overlay: buildGapScene(secondGeometry, themeName),
    };
  }, [geometry, secondGeometry, name, color, symbolCode, rotationDeg, themeName]);
  return <MapPreview {...content} height={height} maxZoom={MAX_ZOOM} incidentId={incidentId} />;
}

/** The legend for one version on `VersionMap`. */
export function VersionMarker({ letter }: { letter: Letter }): ReactNode {
  const colors = useColors();
  const [backgroundColor, color] =
    useThemeName() === 'nightRed'
      ? [colors.primary, colors.onPrimary]
      : [COLORS_BY_LETTER[letter], onPrimary];
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <Text variant="label" maxFontSizeMultiplier={MAX_MARKER_FONT_SCALE} style={{ color }}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
