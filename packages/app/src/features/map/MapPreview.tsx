import { getCombinedBounds } from '@wildland/core/geo/bounds';
import { fitCameraToBounds } from '@wildland/core/geo/camera';
import { getViewportBounds, type MapView } from '@wildland/core/geo/mapView';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../runtime/useRuntime';
import type { MapHandle } from '../../services/MapRenderer';
import { Icon } from '../../ui/Icon';
import { NightFilter } from '../../ui/NightFilter';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { createStyles, useThemeName } from '../../ui/useTheme';
import { useTileAuthorization } from '../layers/useTileAuthorization';
import { useTilePlan } from '../layers/useTilePlan';
import { useTileScenes } from '../layers/useTileScenes';
import { buildFeatureScene, type DrawableFeature } from './scene/featureScene';
import { mergeScenes, type MapScene } from './scene/mapScene';
import { SHADE_SCENES } from './scene/shadeScene';
import { useStagedScene } from './useStagedScene';

const MAX_ZOOM = 14;
// A point's label is below it.
const PADDING = { top: SPACING.xl, right: SPACING.xl, bottom: 40, left: SPACING.xl };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface StaticMapProps {
  features: DrawableFeature[];
  overlay: MapScene | undefined;
  view: MapView;
  incidentId: string | null;
}

function StaticMap({ features, overlay, view, incidentId }: StaticMapProps): ReactNode {
  const { MapRenderer } = useServices();
  const handleRef = useRef<MapHandle>(null);
  const themeName = useThemeName();
  const { camera } = view;
  const { baseScene } = useTileScenes(useTilePlan(incidentId, view));
  const authorization = useTileAuthorization();
  const scene = useMemo(
    () =>
      mergeScenes([
        baseScene,
        SHADE_SCENES[themeName],
        buildFeatureScene(features, themeName),
        ...(overlay ? [overlay] : []),
      ]),
    [baseScene, features, overlay, themeName],
  );
  const stagedScene = useStagedScene(scene);
  useEffect(() => handleRef.current?.moveCamera(camera, 0), [camera]);
  return (
    <NightFilter aria-hidden style={StyleSheet.absoluteFill}>
      <MapRenderer
        ref={handleRef}
        scene={stagedScene}
        initialCamera={camera}
        isInteractive={false}
        authorization={authorization}
      />
    </NightFilter>
  );
}

interface MapPreviewProps {
  /** Must be memoized; undefined while loading. */
  features: DrawableFeature[] | undefined;
  /** Drawn above `features`. Must be memoized. */
  overlay?: MapScene;
  height: number;
  maxZoom?: number;
  /** The incident whose base map to use; by default, that of the personal map. */
  incidentId?: string | null;
}

/** A picture of `features` on the base map. */
export function MapPreview({
  features,
  overlay,
  height,
  incidentId = null,
  maxZoom = MAX_ZOOM,
}: MapPreviewProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const view = useMemo((): MapView | null => {
    const bounds = width > 0 && getCombinedBounds(features ?? []);
    if (!bounds) return null;
    const camera = fitCameraToBounds(bounds, { width, height, padding: PADDING }, maxZoom);
    return { camera, bounds: getViewportBounds(camera, { width, height, padding: NO_PADDING }) };
  }, [features, width, height, maxZoom]);

  return (
    <View
      style={[styles.preview, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {features && view && (
        <StaticMap features={features} overlay={overlay} view={view} incidentId={incidentId} />
      )}
      {features?.length === 0 && (
        <>
          <Icon icon={MapIcon} color="primary" size={32} />
          <Text variant="label" color="primary">
            Nothing mapped yet
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'box-only',
  },
}));
