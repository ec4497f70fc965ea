import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { getFloatingShadow, RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { describeAlert } from './liveFireText';
import { useWeatherAlerts } from './useWeatherAlerts';
import { WeatherAlertSheet } from './WeatherAlertSheet';

export function WeatherAlertBanner(): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { alerts, ageText, nowMs } = useWeatherAlerts();
  const [alert] = alerts;
  if (isSheetOpen) return <WeatherAlertSheet onClose={() => setIsSheetOpen(false)} />;
  if (!alert) return null;

  return (
    <Touchable style={styles.banner} onPress={() => setIsSheetOpen(true)}>
      <Icon icon={Flag} color="onDanger" size={20} />
      <Column grow>
        <Text aria-live="polite" variant="label" color="onDanger">
          {describeAlert(alert, nowMs)}
        </Text>
        <Text variant="caption" color="onDanger">
          Checked {ageText}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="onDanger" size={20} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.minimum,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
    boxShadow: getFloatingShadow(colors),
  },
}));
