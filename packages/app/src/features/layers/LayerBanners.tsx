import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useMapState } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { DownloadBanner } from '../offline/DownloadBanner';
import { SlopeLegend } from './legends';
import { TileErrorBanner } from './TileErrorBanner';
import { useLayers } from './useLayers';

/** What the layers have to say above the map: failures, downloads, and the key to slope colors. */
export function LayerBanners(): ReactNode {
  const { overlays } = useLayers(useMapContent().incidentId);
  const isPanelOpen = useMapState((state) => state.panel !== null);
  return (
    <>
      <TileErrorBanner />
      {!isPanelOpen && <DownloadBanner />}
      {!isPanelOpen && overlays.some(({ id }) => id === 'slope') && (
        <Card variant="floating" style={styles.legend}>
          <SlopeLegend isVertical />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    pointerEvents: 'none',
  },
});
