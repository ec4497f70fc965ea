import type { Quantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';
import { createStyles } from './useTheme';

export interface Stat extends Quantity {
  label: string;
}

/** Figures side by side, each with its label above and its unit after. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row gap="md" align="stretch" wrap style={styles.row}>
        {stats.map(({ label, value, unit }) => (
          <View
            key={label}
            accessible
            aria-label={`${label} ${value} ${unit}`.trim()}
            style={styles.stat}
          >
            <Text variant="sectionLabel" color="textMuted">
              {label}
            </Text>
            <Text variant="statValue">
              {value}
              <Text variant="secondary" color="textMuted">
                {unit && ` ${unit}`}
              </Text>
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Each figure has a divider before it, and the container clips the first one of each line.
  container: { overflow: 'hidden' },
  row: { marginLeft: -SPACING.md - 1 },
  stat: {
    flexGrow: 1,
    minWidth: 68,
    borderLeftWidth: 1,
    borderColor: colors.border,
    paddingLeft: SPACING.md,
  },
}));
