import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useIsSmallPhone } from '../map/layout/useIsSmallPhone';
import { useMapContent } from '../map/useMapContent';
import { SlopeLegend } from './legends';
import { useLayers } from './useLayers';

/** The key to the slope colors, while that overlay is on. */
export function SlopeLegendCard(): ReactNode {
  const { overlays } = useLayers(useMapContent().incidentId);
  const isSmallPhone = useIsSmallPhone();
  if (!overlays.some(({ id }) => id === 'slope')) return null;
  return (
    <Card variant="floating" style={styles.legend}>
      <SlopeLegend isVertical={!isSmallPhone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    pointerEvents: 'none',
  },
});
