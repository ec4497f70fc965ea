import { formatCount } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useThemeName } from '../../ui/useTheme';
import { Legend } from '../layers/legends';
import { getHeatLegend } from './heatScene';
import { FIRE_OVERLAY, HEAT_OVERLAY, useLiveOverlay, type LiveOverlay } from './useLiveOverlay';
import { WeatherAlertStatus } from './WeatherAlertStatus';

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

/** What each live feed has loaded, and when. */
export function LiveFireStatus(): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  return (
    <>
      <OverlayStatus overlay={FIRE_OVERLAY} itemName="reported US fire" />
      <OverlayStatus overlay={HEAT_OVERLAY} itemName="heat detection">
        <Legend entries={getHeatLegend(isNightRed)} />
      </OverlayStatus>
      <WeatherAlertStatus />
    </>
  );
}
