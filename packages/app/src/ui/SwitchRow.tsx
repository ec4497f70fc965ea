import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';
import { createStyles } from './useTheme';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target. The system switch is too small for a glove, and white at night. */
export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 52, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
