import type { Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { format } from 'date-fns/format';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';
import { useSettingValue } from '../../runtime/useSetting';
import { Icon } from '../../ui/Icon';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getFloatingShadow, RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { useLocationController } from '../location/useLocationController';
import { useLocationState } from '../location/useOwnFix';
import { useMapState } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { formatHazardLocation } from './alertText';
import { useOpenZone } from './useOpenZone';

function getAlertLabel(zone: Feature): string {
  return `Proximity alert: ${getFeatureTitle(zone)}`;
}

/** Shows the newest alert until it is opened or dismissed. */
function AlertBanner(): ReactNode {
  const styles = useStyles();
  const { alerts } = useLocationController();
  const [alert, ...olderAlerts] = useStore(alerts.state, (state) => state.raisedAlerts);
  const unitSystem = useSettingValue(unitSystemSetting);
  const openZone = useOpenZone();
  // Measuring a large perimeter for each fix would cost battery in the background.
  const position = useLocationState(
    ({ fix, isForeground }) => isForeground && alert && fix?.position,
  );
  if (!alert) return null;

  const { zone, timeMs } = alert;
  const title = getFeatureTitle(zone);
  const typeName = getFeatureCategory(zone).shortName;
  return (
    <Row role="alert" align="stretch" style={styles.banner}>
      <Touchable
        aria-label={getAlertLabel(zone)}
        onPress={() => openZone(zone)}
        style={styles.content}
      >
        <Icon icon={TriangleAlert} color="onDanger" size={28} />
        <Column grow>
          <Text variant="sheetTitle" color="onDanger" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" color="onDanger">
            {joinDetails(
              zone.symbolCode !== null && !title.includes(typeName) && typeName,
              position && formatHazardLocation(zone.geometry, position, unitSystem),
              format(timeMs, 'HH:mm'),
              olderAlerts.length > 0 && `${olderAlerts.length} more`,
            )}
          </Text>
        </Column>
      </Touchable>
      <Touchable
        aria-label="Dismiss alert"
        onPress={() => alerts.dismissAlert(zone.id)}
        style={styles.dismiss}
      >
        <Icon icon={X} color="onDanger" />
      </Touchable>
    </Row>
  );
}

/** The map stacks the alert with its other banners. */
export function MapAlertBanner(): ReactNode {
  const isMapFocused = useMapState((state) => state.isFocused);
  return isMapFocused && <AlertBanner />;
}

/** The alert above every other screen. */
export function ScreenAlertBanner(): ReactNode {
  const styles = useStyles();
  const isMapFocused = useMapState((state) => state.isFocused);
  const alert = useStore(useLocationController().alerts.state, (state) => state.raisedAlerts[0]);
  const label = alert && getAlertLabel(alert.zone);
  // A phone's screen reader does not announce a view with the `alert` role by itself.
  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label, alert?.timeMs]);

  if (!alert || isMapFocused) return null;
  return (
    <View style={styles.container}>
      <AlertBanner />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: SPACING.sm,
  },
  banner: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
    boxShadow: getFloatingShadow(colors),
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  dismiss: { width: TARGET_SIZE.primary, alignItems: 'center', justifyContent: 'center' },
}));
