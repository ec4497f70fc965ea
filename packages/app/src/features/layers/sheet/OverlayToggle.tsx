import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useFontScale } from '../../../ui/useFontScale';
import { createStyles } from '../../../ui/useTheme';

/** A narrow screen or a large system font gives three or two cells to a row instead of four. */
const MIN_CELL_WIDTH = 82;

interface OverlayToggleProps {
  label: string;
  icon: IconComponent;
  isOn: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** One cell of the Layers sheet's grid of overlays. */
export function OverlayToggle({
  label,
  icon,
  isOn,
  isLocked,
  onPress,
}: OverlayToggleProps): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  const color = isOn ? 'onPrimary' : 'text';
  return (
    <View style={[styles.cell, { minWidth }]}>
      <Touchable
        role="switch"
        aria-label={isLocked ? `${label}, locked` : label}
        aria-checked={isOn}
        onPress={() => onPress()}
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
  cell: { flexBasis: '25%', flexGrow: 1, padding: SPACING.xs },
  toggle: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
  toggleOn: { backgroundColor: colors.primary },
  lock: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
