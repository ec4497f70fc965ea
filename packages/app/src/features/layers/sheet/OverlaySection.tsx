import Fence from 'lucide-react-native/icons/fence';
import Grid from 'lucide-react-native/icons/grid-3x3';
import Mountain from 'lucide-react-native/icons/mountain';
import Target from 'lucide-react-native/icons/target';
import Trees from 'lucide-react-native/icons/trees';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { LiveFireStatus } from '../../liveFire/LiveFireStatus';
import { LiveFireToggles } from '../../liveFire/LiveFireToggles';
import { useMapContent } from '../../map/useMapContent';
import { OVERLAYS, type OverlayId } from '../overlays';
import { useLayers, type ActiveOverlay } from '../useLayers';
import { OverlayDetails } from './OverlayDetails';
import { OverlayToggle } from './OverlayToggle';

const TOGGLES: { id: OverlayId; icon: IconComponent }[] = [
  { id: 'hillshade', icon: Mountain },
  { id: 'contours', icon: Waves },
  { id: 'slope', icon: TriangleRight },
  { id: 'grid', icon: Grid },
  { id: 'rings', icon: Target },
  { id: 'public-land', icon: Trees },
  { id: 'private-land', icon: Fence },
];

function OverlayControls({ id, opacity }: ActiveOverlay): ReactNode {
  const { settings, updateSettings } = useLayers(useMapContent().incidentId);
  const { name } = OVERLAYS[id];
  const isNarrow = useIsNarrowLayout();
  const percent = Math.round(opacity * 100);
  return (
    <Column>
      <Row gap="sm" wrap={isNarrow}>
        <Text variant="label" style={isNarrow ? styles.stackedName : styles.name}>
          {name}
        </Text>
        <Slider
          label={`${name} opacity`}
          value={percent}
          min={10}
          max={100}
          step={5}
          onChange={(value) =>
            updateSettings({ opacities: { ...settings.opacities, [id]: value / 100 } })
          }
        />
        <Text variant="readout" align="right" style={styles.percent}>
          {percent}%
        </Text>
      </Row>
      <OverlayDetails overlayId={id} />
    </Column>
  );
}

export function OverlaySection(): ReactNode {
  const { overlays, settings, updateSettings } = useLayers(useMapContent().incidentId);
  // The overlay that was turned on last comes first, directly under the toggles.
  const orderedOverlays = settings.overlayIds.flatMap(
    (id) => overlays.find((overlay) => overlay.id === id) ?? [],
  );

  function toggleOverlay(id: OverlayId): void {
    const otherIds = settings.overlayIds.filter((otherId) => otherId !== id);
    updateSettings({ overlayIds: settings.overlayIds.includes(id) ? otherIds : [id, ...otherIds] });
  }

  return (
    <Section title="Overlays">
      <Row wrap align="stretch" style={styles.toggles}>
        {TOGGLES.map(({ id, icon }) => (
          <OverlayToggle
            key={id}
            label={OVERLAYS[id].name}
            icon={icon}
            isOn={overlays.some((overlay) => overlay.id === id)}
            onToggle={() => toggleOverlay(id)}
          />
        ))}
        <LiveFireToggles />
      </Row>
      {orderedOverlays.map((overlay) => (
        <OverlayControls key={overlay.id} {...overlay} />
      ))}
      <LiveFireStatus />
    </Section>
  );
}

const styles = StyleSheet.create({
  toggles: { margin: -SPACING.xs },
  name: { minWidth: 76 },
  stackedName: { width: '100%' },
  percent: { minWidth: 44 },
});
