import { fitCameraToBounds, type Camera } from '@wildland/core/geo/camera';
import { getViewportBounds } from '@wildland/core/geo/mapView';
import { getPageViewBounds } from '@wildland/core/pdf/pageView';
import type { PageLayout } from '@wildland/core/pdf/pdfMap';
import FileX from 'lucide-react-native/icons/file-x';
import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../../runtime/useRuntime';
import type { MapHandle } from '../../../services/MapRenderer';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { NightFilter } from '../../../ui/NightFilter';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnimationDurationMs } from '../../../ui/useAnimationDurationMs';
import { useColors, useThemeName } from '../../../ui/useTheme';
import { MAX_MAP_ZOOM } from '../../map/scene/mapScene';
import type { PageRenderer } from './PageRenderer';
import { usePageScenes } from './usePageScenes';
import { buildViewerScene } from './viewerScene';

const PAGE_PADDING = { top: SPACING.md, right: SPACING.md, bottom: SPACING.md, left: SPACING.md };
/** The sharp image reaches past the view, to cover a short pan. */
const DETAIL_PADDING = { top: -60, right: -60, bottom: -60, left: -60 };

interface PageCanvasProps {
  renderer: PageRenderer;
  initialLayout: PageLayout;
  size: { width: number; height: number };
}

/** Shows one page on a map of its own, which gives it the gestures of the main map. */
export function PageCanvas({ renderer, initialLayout, size }: PageCanvasProps): ReactNode {
  const { MapRenderer } = useServices();
  const { surfaceMuted, primary } = useColors();
  const themeName = useThemeName();
  const durationMs = useAnimationDurationMs(250);
  const handleRef = useRef<MapHandle>(null);
  // A stored map's record, and so its layout object, changes with each rasterizing step.
  const [layout] = useState(initialLayout);
  const [camera, setCamera] = useState<Camera | null>(null);
  const visibleBounds = useMemo(
    () => camera && getViewportBounds(camera, { ...size, padding: DETAIL_PADDING }),
    [camera, size],
  );
  const { pageScene, detailScene, hasFailed } = usePageScenes(renderer, layout, visibleBounds);
  const scene = useMemo(
    () => buildViewerScene([pageScene, detailScene], surfaceMuted, themeName),
    [pageScene, detailScene, surfaceMuted, themeName],
  );

  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        title="Couldn’t show this page"
        message="Check that the device has free storage, then open it again."
        isCompact
      />
    );
  }
  if (!pageScene) {
    return (
      <Column gap="md">
        <ActivityIndicator aria-label="Loading" size="large" color={primary} />
        <Text color="textMuted" align="center">
          Drawing the page…
        </Text>
      </Column>
    );
  }

  const pageBounds = getPageViewBounds(layout);
  const pageCamera = fitCameraToBounds(
    pageBounds,
    { ...size, padding: PAGE_PADDING },
    MAX_MAP_ZOOM,
  );
  const moveCamera = (target: Partial<Camera>): void =>
    handleRef.current?.moveCamera(target, durationMs);
  // The buttons lie along the side that the page leaves empty.
  const [, , pageWidth, pageHeight] = pageBounds;
  const ButtonGroup = size.width / size.height > pageWidth / pageHeight ? Column : Row;
  return (
    <>
      <NightFilter style={StyleSheet.absoluteFill}>
        <MapRenderer
          ref={handleRef}
          scene={scene}
          initialCamera={pageCamera}
          isInteractive
          authorization={null}
          onCameraChange={(newCamera) => setCamera(newCamera)}
        />
      </NightFilter>
      <ButtonGroup gap="sm" style={styles.buttons}>
        <IconButton
          label="Fit page"
          icon={Scan}
          variant="floating"
          onPress={() => moveCamera(pageCamera)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          variant="floating"
          onPress={() => moveCamera({ zoom: (camera ?? pageCamera).zoom + 1 })}
        />
      </ButtonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
