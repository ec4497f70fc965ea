import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCapabilities } from '../../runtime/useSession';
import type { IconComponent } from '../../ui/Icon';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useThemeName } from '../../ui/useTheme';
import { Legend } from '../layers/legends';
import { OverlayToggle } from '../layers/sheet/OverlayToggle';
import { getHeatLegend } from './heatScene';
import { FIRE_OVERLAY, HEAT_OVERLAY, useLiveOverlay, type LiveOverlay } from './useLiveOverlay';
import { WeatherAlertStatus } from './WeatherAlertStatus';

function LiveToggle({ overlay, icon }: { overlay: LiveOverlay; icon: IconComponent }): ReactNode {
  const { isOn, setIsOn } = useLiveOverlay(overlay);
  const isLocked = !useCapabilities().canUseOverlays;
  return (
    <OverlayToggle
      label={overlay.name}
      icon={icon}
      isOn={isOn}
      isLocked={isLocked}
      onPress={() => (isLocked ? router.push('/subscription') : setIsOn(!isOn))}
    />
  );
}

interface OverlayStatusProps {
  overlay: LiveOverlay;
  itemName: string;
  children?: ReactNode;
}

function OverlayStatus({ overlay, itemName, children }: OverlayStatusProps): ReactNode {
  const { isOn, copy, status, ageText } = useLiveOverlay(overlay);
  if (!isOn) return null;
  if (status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        message={`${overlay.name} couldn’t be loaded for this area. That doesn’t mean there is no fire.`}
      />
    );
  }
  return (
    <Column gap="xs">
      <Text variant="label">
        {copy ? `${formatCount(copy.items.length, itemName)} in this area` : overlay.name}
      </Text>
      <Text variant="secondary" color={status === 'stale' ? 'warning' : 'textMuted'}>
        {joinDetails(
          overlay.credit,
          copy ? `checked ${ageText}` : ageText,
          status === 'stale' && 'may be out of date',
        )}
      </Text>
      {children}
    </Column>
  );
}

/** The live overlays' part of the Layers sheet. */
export function LiveFireSection(): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  return (
    <Section title="Live fire data">
      <Row align="stretch" style={styles.toggles}>
        <LiveToggle overlay={FIRE_OVERLAY} icon={Flame} />
        <LiveToggle overlay={HEAT_OVERLAY} icon={Satellite} />
      </Row>
      <OverlayStatus overlay={FIRE_OVERLAY} itemName="reported US fire" />
      <OverlayStatus overlay={HEAT_OVERLAY} itemName="heat detection">
        <Legend entries={getHeatLegend(isNightRed)} />
      </OverlayStatus>
      <WeatherAlertStatus />
    </Section>
  );
}

const styles = StyleSheet.create({
  toggles: { margin: -SPACING.xs },
});
