import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { RADIUS } from './tokens';
import { createStyles } from './useTheme';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Skeleton rows that hold the space of a list while it loads. */
export function LoadingState(): ReactNode {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]} />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { height: 64, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
