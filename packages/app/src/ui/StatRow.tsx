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
    <Row gap="md" align="stretch" wrap>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value} ${unit}`.trim()}
          style={[styles.stat, index > 0 && styles.divided]}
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
  );
}

const useStyles = createStyles((colors) => ({
  stat: { flexGrow: 1, minWidth: 68 },
  divided: { borderLeftWidth: 1, borderColor: colors.border, paddingLeft: SPACING.md },
}));
