import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCapabilities } from '../../../runtime/useSession';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useFontScale } from '../../../ui/useFontScale';
import { createStyles } from '../../../ui/useTheme';

/** Large text gives two cells to a row instead of three. */
const MIN_CELL_WIDTH = 72;

interface OverlayToggleProps {
  label: string;
  icon: IconComponent;
  isOn: boolean;
  onToggle: () => void;
}

/** One cell of the Layers sheet's grid of overlays. */
export function OverlayToggle({ label, icon, isOn, onToggle }: OverlayToggleProps): ReactNode {
  const styles = useStyles();
  const isLocked = !useCapabilities().canUseOverlays;
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  const color = isOn ? 'onPrimary' : 'text';
  return (
    <View style={[styles.cell, { minWidth }]}>
      <Touchable
        role="switch"
        aria-label={isLocked ? `${label}, locked` : label}
        aria-checked={isOn}
        onPress={() => (isLocked ? router.push('/subscription') : onToggle())}
        style={[styles.toggle, isOn && styles.toggleOn]}
      >
        <Icon icon={icon} color={color} />
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
        {isLocked && (
          <View style={styles.lock}>
            <Icon icon={Lock} color="textMuted" size={14} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flexBasis: '33%', flexGrow: 1, padding: SPACING.xs },
  toggle: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  toggleOn: { backgroundColor: colors.primary },
  lock: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
