import type { IncidentSymbol } from '@wildland/core/symbols/symbolCatalog';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useFontScale } from '../../ui/useFontScale';
import { createStyles } from '../../ui/useTheme';
import { SymbolIcon } from './SymbolIcon';

const MIN_COLUMN_WIDTH = 90;
const MAX_COLUMN_COUNT = 4;

interface SymbolGridProps {
  symbols: IncidentSymbol[];
  selectedCode?: string | null;
  onSelect: (symbol: IncidentSymbol) => void;
}

export function SymbolGrid({ symbols, selectedCode, onSelect }: SymbolGridProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const pointColumnCount = Math.max(2, Math.min(MAX_COLUMN_COUNT, fittingCount));
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {symbols.map((symbol) => {
        const isPoint = symbol.kind === 'point';
        const isSelected = symbol.code === selectedCode;
        return (
          <View
            key={symbol.code}
            style={[
              styles.cell,
              { width: `${Math.floor(100 / (isPoint ? pointColumnCount : 2))}%` },
            ]}
          >
            <Touchable
              aria-selected={isSelected}
              onPress={() => onSelect(symbol)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <View style={styles.icon}>
                <SymbolIcon symbol={symbol} size={isPoint ? 38 : 30} sampleWidth={112} />
              </View>
              <Text variant="caption" align="center">
                {symbol.shortName}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  icon: { height: 38, justifyContent: 'center' },
}));
